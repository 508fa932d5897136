import { use, useLayoutEffect, useMemo, useRef } from 'react';
import { CommandScope, putLayer, removeLayer, type CommandHandlers } from './commandLayers';

let lastRank = 0;
const nextRank = () => ++lastRank;

/** Registers handlers for keys and command buttons. The newest enabled handler of a command wins. */
export function useCommands(handlers: CommandHandlers, { active = true } = {}): void {
  const scope = use(CommandScope);
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });

  // Ranked while rendering, so that a child outranks the parent that it appears with.
  const rank = useMemo(() => (active ? nextRank() : null), [active]);
  const enabled = Object.entries(handlers)
    .flatMap(([id, handler]) => (handler && handler.enabled !== false ? id : []))
    .join();

  useLayoutEffect(() => {
    if (rank !== null) putLayer({ scope, rank, enabled: enabled.split(','), handlers: latest });
  }, [scope, rank, enabled]);

  useLayoutEffect(() => {
    if (rank !== null) return () => removeLayer(rank);
  }, [rank]);
}
