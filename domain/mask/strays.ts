'worklet';

import type { Mask } from '../ports';
import { paintRuns } from './cells';
import { roughSupport } from './objects';
import { areaOfRuns, findPieces, runsAbove, type Piece } from './pieces';

const UNSEEN = 0.12;
const FAINT = 0.5;
/** Of what the rough model sees. A larger part is one that it missed. */
const STRAY_SHARE = 0.3;
// Shares of the mask's side.
const LINE = { length: 0.1, width: 0.035, gapToBorder: 0.01 };

/** Like a skirting board or a table's edge behind the item. A leg or a strap ends in the photo. */
function isLineOutOfPhoto({ box, area }: Piece, { width, height }: Mask): boolean {
  const length = Math.hypot(box.w, box.h);
  const gap = Math.min(box.x, box.y, width - box.x - box.w, height - box.y - box.h);
  return (
    gap <= LINE.gapToBorder * width &&
    length >= LINE.length * width &&
    area <= LINE.width * width * length
  );
}

/** Erases, in place, the lines and faint smears that only the fine model sees. */
export function eraseStrays(mask: Mask, rough: Mask): void {
  const seen = runsAbove(rough, 0.5);
  const largest = (STRAY_SHARE * areaOfRuns(seen) * mask.data.length) / rough.data.length;
  const outside = { ...mask, data: mask.data.slice() };
  paintRuns(outside, seen, rough, 1, 0);
  for (const piece of findPieces(outside, 0.25)) {
    const suspect = piece.mass < FAINT * piece.area || isLineOutOfPhoto(piece, mask);
    if (suspect && piece.area < largest && roughSupport(piece, mask, rough) < UNSEEN) {
      paintRuns(mask, piece.runs, mask, 0, 0);
    }
  }
}
