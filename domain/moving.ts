import type { Edit } from './edits';
import { canvasToSource } from './framing';
import { centreOf, clamp, type Point } from './geometry';
import { addItem, changeItem, findItem, type ItemRef } from './items';
import type { Scene } from './scene';

const unchanged: Edit = (composition) => composition;

/** As much of a step as keeps everything from `low` to `high` within 0–1. */
function stepWithin(step: number, low: number, high: number): number {
  return clamp(step, -low, 1 - high);
}

function moveLabel(scene: Scene, id: string, move: Point): Edit {
  const placed = scene.labels.find(({ label }) => label.id === id);
  if (!placed) return unchanged;
  // It moves from where it is drawn, which near an edge is not its stored point.
  const { box } = placed;
  const { width, height } = scene.size;
  const centre = centreOf(box);
  return changeItem(
    { kind: 'labels', id },
    {
      x: clamp(centre.x + move.x, box.w / 2, width - box.w / 2) / width,
      y: clamp(centre.y + move.y, box.h / 2, height - box.h / 2) / height,
    },
  );
}

function moveArrow({ size }: Scene, id: string, move: Point): Edit {
  return (composition) => {
    const ref = { kind: 'arrows', id } as const;
    const arrow = findItem(composition, ref);
    if (!arrow) return composition;
    const { x1, y1, x2, y2 } = arrow;
    const dx = stepWithin(move.x / size.width, Math.min(x1, x2), Math.max(x1, x2));
    const dy = stepWithin(move.y / size.height, Math.min(y1, y2), Math.max(y1, y2));
    return changeItem(ref, { x1: x1 + dx, y1: y1 + dy, x2: x2 + dx, y2: y2 + dy })(composition);
  };
}

function moveBlurRegion({ placement }: Scene, id: string, move: Point): Edit {
  return (composition) => {
    const ref = { kind: 'blurRegions', id } as const;
    const region = findItem(composition, ref);
    if (!region) return composition;
    const step = canvasToSource({ ...placement, offset: { x: 0, y: 0 } }, move);
    const { x, y, w, h } = region.bbox;
    const bbox = {
      x: x + stepWithin(step.x, x, x + w),
      y: y + stepWithin(step.y, y, y + h),
      w,
      h,
    };
    return changeItem(ref, { bbox })(composition);
  };
}

const MOVERS = { labels: moveLabel, arrows: moveArrow, blurRegions: moveBlurRegion };

/** The move is in canvas pixels. Labels and arrows stop at the canvas, blur at the photo. */
export function moveItem(scene: Scene, { kind, id }: ItemRef, move: Point): Edit {
  return MOVERS[kind](scene, id, move);
}

/** The copy lands a step towards the middle, where it cannot hide behind the original. */
export function duplicateItem(scene: Scene, ref: ItemRef, from: Point, copyId: string): Edit {
  const { width, height } = scene.size;
  const step = 0.04 * Math.min(width, height);
  const move = { x: from.x > width / 2 ? -step : step, y: from.y > height / 2 ? -step : step };
  return (composition) => {
    const moved = findItem(moveItem(scene, ref, move)(composition), ref);
    return moved ? addItem(ref.kind, { ...moved, id: copyId })(composition) : composition;
  };
}
