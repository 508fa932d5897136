import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const ENTRANCES = {
  fade: { from: { opacity: 0 } },
  rise: { from: { transform: [{ translateY: 48 }] } },
};

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  by: keyof typeof ENTRANCES;
}

export function Appear({ by, style, children }: Props) {
  const still = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        !still && {
          animationName: ENTRANCES[by],
          animationDuration: 200,
          animationTimingFunction: 'ease-out',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
