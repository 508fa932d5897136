import { Platform, type ViewStyle } from 'react-native';
import { palette } from '@/constants';

const RING: ViewStyle = {
  outlineWidth: 2,
  outlineStyle: 'solid',
  outlineColor: palette.text,
  outlineOffset: 1,
};

/** A click focuses too in a browser, so there the page's `:focus-visible` rule draws the ring. */
export const focusRing = Platform.OS === 'web' ? undefined : RING;

// Kept out of style sheets, since only inline styles outrank that rule.
export const NO_RING = { outlineWidth: 0 } as const;
export const INNER_RING = { outlineOffset: -6 } as const;
export const fieldRing = (outlineColor: string) => ({ ...RING, outlineColor, outlineOffset: -1 });
