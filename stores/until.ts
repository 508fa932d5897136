import type { StoreApi } from 'zustand/vanilla';

/** Resolves once the store's state passes the test, or when the patience runs out. */
export function until<State>(
  store: StoreApi<State>,
  passes: (state: State) => boolean,
  patienceMs?: number,
): Promise<void> {
  return new Promise((resolve) => {
    if (passes(store.getState())) return resolve();
    const timer = patienceMs === undefined ? undefined : setTimeout(end, patienceMs);
    const stop = store.subscribe((state) => passes(state) && end());
    function end(): void {
      clearTimeout(timer);
      stop();
      resolve();
    }
  });
}
