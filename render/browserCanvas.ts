// For `.web.ts` twins. The browser decodes and scales several times faster than Skia's WebAssembly.
import { Failure } from '@/domain/failure';
import type { Size } from '@/domain/geometry';
import type { Pixels } from '@/domain/mask/model';

export type Drawable = ImageBitmap | OffscreenCanvas;

interface Options {
  /** 'low' is bilinear. */
  quality?: ImageSmoothingQuality;
  backdrop?: string;
}

/** A photo that its metadata turns is read down its columns. In strips, those stay in the cache. */
const STRIP_WIDTH = 256;

/** Draws the image over a new sRGB canvas of this size. */
export function redraw(
  image: Drawable,
  { width, height }: Size,
  { quality = 'low', backdrop }: Options = {},
): OffscreenCanvasRenderingContext2D {
  // In memory and not on the GPU, whose largest texture may be smaller than the photo.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Failure('outOfMemory');
  if (backdrop) {
    context.fillStyle = backdrop;
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = quality;
  for (let left = 0; left < width; left += STRIP_WIDTH) {
    context.save();
    context.beginPath();
    context.rect(left, 0, STRIP_WIDTH, height);
    context.clip();
    context.drawImage(image, 0, 0, width, height);
    context.restore();
  }
  return context;
}

/** Not premultiplied. */
export function pixelsIn(image: Drawable): Pixels {
  const { width, height } = image;
  const context = image instanceof ImageBitmap ? redraw(image, image) : image.getContext('2d');
  if (!context) throw new Failure('outOfMemory');
  const { data } = context.getImageData(0, 0, width, height);
  if (context.canvas !== image) discard(context.canvas);
  return { width, height, data: new Uint8Array(data.buffer) };
}

export const isJpeg = (file: Uint8Array) => file[0] === 0xff && file[1] === 0xd8;

/** Null when the bytes are no image. */
export function openBitmap(file: Uint8Array): Promise<ImageBitmap | null> {
  return createImageBitmap(new Blob([file as BlobPart])).catch(() => null);
}

/** An idle worker may not collect garbage for a long time. */
export function discard(image: Drawable): void {
  if (image instanceof ImageBitmap) image.close();
  else image.width = 0;
}
