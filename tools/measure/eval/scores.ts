import { boxContains, type Box } from '@/domain/geometry';

export const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** IoU of both masks cut at a half, and mean absolute error in 0–1. */
export function compareMasks(found: Uint8Array, truth: Uint8Array): { iou: number; mae: number } {
  let [both, either, error] = [0, 0, 0];
  for (let at = 0; at < truth.length; at++) {
    if (found[at] > 127 && truth[at] > 127) both++;
    if (found[at] > 127 || truth[at] > 127) either++;
    error += Math.abs(found[at] - truth[at]);
  }
  return { iou: either ? both / either : 1, mae: error / 255 / truth.length };
}

/** The share of the target's pixels whose centres lie in any of the boxes. All are in pixels. */
export function coveredShare(target: Box, boxes: Box[]): number {
  let [covered, all] = [0, 0];
  for (let y = target.y + 0.5; y < target.y + target.h; y++) {
    for (let x = target.x + 0.5; x < target.x + target.w; x++, all++) {
      if (boxes.some((box) => boxContains(box, { x, y }))) covered++;
    }
  }
  return covered / all;
}
