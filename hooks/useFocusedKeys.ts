import { use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import type { KeyStroke } from '@/domain/keys';
import { CommandScope } from './commandLayers';

/** `used` consumes the key; `platform` leaves it to the system and keeps it from shortcuts. */
export type KeyClaim = 'used' | 'platform' | undefined;
type KeyHandler = (stroke: KeyStroke) => KeyClaim;

let holder: { scope: number; handler: { readonly current: KeyHandler } } | null = null;

export const offerToFocused = (stroke: KeyStroke, scope: number): KeyClaim =>
  holder?.scope === scope ? holder.handler.current(stroke) : undefined;

function forget(handler: object) {
  if (holder?.handler === handler) holder = null;
}

function remember(control: typeof holder) {
  holder = control;
}

type FocusProps = Pick<ViewProps, 'onFocus' | 'onBlur'>;

/** Gives a control the first look at keys while it has the focus. It must take `focusProps`. */
export function useFocusedKeys(
  onKey: KeyHandler,
  { disabled = false, onFocus, onBlur }: FocusProps & { disabled?: boolean } = {},
): { focused: boolean; focusProps: FocusProps } {
  const [focused, setFocused] = useState(false);
  const scope = use(CommandScope);
  const handler = useRef(onKey);
  useLayoutEffect(() => {
    handler.current = onKey;
  });
  // A control that is removed or disabled loses the focus without a blur event.
  useEffect(() => () => forget(handler), [disabled]);
  return {
    focused,
    focusProps: {
      onFocus(event) {
        remember({ scope, handler });
        setFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        forget(handler);
        setFocused(false);
        onBlur?.(event);
      },
    },
  };
}
