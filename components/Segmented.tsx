import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows, space } from '@/constants';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; testID?: string }[];
  value: Value | null;
  onChange(value: Value): void;
  /** The option under the pointer. */
  onPreview?(value: Value | null): void;
  disabled?: boolean;
  testID?: string;
}

export function Segmented<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  onPreview,
  disabled,
  testID,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'sage' : 'normal';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={selected}
            disabled={disabled}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            onHoverChange={(hovered) => onPreview?.(hovered ? option.value : null)}
            style={[styles.segment, selected && styles.raised]}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Label
              variant="control"
              weight={selected ? 'semibold' : 'medium'}
              tone={tone}
              centred
              style={styles.text}
            >
              {option.label}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.control,
    backgroundColor: palette.chip,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radii.badge,
  },
  raised: { backgroundColor: palette.surface, boxShadow: shadows.segment },
  text: { flexShrink: 1 },
});
