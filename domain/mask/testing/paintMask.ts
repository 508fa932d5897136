import type { Box } from '@/domain/geometry';
import type { Mask } from '@/domain/ports';

/** A square mask with boxes painted in order, opaque unless they have a value. */
export function paintMask(side: number, ...boxes: (Box & { value?: number })[]): Mask {
  const data = new Uint8Array(side * side);
  for (const { x, y, w, h, value = 255 } of boxes) {
    for (let row = y; row < y + h; row++) data.fill(value, row * side + x, row * side + x + w);
  }
  return { width: side, height: side, data };
}
