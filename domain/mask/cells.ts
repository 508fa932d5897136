'worklet';

// The two masks are compared on the rough one's grid, whose pixels are called cells here.
import type { Size } from '../geometry';
import type { Mask } from '../ports';
import { areaOfRuns, runsAbove, type Run } from './pieces';

/** Finds the pixel in the middle of a cell, as an index into the larger image. */
export function middleOf(large: Size, grid: Size, x: number, y: number): number {
  const row = (((y + 0.5) * large.height) / grid.height) | 0;
  return row * large.width + ((((x + 0.5) * large.width) / grid.width) | 0);
}

/** Takes one pixel a cell. An average would turn a mesh into a haze. */
export function toCells(mask: Mask, grid: Size): Mask {
  const { width, height } = grid;
  const columns = Int32Array.from({ length: width }, (_, x) => ((x + 0.5) * mask.width) / width);
  const source = mask.data;
  const data = new Uint8Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    const row = middleOf(mask, grid, 0, y) - columns[0];
    for (let x = 0; x < width; x++) data[i++] = source[row + columns[x]];
  }
  return { width, height, data };
}

/** Sets the part of the mask that lies under runs of the grid, grown by `reach` of its cells. */
export function paintRuns(mask: Mask, runs: Run[], grid: Size, reach: number, value: number): void {
  const { data, width, height } = mask;
  const place = (cell: number, cells: number, pixels: number) =>
    Math.max(0, Math.min(pixels, Math.round((cell * pixels) / cells)));
  for (const { y, start, end } of runs) {
    const from = place(start - reach, grid.width, width);
    const to = place(end + reach, grid.width, width);
    const bottom = place(y + 1 + reach, grid.height, height);
    for (let row = place(y - reach, grid.height, height); row < bottom; row++) {
      data.fill(value, row * width + from, row * width + to);
    }
  }
}

export function blankCells({ width, height }: Size): Mask {
  return { width, height, data: new Uint8Array(width * height) };
}

/** Bilinear, at a position in cells whose centres lie on whole numbers. */
function sample({ data, width, height }: Mask, x: number, y: number): number {
  const left = x | 0;
  const top = y | 0;
  const i = top * width + left;
  const right = left < width - 1 ? 1 : 0;
  const below = top < height - 1 ? i + width : i;
  const upper = data[i] + (data[i + right] - data[i]) * (x - left);
  const lower = data[below] + (data[below + right] - data[below]) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** Calls back with the index of every cell of the runs. */
export function forEachCell(runs: Run[], grid: Size, visit: (index: number) => void): void {
  for (const { y, start, end } of runs) {
    for (let i = y * grid.width + start, last = i + end - start; i < last; i++) visit(i);
  }
}

/** The mask's mean probability under runs of its own grid. */
export function meanUnder(mask: Mask, runs: Run[]): number {
  let sum = 0;
  forEachCell(runs, mask, (i) => (sum += mask.data[i]));
  return sum / Math.max(1, areaOfRuns(runs)) / 255;
}

/**
 * Changes the mask's pixels in place under the cells that are not 0. Each gets the cells' value at
 * its position, from 0 to 1, so that the change has no steps. Pixels below `lowest` are passed by.
 */
export function adjustUnder(
  { data, width, height }: Mask,
  cells: Mask,
  adjust: (value: number, strength: number) => number,
  lowest = 1,
): void {
  const [scaleX, scaleY] = [cells.width / width, cells.height / height];
  for (const run of runsAbove(cells, 0)) {
    const [from, to] = [Math.round(run.start / scaleX), Math.round(run.end / scaleX)];
    for (let y = Math.round(run.y / scaleY); y < Math.round((run.y + 1) / scaleY); y++) {
      const cellY = Math.max(0, (y + 0.5) * scaleY - 0.5);
      for (let x = from, i = y * width + from; x < to; x++, i++) {
        // Above 240 a pixel is drawn opaque already.
        if (data[i] > 240 || data[i] < lowest) continue;
        data[i] = adjust(
          data[i],
          sample(cells, Math.max(0, (x + 0.5) * scaleX - 0.5), cellY) / 255,
        );
      }
    }
  }
}
