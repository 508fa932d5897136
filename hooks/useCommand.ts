import { use } from 'react';
import type { CommandId } from '@/config/keymap';
import { CommandScope, layerFor, SCREEN_SCOPE, useCommandLayers } from './commandLayers';

/** A command as a button sees it: one inside a sheet can also reach the screen's handlers. */
export function useCommand(id: CommandId): { enabled: boolean; run(): void } {
  const scope = use(CommandScope);
  const findLayer = () => layerFor(id, scope) ?? layerFor(id, SCREEN_SCOPE);
  const enabled = useCommandLayers(() => findLayer() !== undefined);
  return { enabled, run: () => findLayer()?.handlers.current[id]?.run() };
}
