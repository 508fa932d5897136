import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Anchor } from './anchor';

/** Moves the focus into an overlay. On phones `aria-modal` keeps it there. */
export function useFocusTrap(container: Anchor, active: boolean): void {
  useEffect(() => {
    if (active && container.current)
      AccessibilityInfo.sendAccessibilityEvent(container.current, 'focus');
  }, [container, active]);
}
