import { useEffect, useState } from 'react';
import type { Anchor } from './anchor';

const TABBABLE = ':is(button, input, textarea, [tabindex]):not([tabindex="-1"], :disabled)';

const openersOf = new WeakMap<Element, HTMLElement[]>();

/** The focused element, then what opened its overlay: a menu item is gone when its dialog closes. */
function findOpeners(): HTMLElement[] {
  const focused = document.activeElement;
  if (!(focused instanceof HTMLElement)) return [];
  const overlay = focused.closest('[aria-modal]');
  return [focused, ...((overlay && openersOf.get(overlay)) ?? [])];
}

function wrapTab(event: KeyboardEvent, overlay: HTMLElement) {
  if (event.key !== 'Tab') return;
  // A toast lies above every overlay, so its action joins the round.
  const stops = [
    ...overlay.querySelectorAll<HTMLElement>(TABBABLE),
    ...document.querySelectorAll<HTMLElement>('#toast-action'),
  ];
  if (event.shiftKey) stops.reverse();
  const from = document.activeElement;
  const inside = (from !== overlay && overlay.contains(from)) || from?.id === 'toast-action';
  if (inside && from !== stops.at(-1)) return;
  event.preventDefault();
  stops[0]?.focus();
}

export function useFocusTrap(container: Anchor, active: boolean): void {
  const [openers] = useState(findOpeners);

  useEffect(() => {
    const overlay = container.current as unknown as HTMLElement;
    openersOf.set(overlay, openers);
    return () => openers.find((opener) => opener.isConnected)?.focus({ preventScroll: true });
  }, [container, openers]);

  useEffect(() => {
    if (!active) return;
    const overlay = container.current as unknown as HTMLElement;
    if (!overlay.contains(document.activeElement)) overlay.focus({ preventScroll: true });
    const onKeyDown = (event: KeyboardEvent) => wrapTab(event, overlay);
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [container, active]);
}
