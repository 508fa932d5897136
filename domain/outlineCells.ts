import type { Box } from './geometry';
import type { Pixels } from './mask/model';

/** Where a matte shows anything, as boxes in 0–1. The rest of it is clear. */
export interface Cells {
  solid: Box[];
  /** Partly covered, or within a cell of a change. */
  rim: Box[];
}

// Bits, so that a neighbourhood can be summed up with `|`.
const CLEAR = 1;
const SOLID = 2;
const RIM = CLEAR | SOLID;

/** A cell whose mean alpha is this near an end is all one way once smoothed and ramped. */
const CLEAR_UP_TO = 15;
const SOLID_FROM = 240;

/** Boxes reach this share of a cell into their neighbours, so that no seam can open. */
const OVERLAP = 0.25;

/** Each cell's kind, merged with those to its left and right. */
function kindsAcross({ width, height, data }: Pixels): Uint8Array {
  const kinds = new Uint8Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const alpha = data[4 * i + 3];
      const kind = alpha <= CLEAR_UP_TO ? CLEAR : alpha >= SOLID_FROM ? SOLID : RIM;
      kinds[i] |= kind;
      if (x > 0) kinds[i - 1] |= kind;
      if (x < width - 1) kinds[i + 1] = kind;
    }
  }
  return kinds;
}

/** Sorts the cells of a reduced matte, which has one pixel for each. */
export function cellsOf(reduced: Pixels): Cells {
  const { width, height } = reduced;
  const kinds = kindsAcross(reduced);
  const cells: Cells = { solid: [], rim: [] };

  function addRun(kind: number, from: number, to: number, y: number): void {
    // Boxes at the border reach past it, where the painter trims them smoothly.
    const start = (at: number, count: number) => (at === 0 ? -1 : at - OVERLAP) / count;
    const end = (at: number, count: number) => (at === count ? at + 1 : at + OVERLAP) / count;
    const [left, top] = [start(from, width), start(y, height)];
    const box = { x: left, y: top, w: end(to, width) - left, h: end(y + 1, height) - top };
    (kind === SOLID ? cells.solid : cells.rim).push(box);
  }

  for (let y = 0; y < height; y++) {
    const row = y * width;
    const above = y > 0 ? row - width : row;
    const below = y < height - 1 ? row + width : row;
    let runKind = CLEAR;
    let runStart = 0;
    for (let x = 0; x <= width; x++) {
      const kind = x < width ? kinds[above + x] | kinds[row + x] | kinds[below + x] : CLEAR;
      if (kind === runKind) continue;
      if (runKind !== CLEAR) addRun(runKind, runStart, x, y);
      runKind = kind;
      runStart = x;
    }
  }
  return cells;
}
