import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radii, space } from '@/constants';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A radio when it is given `selected`, else a button. */
export function Chip({ label, icon, selected, style, ...rest }: Props) {
  const tone = selected ? 'onFill' : 'normal';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      {...rest}
      label={label}
      selected={selected}
      onFill={selected}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Label variant="control" tone={tone} style={styles.text}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: palette.chip,
  },
  selected: { backgroundColor: palette.sageDeep },
  text: { flexShrink: 1 },
});
