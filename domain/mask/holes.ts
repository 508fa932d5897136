'worklet';

// The rough model paints over every hole, and the fine one opens holes in patterns and plain
// faces. Where they disagree, the photo and the fine model's own doubt decide.
import type { Mask } from '../ports';
import { adjustUnder, blankCells, paintRuns } from './cells';
import { examineHoles, type Evidence } from './holeEvidence';
import type { Pixels } from './model';
import { areaOfRuns, runsAbove, type Run } from './pieces';

// Shares of a hole's cells.
const FOREIGN_SHARE = 0.5;
/** With fewer foreign cells than this, a hole shows the background. */
const BACKGROUND_SHARE = 0.1;
const TRACE_SHARE = 0.35;
const HAZY_RIM = { cells: 20, share: 0.17 };
/** Of the item. Anything larger that it fades into is what it stands on. */
const PART_SHARE = 0.4;
/** From where the rough model is sure out to its edge, in cells. */
const REACH = 3;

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
  // The small ones may be filled with a neighbour.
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
