import { distance, type Box, type Point } from './geometry';
import type { Scene } from './scene';

/** A line across the canvas: upright at `x = at`, or level at `y = at`. */
export interface Guide {
  axis: 'x' | 'y';
  at: number;
}

/** Keeps the part of a move that lies along the nearest multiple of `stepDeg`. */
export function holdDirection(move: Point, stepDeg: number): Point {
  const step = (stepDeg * Math.PI) / 180;
  const heading = Math.atan2(move.y, move.x);
  const held = Math.round(heading / step) * step;
  const length = distance(move, { x: 0, y: 0 }) * Math.cos(heading - held);
  return { x: length * Math.cos(held), y: length * Math.sin(held) };
}

/** How far a box must move to meet a centre line or the padding box, where one is within reach. */
export function snapBox(
  box: Box,
  { inner }: Scene,
  reach: number,
  axes: readonly Guide['axis'][],
): { pull: Point; guides: Guide[] } {
  const pull = { x: 0, y: 0 };
  const guides: Guide[] = [];
  for (const axis of axes) {
    const span = axis === 'x' ? 'w' : 'h';
    // Centre meets centre, and each edge meets the padding on its own side.
    const [nearest] = [0.5, 0, 1]
      .map((share) => {
        const at = inner[axis] + share * inner[span];
        return { at, gap: at - (box[axis] + share * box[span]) };
      })
      .sort((a, b) => Math.abs(a.gap) - Math.abs(b.gap));
    if (Math.abs(nearest.gap) > reach) continue;
    pull[axis] = nearest.gap;
    guides.push({ axis, at: nearest.at });
  }
  return { pull, guides };
}
