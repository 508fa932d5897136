import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import { useIsRtl } from '@/hooks/useIsRtl';
import { TONES, type Tone } from './Label';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides the tone. */
  colour?: string;
  /** Flips it under right-to-left. */
  mirrored?: boolean;
}

export function Icon({ name, size = 20, tone = 'normal', colour, mirrored }: Props) {
  const rtl = useIsRtl();
  return (
    <View aria-hidden style={mirrored && rtl && styles.flipped}>
      <Feather name={name} size={size} color={colour ?? TONES[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  flipped: { transform: [{ scaleX: -1 }] },
});
