import { StyleSheet } from 'react-native';
import Animated, { steps, useReducedMotion } from 'react-native-reanimated';

const TURN = {
  from: { transform: [{ rotate: '0deg' }] },
  to: { transform: [{ rotate: '360deg' }] },
};

interface Props {
  size: number;
  color: string;
  /** For screen readers, where no words stand beside it. */
  label?: string;
}

/** It ticks, since a smooth turn redraws the screen sixty times a second while the model needs the cores. */
export function Spinner({ size, color, label }: Props) {
  const still = useReducedMotion();
  return (
    <Animated.View
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      style={[
        styles.ring,
        { width: size, height: size, borderColor: color },
        !still && {
          animationName: TURN,
          animationDuration: 1600,
          animationIterationCount: 'infinite',
          animationTimingFunction: steps(8),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderRadius: '50%', borderTopColor: 'transparent' },
});
