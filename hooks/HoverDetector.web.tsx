import { cloneElement } from 'react';
import type { HoverDetectorProps } from './HoverDetector';

export function HoverDetector({ onChange, children }: HoverDetectorProps) {
  return cloneElement(children, {
    onPointerEnter: (event) => event.nativeEvent.pointerType !== 'touch' && onChange(true),
    onPointerLeave: () => onChange(false),
  });
}
