import { Children, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radii, shadows, space } from '@/constants';

/** A white card of rows with dividers between them. */
export function RowGroup({ children, style, ...rest }: ViewProps) {
  return (
    <View {...rest} style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.xs,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  divider: { height: 1, marginHorizontal: 12, backgroundColor: palette.divider },
});
