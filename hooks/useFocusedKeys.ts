import { use, useEffect, useLayoutEffect, useRef } from 'react';
import type { KeyStroke } from '@/domain/keys';
import { CommandScope } from './commandLayers';

/** `used` consumes the key; `platform` leaves it to the system and keeps it from shortcuts. */
export type KeyClaim = 'used' | 'platform' | undefined;
type KeyHandler = (stroke: KeyStroke) => KeyClaim;

let focused: { scope: number; handler: { readonly current: KeyHandler } } | null = null;

export const offerToFocused = (stroke: KeyStroke, scope: number): KeyClaim =>
  focused?.scope === scope ? focused.handler.current(stroke) : undefined;

function forget(handler: object) {
  if (focused?.handler === handler) focused = null;
}

function remember(control: typeof focused) {
  focused = control;
}

/** Gives a control the first look at keys while it has the focus. */
export function useFocusedKeys(
  onKey: KeyHandler,
  disabled = false,
): { onFocus(): void; onBlur(): void } {
  const scope = use(CommandScope);
  const handler = useRef(onKey);
  useLayoutEffect(() => {
    handler.current = onKey;
  });
  // A control that is removed or disabled loses the focus without a blur event.
  useEffect(() => () => forget(handler), [disabled]);
  return { onFocus: () => remember({ scope, handler }), onBlur: () => forget(handler) };
}
