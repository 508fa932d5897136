import { newBlurRegion } from './defaults';
import type { Edit } from './edits';
import { canvasToSource } from './framing';
import { boundsOf, centreOf, clamp, cornersOf, distance } from './geometry';
import type { Box, Point } from './geometry';
import type { Shape } from './hitTest';
import { addItem, changeItem, findItem } from './items';
import { RANGES } from './limits';
import { moveItem } from './moving';
import type { Scene } from './scene';
import { holdDirection, snapBox, type Guide } from './snapping';

/** In canvas pixels, against the scene as it was when the pointer went down. */
export interface Drag {
  scene: Scene;
  from: Point;
  to: Point;
  /** Shift is down. */
  constrained: boolean;
  snapReach: number;
}

export interface DragResult {
  edit: Edit;
  guides: Guide[];
}

const MIN_BLUR_SIDE = 0.005;

const plus = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });

/** The part of the photo that these canvas points span; null if that is next to nothing. */
function sourceBoxAround(scene: Scene, points: Point[]): Box | null {
  const box = boundsOf(
    points
      .map((point) => canvasToSource(scene.placement, point))
      .map(({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) })),
  );
  return Math.min(box.w, box.h) < MIN_BLUR_SIDE ? null : box;
}

function dragBody({ item, points }: Shape, drag: Drag): DragResult {
  const free = minus(drag.to, drag.from);
  const move = drag.constrained ? holdDirection(free, 90) : free;
  // A blur follows the photo, not the layout, and a held axis must stay held.
  const axes = (['x', 'y'] as const).filter(
    (axis) => item.kind !== 'blurRegions' && (!drag.constrained || Math.abs(move[axis]) > 0.01),
  );
  const box = boundsOf(points.map((point) => plus(point, move)));
  const { pull, guides } = snapBox(box, drag.scene, drag.snapReach, axes);
  return { edit: moveItem(drag.scene, item, plus(move, pull)), guides };
}

function dragArrowEnd({ item, points }: Shape, handle: number, drag: Drag): DragResult {
  const { width, height } = drag.scene.size;
  const anchor = points[1 - handle];
  let end = plus(points[handle], minus(drag.to, drag.from));
  let guides: Guide[] = [];
  if (drag.constrained) {
    const held = holdDirection(minus(end, anchor), 45);
    // Stopping short along the line keeps the angle where clamping each axis would bend it.
    const room = (from: number, step: number, limit: number): number =>
      Math.abs(step) < 0.01 ? 1 : (clamp(from + step, 0, limit) - from) / step;
    const share = Math.min(room(anchor.x, held.x, width), room(anchor.y, held.y, height));
    end = plus(anchor, { x: held.x * share, y: held.y * share });
  } else {
    const snap = snapBox({ ...end, w: 0, h: 0 }, drag.scene, drag.snapReach, ['x', 'y']);
    end = plus(end, snap.pull);
    guides = snap.guides;
  }
  const [x, y] = [clamp(end.x / width, 0, 1), clamp(end.y / height, 0, 1)];
  const fields = handle === 0 ? { x1: x, y1: y } : { x2: x, y2: y };
  return { edit: changeItem({ kind: 'arrows', id: item.id }, fields), guides };
}

function dragLabelCorner({ item, points }: Shape, _handle: number, drag: Drag): DragResult {
  const ref = { kind: 'labels', id: item.id } as const;
  const centre = centreOf(boundsOf(points));
  const growth = distance(drag.to, centre) / distance(drag.from, centre);
  const { min, max } = RANGES.labelSizePt;
  const edit: Edit = (composition) => {
    const sizePt = clamp(Math.round((findItem(composition, ref)?.sizePt ?? 0) * growth), min, max);
    return changeItem(ref, { sizePt })(composition);
  };
  return { edit, guides: [] };
}

function dragBlurCorner({ item, points }: Shape, handle: number, drag: Drag): DragResult {
  const corner = plus(points[handle], minus(drag.to, drag.from));
  const bbox = sourceBoxAround(drag.scene, [corner, points[(handle + 2) % 4]]);
  return {
    edit: changeItem({ kind: 'blurRegions', id: item.id }, bbox ? { bbox } : {}),
    guides: [],
  };
}

const HANDLE_DRAGS = { arrows: dragArrowEnd, labels: dragLabelCorner, blurRegions: dragBlurCorner };

export function dragShape(shape: Shape, handle: number | null, drag: Drag): DragResult {
  return handle === null
    ? dragBody(shape, drag)
    : HANDLE_DRAGS[shape.item.kind](shape, handle, drag);
}

/** On a turned photo the region grows to hold the whole rectangle that was dragged. */
export function drawBlurRegion(id: string, { scene, from, to }: Drag): Edit {
  const bbox = sourceBoxAround(scene, cornersOf(boundsOf([from, to])));
  return (composition) =>
    bbox ? addItem('blurRegions', newBlurRegion(id, bbox, 'manual'))(composition) : composition;
}
