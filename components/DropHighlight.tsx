import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '@/constants';
import { Icon } from './Icon';
import { Label } from './Label';

/** Covers its parent while files are dragged over it, and says what a drop will do. */
export function DropHighlight({ label }: { label: string }) {
  return (
    <View testID="drop-highlight" role="status" style={styles.outline}>
      <View style={styles.tint} />
      <Icon name="download" size={40} tone="sage" />
      <Label variant="heading" tone="sage" centred>
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    overflow: 'hidden',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.sage,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
  tint: { position: 'absolute', inset: 0, opacity: 0.96, backgroundColor: palette.sageTintStrong },
});
