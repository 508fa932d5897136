'worklet';

import type { Box } from '@/domain/geometry';
import { toCells } from '@/domain/mask/cells';
import { mend } from '@/domain/mask/mend';
import type { Pixels, SubjectRule } from '@/domain/mask/model';
import { crediblePieces, groupObjects, VISIBLE } from '@/domain/mask/objects';
import { findPieces, isolate, type Piece } from '@/domain/mask/pieces';
import { partRows } from '@/domain/mask/rows';
import { hasSubject, isCloseUp } from '@/domain/mask/subject';
import { clipToCoverage, isCutOut } from '@/domain/mask/transparency';
import type { Mask } from '@/domain/ports';
import { encodeMask, type SkiaApi } from './skiaPixels';

export interface Cutout {
  bbox: Box;
  png: Uint8Array;
}

export interface Predictions {
  rough: Mask;
  fine: Mask | null;
  /** As the last model that ran saw it. */
  photo: Pixels;
  /** The rule of the last model that ran. */
  subject: SubjectRule;
  /** At the size of that model's mask. */
  coverage: Mask | null;
}

function encodeObjects(skia: SkiaApi, mask: Mask, pieces: Piece[]): Cutout[] {
  return groupObjects(pieces, mask).map(({ bbox, runs }) => ({
    bbox,
    png: encodeMask(skia, isolate(mask, runs)),
  }));
}

/** The objects of a photo that is a cut-out already; null when it needs the models. */
export function cutoutsOfCoverage(skia: SkiaApi, coverage: Mask): Cutout[] | null {
  return isCutOut(coverage) ? encodeObjects(skia, coverage, findPieces(coverage, VISIBLE)) : null;
}

export function cutoutsOfPredictions(skia: SkiaApi, predictions: Predictions): Cutout[] {
  const { rough, fine, photo, subject, coverage } = predictions;
  const found = hasSubject(fine ?? rough, subject);
  if (!found && !(fine && isCloseUp(fine, rough))) return [];
  const mended = fine && found ? mend(fine, rough, photo) : rough;
  const limits = coverage && (found ? coverage : toCells(coverage, rough));
  const mask = limits ? clipToCoverage(mended, limits) : mended;
  return encodeObjects(skia, mask, partRows(crediblePieces(mask, rough), mask));
}
