import { StyleSheet } from 'react-native';
import { palette, radii } from '@/constants';

/** The outlined card of anything that is picked from a list. */
export const optionStyles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: palette.divider, borderRadius: radii.control },
  chosen: { borderColor: palette.sage },
});
