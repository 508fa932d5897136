import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';
import type { Box } from '@/domain/geometry';

export type ViewHandle = ComponentRef<typeof View>;

/** The control that something opens from. Measured only when needed, so a tap stays synchronous. */
export type Anchor = RefObject<ViewHandle | null>;

/** The anchor's place in the window, or null once it is gone. */
export function measureAnchor(anchor: Anchor | undefined): Promise<Box | null> {
  return new Promise((resolve) => {
    if (!anchor?.current) return resolve(null);
    anchor.current.measureInWindow((x, y, w, h) => resolve(w > 0 ? { x, y, w, h } : null));
  });
}
