'worklet';

import type { Box } from '../geometry';
import type { Mask } from '../ports';

/** The pixels of row `y` from `start` up to, but without, `end`. */
export interface Run {
  y: number;
  start: number;
  end: number;
}

export interface Piece {
  runs: Run[];
  /** In mask pixels. */
  box: Box;
  area: number;
  /** The sum of its pixels' probabilities. */
  mass: number;
  /** Its highest probability. */
  peak: number;
}

interface WeighedRun extends Run {
  sum: number;
  peak: number;
}

export function runsAbove({ data, width, height }: Mask, probability: number): WeighedRun[] {
  const floor = Math.floor(probability * 255);
  const runs: WeighedRun[] = [];
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const rowEnd = row + width;
    for (let i = row; i < rowEnd; i++) {
      if (data[i] <= floor) continue;
      const start = i - row;
      let sum = 0;
      let peak = 0;
      for (; i < rowEnd; i++) {
        const value = data[i];
        if (value <= floor) break;
        sum += value;
        if (value > peak) peak = value;
      }
      runs.push({ y, start, end: i - row, sum, peak });
    }
  }
  return runs;
}

/** Union-find over the runs that touch, diagonally too, in neighbouring rows. */
function connectRuns(runs: WeighedRun[]): WeighedRun[][] {
  const parents = runs.map((_, index) => index);
  const rootOf = (index: number) => {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]];
    return index;
  };
  let above = 0;
  runs.forEach(({ y, start, end }, index) => {
    while (runs[above].y < y - 1 || (runs[above].y < y && runs[above].end < start)) above++;
    for (let other = above; runs[other].y < y && runs[other].start <= end; other++) {
      parents[rootOf(other)] = rootOf(index);
    }
  });
  const groups = new Map<number, WeighedRun[]>();
  runs.forEach((run, index) => {
    const group = groups.get(rootOf(index));
    if (group) group.push(run);
    else groups.set(rootOf(index), [run]);
  });
  return Array.from(groups.values());
}

export function areaOfRuns(runs: Run[]): number {
  return runs.reduce((total, run) => total + run.end - run.start, 0);
}

export function boxOfRuns(runs: Run[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const { y, start, end } of runs) {
    left = Math.min(left, start);
    top = Math.min(top, y);
    right = Math.max(right, end);
    bottom = Math.max(bottom, y + 1);
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** The 8-connected pieces of the pixels above `probability`, heaviest first. */
export function findPieces(mask: Mask, probability: number): Piece[] {
  return connectRuns(runsAbove(mask, probability))
    .map((runs) => ({
      runs,
      box: boxOfRuns(runs),
      area: areaOfRuns(runs),
      mass: runs.reduce((total, run) => total + run.sum, 0) / 255,
      peak: runs.reduce((peak, run) => Math.max(peak, run.peak), 0) / 255,
    }))
    .sort((a, b) => b.mass - a.mass);
}

/**
 * A mask that holds only these runs and the faint pixels next to them, which keep the edge smooth
 * when it is enlarged. No such pixel belongs to another piece, or the two would be connected.
 */
export function isolate({ data, width, height }: Mask, runs: Run[]): Mask {
  const isolated = new Uint8Array(data.length);
  for (const { y, start, end } of runs) {
    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
      const from = row * width + Math.max(0, start - 1);
      isolated.set(data.subarray(from, row * width + Math.min(width, end + 1)), from);
    }
  }
  return { width, height, data: isolated };
}
