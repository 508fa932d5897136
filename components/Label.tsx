import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, type TextVariant, type Weight } from '@/constants';
import { useTextStyle } from '@/hooks/useTextStyle';

export const TONES = {
  normal: palette.text,
  quiet: palette.quiet,
  sage: palette.sageDeep,
  danger: palette.danger,
  onFill: palette.onFill,
} as const;

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  centred?: boolean;
}

export function Label({
  variant = 'body',
  tone = 'normal',
  weight,
  centred,
  style,
  ...rest
}: Props) {
  const type = useTextStyle(variant, weight);
  return (
    <Text
      {...rest}
      style={[type, centred ? styles.centred : styles.start, { color: TONES[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Follows the layout, not the text's own script.
  start: { textAlign: 'start' },
  centred: { textAlign: 'center' },
});
