'worklet';

import type { Mask } from '../ports';
import type { Pixels } from './model';
import { VISIBLE } from './objects';
import { boxOfRuns, findPieces } from './pieces';

// The painter multiplies the photo's own alpha in, so the mask must not fade it a second time.
const COVERAGE_GAIN = 16;
// A photo with rounded corners or a clear margin still fills this much of its box.
const RECTANGLE_FILL = 0.95;

/** Where a photo has anything to show; null when that is everywhere. */
export function coverageOf({ data, width, height }: Pixels): Mask | null {
  const coverage = new Uint8Array(width * height).fill(255);
  let hasGaps = false;
  for (let i = 3, end = data.length; i < end; i += 4) {
    if (data[i] >= COVERAGE_GAIN) continue;
    coverage[i >> 2] = data[i] * COVERAGE_GAIN;
    hasGaps = true;
  }
  return hasGaps ? { width, height, data: coverage } : null;
}

/** Whether the photo's own outline is an item's rather than a picture's. An empty one counts. */
export function isCutOut(coverage: Mask): boolean {
  const pieces = findPieces(coverage, VISIBLE);
  if (pieces.length === 0) return true;
  const { w, h } = boxOfRuns(pieces.flatMap((piece) => piece.runs));
  return pieces.reduce((total, piece) => total + piece.area, 0) < RECTANGLE_FILL * w * h;
}

/** Both masks have one size. */
export function clipToCoverage(mask: Mask, coverage: Mask): Mask {
  const data = mask.data.slice();
  const limits = coverage.data;
  for (let i = 0, end = data.length; i < end; i++) if (limits[i] < data[i]) data[i] = limits[i];
  return { ...mask, data };
}
