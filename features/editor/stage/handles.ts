import { boundsOf, cornersOf, growBox } from '@/domain/geometry';
import type { Shape } from '@/domain/hitTest';
import type { Shown } from './stageStore';

/** In stage points. */
const LABEL_CLEARANCE = 7;

/** The shapes as they are outlined and gripped: a label's handles stand clear of its letters. */
export function outlinedShapes({ shapes, projection }: Shown): Shape[] {
  const clearance = LABEL_CLEARANCE / projection.scale;
  return shapes.map((shape) =>
    shape.item.kind === 'labels'
      ? { ...shape, points: cornersOf(growBox(boundsOf(shape.points), clearance)) }
      : shape,
  );
}
