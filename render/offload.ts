/** Calls a worklet where it cannot hold up the interface. */
export type Offload = <Args extends unknown[], Result>(
  worklet: (...args: Args) => Result,
  ...args: Args
) => Promise<Result>;

export const inThisThread: Offload = async (worklet, ...args) => worklet(...args);
