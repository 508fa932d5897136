'worklet';

import type { Mask } from '../ports';
import { adjustUnder, blankCells, meanUnder, paintRuns } from './cells';
import { findPieces, runsAbove } from './pieces';

const DOUBT = { low: 51, high: 204 };
/** Neighbours differ by less. An edge or a mesh is steeper. */
const EVEN = 40;
/** Smaller patches are fur, wires or motion, which are rightly soft. */
const MIN_CELLS = 12;
const ROUGH_VOTE = 0.3;
/** Under a half, since a lost part of the item is worse than a kept part of the room. */
const MAJORITY = 0.45;
/** Up to this many cells around a patch follow it, this strongly. */
const REACHES = [
  [4, 40],
  [3, 150],
  [2, 255],
];
const GAIN = 1.5;

/** The cells in which the fine model is undecided over an area, not just along an edge. */
export function findHaze(cells: Mask): Mask {
  const { data, width } = cells;
  const { low, high } = DOUBT;
  const haze = blankCells(cells);
  const ring = [-1, 1, -width - 1, -width, -width + 1, width - 1, width, width + 1];
  for (let i = width + 1, end = data.length - width - 1; i < end; i++) {
    const value = data[i];
    if (value <= low || value >= high) continue;
    if (ring.every((step) => Math.abs(data[i + step] - value) < EVEN)) haze.data[i] = 255;
  }
  return haze;
}

/** Goods are rarely half there: both models vote on each hazy patch, which turns solid or clear. */
export function settleHaze(mask: Mask, cells: Mask, rough: Mask): void {
  const patches = findPieces(findHaze(cells), 0).filter(({ area }) => area >= MIN_CELLS);
  if (patches.length === 0) return;
  // The rough model has a say only as far as it has found the same item.
  const say = ROUGH_VOTE * meanUnder(rough, runsAbove(cells, 0.5)) ** 2;
  const [solid, clear] = [blankCells(cells), blankCells(cells)];
  const verdicts = patches.map(({ runs }) =>
    (1 - say) * meanUnder(cells, runs) + say * meanUnder(rough, runs) > MAJORITY ? solid : clear,
  );
  for (const [reach, strength] of REACHES) {
    patches.forEach(({ runs }, index) => paintRuns(verdicts[index], runs, cells, reach, strength));
  }
  const boost = (value: number, strength: number) => Math.min(255, value * (1 + GAIN * strength));
  adjustUnder(mask, solid, boost);
  adjustUnder(mask, clear, (value, strength) => 255 - boost(255 - value, strength));
}
