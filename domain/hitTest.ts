import { boxOnCanvas, canvasToSource } from './framing';
import { boxContains, clamp, cornersOf, distance, growBox, type Point } from './geometry';
import { sameItem, type ItemRef } from './items';
import type { BlurRegion } from './project';
import type { Scene } from './scene';

/** An item as the pointer meets it, in canvas pixels. */
export interface Shape {
  item: ItemRef;
  /** A box's four corners or an arrow's two ends. Each is a handle. */
  points: Point[];
  covers(point: Point, reach: number): boolean;
}

export interface Grip {
  item: ItemRef;
  /** An index into the shape's points; null for its body. */
  handle: number | null;
}

function distanceToSegment(point: Point, a: Point, b: Point): number {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const share = clamp(along, 0, 1);
  return distance(point, { x: a.x + share * dx, y: a.y + share * dy });
}

/** From the bottom of the paint order to the top. */
export function shapesOf(scene: Scene, blurRegions: readonly BlurRegion[]): Shape[] {
  return [
    ...blurRegions.map(({ id, bbox }): Shape => ({
      item: { kind: 'blurRegions', id },
      points: boxOnCanvas(scene.placement, bbox),
      covers: (point) => boxContains(bbox, canvasToSource(scene.placement, point)),
    })),
    ...scene.arrows.map(({ arrow, tail, tip, thickness }): Shape => ({
      item: { kind: 'arrows', id: arrow.id },
      points: [tail, tip],
      covers: (point, reach) => distanceToSegment(point, tail, tip) <= reach + thickness / 2,
    })),
    ...scene.labels.map(({ label, box }): Shape => ({
      item: { kind: 'labels', id: label.id },
      points: cornersOf(box),
      covers: (point, reach) => boxContains(growBox(box, reach / 2), point),
    })),
  ];
}

function handleAt({ points, covers }: Shape, point: Point, reach: number): number | null {
  // Inside a small shape the handles give way, or a finger could never take its body.
  const shortestSide = Math.min(...points.slice(1).map((next, at) => distance(points[at], next)));
  const grasp = covers(point, 0) ? Math.min(reach, shortestSide / 3) : reach;
  const gaps = points.map((handle) => distance(handle, point));
  const nearest = Math.min(...gaps);
  return nearest <= grasp ? gaps.indexOf(nearest) : null;
}

/** The selected item's handles come first, then whatever is on top. */
export function hitTest(
  shapes: readonly Shape[],
  point: Point,
  reach: number,
  selection: ItemRef | null,
): Grip | null {
  const selected = shapes.find(({ item }) => sameItem(item, selection));
  const handle = selected ? handleAt(selected, point, reach) : null;
  if (selected && handle !== null) return { item: selected.item, handle };

  const top = [...shapes].reverse().find((shape) => shape.covers(point, reach));
  return top ? { item: top.item, handle: handleAt(top, point, reach) } : null;
}
