import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '@/constants';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  /** Also its tooltip. */
  label: string;
  tone?: Tone;
  size?: number;
  mirrored?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, tone, size, mirrored, style, ...rest }: Props) {
  return (
    <Touchable tooltip={label} {...rest} label={label} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} size={size} mirrored={mirrored} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
