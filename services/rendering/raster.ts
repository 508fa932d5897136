'worklet';

import type { Size } from '@/domain/geometry';
import { ClipOp } from '@/render/skia';
import type { ImageFormat, SkPicture, SkSurface } from '@/render/skia';

/** A layer is only as large as the clip, so drawing in bands bounds the memory that layers take. */
export function drawBand(surface: SkSurface, picture: SkPicture, top: number, band: Size): void {
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.clipRect({ x: 0, y: top, ...band }, ClipOp.Intersect, false);
  canvas.drawPicture(picture);
  canvas.restore();
}

/** Null when memory runs out. */
export function encode(surface: SkSurface, format: ImageFormat, quality: number) {
  const image = surface.makeImageSnapshot();
  try {
    return image.encodeToBytes(format, quality) as Uint8Array | null;
  } finally {
    image.dispose();
  }
}
