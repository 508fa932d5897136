import { boxOfSize, clamp, scaleBox, type Box, type Size } from '@/domain/geometry';
import type { BlurRegion } from '@/domain/project';
import { MipmapMode, Skia, type SkImage } from '@/render/skia';
import { blurred, drawnImage, shaderPaint, stretched } from './drawing';
import { scoped } from './scope';

/** The box is in the source's pixels. */
export interface BlurPatch {
  box: Box;
  image: SkImage;
}

/** A patch has this many pixels to a sigma, so the detail is gone before the blur even runs. */
const PATCH_SIGMA = 4;
const MAX_PATCH_SIDE = 512;
/** Makes a patch opaque where the photo is not. */
const BACKDROP = '#808080';

export function blurPatchImage(photo: SkImage, source: Size, region: BlurRegion): SkImage {
  const box = scaleBox(region.bbox, source);
  const sigma = Math.max(1, Math.min(box.w, box.h) * (0.15 + 0.01 * region.strength));
  const side = (length: number) =>
    clamp(Math.round((length / sigma) * PATCH_SIGMA), 1, MAX_PATCH_SIDE);
  const size = { width: side(box.w), height: side(box.h) };
  return scoped((own) => {
    const reduced = drawnImage(size, (canvas) => {
      canvas.drawColor(Skia.Color(BACKDROP));
      canvas.scale(size.width / box.w, size.height / box.h);
      canvas.translate(-box.x, -box.y);
      const shader = stretched(own, photo, boxOfSize(source), MipmapMode.Linear);
      canvas.drawPaint(shaderPaint(own, shader));
    });
    return blurred(own(reduced), PATCH_SIGMA);
  });
}
