'worklet';

import { findPieces, type Piece } from '../mask/pieces';
import type { Mask } from '../ports';

const TEXT_PROBABILITY = 0.3;
const MIN_CONFIDENCE = 0.5;
const MIN_SIDE = 3;
const MAX_TILT_DEG = 50;
// The model marks a shrunken core of each word; this is its trained margin.
const UNCLIP_RATIO = 1.5;

/** A tilted rectangle in pixels: `w` runs along the text and `h` across it. */
export interface TextRect {
  centre: { x: number; y: number };
  w: number;
  h: number;
  angleDeg: number;
  confidence: number;
}

/** The direction of the piece's long axis, in radians, from its second moments. */
function tiltOf({ runs, area }: Piece): number {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const { y, start, end } of runs) {
    const length = end - start;
    const x = (start + end - 1) / 2;
    sumX += length * x;
    sumY += length * y;
    sumXX += length * (x * x + (length * length - 1) / 12);
    sumYY += length * y * y;
    sumXY += length * x * y;
  }
  const spreadX = sumXX - (sumX * sumX) / area;
  const spreadY = sumYY - (sumY * sumY) / area;
  const tilt = Math.atan2(2 * (sumXY - (sumX * sumY) / area), spreadX - spreadY) / 2;
  return Math.abs(tilt) > (MAX_TILT_DEG * Math.PI) / 180 ? 0 : tilt;
}

function toTextRect(piece: Piece): TextRect {
  const tilt = tiltOf(piece);
  const cos = Math.cos(tilt);
  const sin = Math.sin(tilt);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const run of piece.runs) {
    const y = run.y + 0.5;
    for (const x of [run.start + 0.5, run.end - 0.5]) {
      left = Math.min(left, x * cos + y * sin);
      right = Math.max(right, x * cos + y * sin);
      top = Math.min(top, y * cos - x * sin);
      bottom = Math.max(bottom, y * cos - x * sin);
    }
  }
  const w = right - left + 1;
  const h = bottom - top + 1;
  const margin = (UNCLIP_RATIO * w * h) / (2 * (w + h));
  const along = (left + right) / 2;
  const across = (top + bottom) / 2;
  return {
    centre: { x: along * cos - across * sin, y: along * sin + across * cos },
    w: w + 2 * margin,
    h: h + 2 * margin,
    angleDeg: (tilt * 180) / Math.PI,
    confidence: piece.mass / piece.area,
  };
}

/** The confident words in the text model's output. */
export function findWords(text: Mask): TextRect[] {
  return findPieces(text, TEXT_PROBABILITY)
    .filter(({ box }) => Math.min(box.w, box.h) >= MIN_SIDE)
    .map(toTextRect)
    .filter((word) => word.confidence >= MIN_CONFIDENCE);
}
