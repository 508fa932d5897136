'worklet';

// The rough model paints over every hole, and the fine one opens holes in patterns and plain
// faces. Where they disagree, the photo and the fine model's own doubt decide.
import type { Mask } from '../ports';
import { adjustUnder, blankCells, forEachCell, middleOf, paintRuns } from './cells';
import { findHaze } from './haze';
import type { Pixels } from './model';
import { areaOfRuns, findPieces, runsAbove, type Run } from './pieces';

const HALF = 128;
const ROUGH_SURE = 0.9 * 255;
const BOTH_CLEAR = 0.1 * 255;
/** Smaller holes say too little one by one, and are judged together. */
const MIN_CELLS = 30;
/** A colour is foreign to the background when it covers less than this share of it. */
const RARE = 0.002;
const FOREIGN_SHARE = 0.5;
/** With fewer foreign cells than this, a hole shows the background. */
const BACKGROUND_SHARE = 0.1;
/** A real hole is mostly below this. */
const TRACE = 0.04 * 255;
const TRACE_SHARE = 0.35;
const HAZY_RIM = { cells: 20, share: 0.17 };
/** Of the item. Anything larger that it fades into is what it stands on. */
const PART_SHARE = 0.4;
/** From where the rough model is sure out to its edge, in cells. */
const REACH = 3;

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
interface Evidence {
  runs: Run[];
  area: number;
  foreign: number;
  traces: number;
  rim: number;
  hazyRim: number;
}

function examineHoles(cells: Mask, rough: Mask, photo: Pixels): Evidence[] {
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

function isDoubted(holes: Evidence[]): boolean {
  return holes.reduce((total, { traces, area }) => total + traces - TRACE_SHARE * area, 0) > 0;
}

export interface Holes {
  /** No background shows through them, or they have no sharp rim. */
  painted: Run[];
  /** The background shows through them. */
  real: Run[];
  /** All but the painted ones and the small ones. */
  left: Run[];
}

export function judgeHoles(cells: Mask, rough: Mask, photo: Pixels): Holes {
  const holes = examineHoles(cells, rough, photo);
  const foreign = holes.filter((hole) => hole.foreign > FOREIGN_SHARE * hole.area);
  // The holes of a pattern stand or fall together.
  const opaque = isDoubted(foreign) ? foreign : foreign.filter((hole) => isDoubted([hole]));
  const largestPart = PART_SHARE * areaOfRuns(runsAbove(cells, 0.8));
  const fadesOut = ({ area, rim, hazyRim }: Evidence) =>
    area < largestPart && hazyRim >= HAZY_RIM.cells && hazyRim > HAZY_RIM.share * rim;
  const painted = new Set([...opaque, ...holes.filter(fadesOut)]);
  // The last holds the small ones, which may be filled with a neighbour.
  const left = holes.slice(0, -1).filter((hole) => !painted.has(hole));
  const real = holes.filter(
    ({ area, foreign, rim, hazyRim }) =>
      foreign < BACKGROUND_SHARE * area && hazyRim <= HAZY_RIM.share * rim,
  );
  const runsOf = (some: Evidence[]) => some.flatMap(({ runs }) => runs);
  return { painted: runsOf(Array.from(painted)), real: runsOf(real), left: runsOf(left) };
}

/** Fills the painted holes in place, out to the rough mask's outline. */
export function fillHoles(mask: Mask, { painted, left }: Holes, rough: Mask): void {
  if (painted.length === 0) return;
  const reached = blankCells(rough);
  paintRuns(reached, painted, rough, REACH, 255);
  paintRuns(reached, left, rough, 1, 0);
  const filling = { ...reached, data: reached.data.map((on, i) => on && rough.data[i]) };
  // The rough outline is a little wide, so only its upper half counts.
  adjustUnder(mask, filling, (value, strength) => Math.max(value, (2 * strength - 1) * 255), 0);
}
