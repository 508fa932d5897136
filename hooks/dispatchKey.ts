import { commandFor, COMMANDS } from '@/config/keymap';
import type { KeyStroke } from '@/domain/keys';
import { layerFor, useCommandLayers } from './commandLayers';
import { offerToFocused } from './useFocusedKeys';
import { useShiftKey } from './useShiftKey';

/** By key: a release reaches the handler that ran, whatever has opened since. */
const releases = new Map<string, () => void>();

function runCommand(stroke: KeyStroke, scope: number): boolean {
  const id = commandFor(stroke);
  if (!id) return false;
  const { listedOnly, whileTyping, repeats } = COMMANDS[id];
  if (listedOnly || (stroke.typing && !whileTyping)) return false;

  const handlers = layerFor(id, scope)?.handlers;
  if (!handlers) return false;
  if (stroke.repeat && !repeats) return true;
  releases.set(stroke.key, () => handlers.current[id]?.release?.());
  handlers.current[id]?.run(stroke);
  return true;
}

/** Offers a key to the focused control, then to the top overlay or the screen. True when used. */
export function dispatchKey(stroke: KeyStroke): boolean {
  const down = stroke.phase === 'down';
  if (stroke.key === 'Shift') useShiftKey.setState(down);
  if (!down) {
    releases.get(stroke.key)?.();
    releases.delete(stroke.key);
  }

  const { topScope } = useCommandLayers.getState();
  const claim = offerToFocused(stroke, topScope);
  if (claim) return claim === 'used';
  return down && runCommand(stroke, topScope);
}
