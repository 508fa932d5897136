'worklet';

import type { Mask } from '../ports';
import { SPECK_MASS } from './objects';
import { areaOfRuns, boxOfRuns, findPieces, type Piece } from './pieces';

const CORE_PROBABILITY = 0.8;
/** Of the heaviest core's mass, for a core to be an item. */
const ITEM_MASS = 0.3;
/** Of the piece's mass, for the items to be what the piece shows. */
const ITEMS_SHARE = 0.75;

function holds(piece: Piece, { runs: [first] }: Piece): boolean {
  return piece.runs.some(
    ({ y, start, end }) => y === first.y && start <= first.start && first.end <= end,
  );
}

/** The columns midway between a piece's items; none unless they stand side by side. */
function findCuts(piece: Piece, cores: Piece[]): number[] {
  const own = cores.filter((core) => core.mass >= SPECK_MASS * piece.mass && holds(piece, core));
  const items = own.filter((core) => core.mass >= ITEM_MASS * own[0].mass);
  if (items.reduce((total, item) => total + item.mass, 0) < ITEMS_SHARE * piece.mass) return [];
  const boxes = items.map((item) => item.box).sort((a, b) => a.x - b.x);
  const gaps = boxes.slice(1).map((box, i) => [boxes[i].x + boxes[i].w, box.x]);
  return gaps.every(([from, to]) => from <= to) ? gaps.map(([from, to]) => (from + to) >> 1) : [];
}

function sliceColumns(piece: Piece, from: number, to: number): Piece {
  const runs = piece.runs
    .map(({ y, start, end }) => ({ y, start: Math.max(start, from), end: Math.min(end, to) }))
    .filter(({ start, end }) => start < end);
  const area = areaOfRuns(runs);
  return {
    runs,
    box: boxOfRuns(runs),
    area,
    mass: (piece.mass * area) / piece.area,
    peak: piece.peak,
  };
}

/**
 * Parts items that stand in a row and are joined only by something doubtful, such as a shadow or
 * a mat. Parts above one another stay together: they are usually one item, like a lamp.
 */
export function partRows(pieces: Piece[], mask: Mask): Piece[] {
  const cores = findPieces(mask, CORE_PROBABILITY);
  return pieces
    .flatMap((piece) => {
      const cuts = findCuts(piece, cores);
      if (cuts.length === 0) return [piece];
      return [0, ...cuts].map((from, i) => sliceColumns(piece, from, cuts[i] ?? mask.width));
    })
    .sort((a, b) => b.mass - a.mass);
}
