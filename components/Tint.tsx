import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { palette } from '@/constants';

interface Props {
  hovered: boolean;
  pressed: boolean;
  /** Darkens instead, since sage does not show on sage. */
  onFill?: boolean;
  radius: ViewStyle['borderRadius'];
}

/** The wash behind a control's content under a pointer or a finger. */
export function Tint({ hovered, pressed, onFill, radius }: Props) {
  const still = useReducedMotion();
  const strength = onFill ? 0.14 : 0.08;
  return (
    <Animated.View
      style={[
        styles.wash,
        {
          borderRadius: radius,
          backgroundColor: onFill ? 'black' : palette.sage,
          opacity: strength * (pressed ? 2 : Number(hovered)),
          transitionProperty: 'opacity',
          transitionDuration: still || pressed ? 0 : 120,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
