import { UNDO_STEPS } from './limits';

/** The present lives elsewhere, so each function takes it and travelling hands the new one back. */
export interface History<State> {
  past: State[];
  future: State[];
}

export const EMPTY_HISTORY: History<never> = { past: [], future: [] };

export function record<State>(history: History<State>, present: State): History<State> {
  return { past: [...history.past, present].slice(-UNDO_STEPS), future: [] };
}

export function travel<State>(
  { past, future }: History<State>,
  present: State,
  direction: 'undo' | 'redo',
): { history: History<State>; present: State } | null {
  const target = direction === 'undo' ? past.at(-1) : future.at(0);
  if (target === undefined) return null;
  const history =
    direction === 'undo'
      ? { past: past.slice(0, -1), future: [present, ...future] }
      : { past: [...past, present], future: future.slice(1) };
  return { history, present: target };
}
