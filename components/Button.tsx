import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radii, space } from '@/constants';
import { Icon, type IconName } from './Icon';
import { Label, TONES } from './Label';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const TONE_OF = { filled: 'onFill', outline: 'sage', bare: 'sage', danger: 'danger' } as const;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  variant?: keyof typeof TONE_OF;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const tone = TONE_OF[variant];
  return (
    <Touchable
      {...rest}
      label={label}
      aria-busy={busy}
      onFill={variant === 'filled'}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <Spinner size={18} color={TONES[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Label variant="subtitle" weight="semibold" tone={tone} centred style={styles.text}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: palette.sageDeep },
  outline: { borderWidth: 1, borderColor: palette.sage, backgroundColor: palette.surface },
  bare: {},
  danger: { borderWidth: 1, borderColor: palette.danger, backgroundColor: palette.surface },
  text: { flexShrink: 1 },
});
