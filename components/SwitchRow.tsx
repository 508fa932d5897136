import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '@/constants';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  caption?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the switch, so it is one target and one stop for the keyboard. */
export function SwitchRow({ label, caption, value, onChange, ...rest }: Props) {
  return (
    <Touchable
      {...rest}
      role="switch"
      label={label}
      accessibilityHint={caption}
      selected={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Label variant="subtitle" weight="medium">
          {label}
        </Label>
        {caption ? (
          <Label variant="small" tone="quiet">
            {caption}
          </Label>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: palette.fieldEdge },
  on: { alignItems: 'flex-end', backgroundColor: palette.sageDeep },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: palette.surface },
});
