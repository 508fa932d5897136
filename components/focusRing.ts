import { Platform, type ViewStyle } from 'react-native';
import { palette } from '@/constants';

export const RING: ViewStyle = {
  outlineWidth: 2,
  outlineStyle: 'solid',
  outlineColor: palette.text,
  outlineOffset: 1,
};

/** A click focuses too in a browser, so there the page's `:focus-visible` rule draws the ring. */
export const focusRing = Platform.OS === 'web' ? undefined : RING;
