'worklet';

import type { Mask } from '../ports';
import { blankCells, forEachCell, middleOf } from './cells';
import { findHaze } from './haze';
import type { Pixels } from './model';
import { findPieces, type Run } from './pieces';

const HALF = 128;
const ROUGH_SURE = 0.9 * 255;
const BOTH_CLEAR = 0.1 * 255;
/** Smaller holes say too little one by one, and are judged together. */
const MIN_CELLS = 30;
/** A colour is foreign to the background when it covers less than this share of it. */
const RARE = 0.002;
const TRACE = 0.04 * 255;

/** One of 512 for each cell. */
function coloursOf(photo: Pixels, grid: Mask): (cell: number) => number {
  const { data } = photo;
  return (cell) => {
    const i = 4 * middleOf(photo, grid, cell % grid.width, (cell / grid.width) | 0);
    return ((data[i] >> 5) << 6) | ((data[i + 1] >> 5) << 3) | (data[i + 2] >> 5);
  };
}

function foreignCells(photo: Pixels, cells: Mask, rough: Mask): (cell: number) => boolean {
  const colourOf = coloursOf(photo, cells);
  const counts = new Uint32Array(512);
  let total = 0;
  // A sample is enough. An odd stride favours no column.
  for (let i = 0; i < cells.data.length; i += 7) {
    if (cells.data[i] >= BOTH_CLEAR || rough.data[i] >= BOTH_CLEAR) continue;
    counts[colourOf(i)]++;
    total++;
  }
  return (cell) => counts[colourOf(cell)] < RARE * total;
}

function findDisputed(cells: Mask, rough: Mask): Run[][] {
  const disputed = blankCells(cells);
  const [fine, coarse, { width }] = [cells.data, rough.data, cells];
  const sure = (i: number) => coarse[i] > ROUGH_SURE;
  for (let i = width, end = fine.length - width; i < end; i++) {
    if (coarse[i] < HALF || fine[i] >= HALF) continue;
    if (sure(i - 1) && sure(i + 1) && sure(i - width) && sure(i + width)) disputed.data[i] = 255;
  }
  const holes = findPieces(disputed, 0);
  const small = holes.filter(({ area }) => area < MIN_CELLS).flatMap(({ runs }) => runs);
  return [...holes.filter(({ area }) => area >= MIN_CELLS).map(({ runs }) => runs), small];
}

/** Counts of a hole's cells. */
export interface Evidence {
  runs: Run[];
  area: number;
  /** In a colour that the background lacks. */
  foreign: number;
  /** Not quite ruled out by the fine model. */
  traces: number;
  rim: number;
  hazyRim: number;
}

/** The holes that only the fine model sees. The last stands for all the small ones. */
export function examineHoles(cells: Mask, rough: Mask, photo: Pixels): Evidence[] {
  const { data, width } = cells;
  const isForeign = foreignCells(photo, cells, rough);
  const haze = findHaze(cells).data;
  return findDisputed(cells, rough).map((runs) => {
    const hole = { runs, area: 0, foreign: 0, traces: 0, rim: 0, hazyRim: 0 };
    forEachCell(runs, cells, (i) => {
      hole.area++;
      if (isForeign(i)) hole.foreign++;
      if (data[i] > TRACE) hole.traces++;
      if (Math.max(data[i - 1], data[i + 1], data[i - width], data[i + width]) < HALF) return;
      hole.rim++;
      if (haze[i]) hole.hazyRim++;
    });
    return hole;
  });
}
