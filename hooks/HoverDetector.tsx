import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { GestureDetector, useHoverGesture } from 'react-native-gesture-handler';

export interface HoverDetectorProps {
  onChange(hovered: boolean): void;
  children: ReactElement<ViewProps>;
}

/** Reports a mouse, trackpad or pencil over its one child. A finger never hovers. */
export function HoverDetector({ onChange, children }: HoverDetectorProps) {
  const hover = useHoverGesture({
    disableReanimated: true,
    onBegin: () => onChange(true),
    onFinalize: () => onChange(false),
  });
  return <GestureDetector gesture={hover}>{children}</GestureDetector>;
}
