import type { Point } from './geometry';
import type { Pixels } from './mask/model';

/** Coverage under a quarter is haze around the subject, and must not move the frame. */
const SOLID = 64;

/** How many of `count` alphas, `step` bytes apart, come before a solid one. */
function firstSolid(data: Uint8Array, start: number, step: number, count: number): number {
  const [two, three, four] = [2 * step, 3 * step, 4 * step];
  let at = start;
  // Four at a time, for phones without a JIT. SOLID is a power of two, so `|` finds the largest.
  for (const end = start + (count >> 2) * four; at !== end; at += four) {
    if ((data[at] | data[at + step] | data[at + two] | data[at + three]) >= SOLID) break;
  }
  let passed = Math.abs((at - start) / step);
  for (; passed < count && data[at] < SOLID; at += step) passed++;
  return passed;
}

/** Adds a row's two corners, keeping only the outer one where two rows meet. */
function extendSide(side: Point[], x: number, y: number, outer: typeof Math.min): void {
  const above = side.at(-1);
  if (above?.y === y) above.x = outer(above.x, x);
  else side.push({ x, y });
  side.push({ x, y: y + 1 });
}

/** Drops the points of one side that do not bulge outwards. */
function convexChain(points: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of points) {
    while (chain.length >= 2) {
      const a = chain[chain.length - 2];
      const b = chain[chain.length - 1];
      if ((b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x) > 0) break;
      chain.pop();
    }
    chain.push(point);
  }
  return chain;
}

/** The convex hull of what an image's alpha covers, 0–1; empty when it covers nothing. */
export function outlineOf({ width, height, data }: Pixels): Point[] {
  const left: Point[] = [];
  const right: Point[] = [];
  for (let y = 0; y < height; y++) {
    const start = 4 * y * width + 3;
    const first = firstSolid(data, start, 4, width);
    if (first === width) continue;
    extendSide(left, first, y, Math.min);
    extendSide(right, width - firstSolid(data, start + 4 * (width - 1), -4, width), y, Math.max);
  }
  const hull = [...convexChain(right), ...convexChain(left.reverse())];
  return hull.map(({ x, y }) => ({ x: x / width, y: y / height }));
}
