import { expose, proxy, transfer } from 'comlink';
import type { Size } from '@/domain/geometry';
import { discard, pixelsIn, redraw, type Drawable } from '@/render/browserCanvas';
import { hasTransparency } from './transparency';
import { JPEG_QUALITY, type Master } from './types';

interface Job {
  /** Of the largest copy. */
  size: Size;
  lossless: boolean;
  /** The file's format has no alpha, so the pixels need no look. */
  opaque: boolean;
  /** The pixels are Display P3 although the bitmap says sRGB. */
  untaggedP3: boolean;
}

function reduce(image: Drawable, size: Size) {
  // Bilinear sampling halves exactly, at a fraction of the cost.
  const halves = size.width * 2 === image.width && size.height * 2 === image.height;
  return redraw(image, size, { quality: halves ? 'low' : 'high' });
}

/** Looks at every pixel, and gives the bitmap up. */
function examine(bitmap: ImageBitmap, { size, untaggedP3 }: Job) {
  try {
    const context = reduce(bitmap, size);
    const { data, width, height } = pixelsIn(context.canvas);
    if (untaggedP3) {
      const values = new Uint8ClampedArray(data.buffer as ArrayBuffer);
      context.putImageData(
        new ImageData(values, width, height, { colorSpace: 'display-p3' }),
        0,
        0,
      );
    }
    return { image: context.canvas, transparent: hasTransparency(data) };
  } finally {
    bitmap.close();
  }
}

function adopt(bitmap: ImageBitmap, job: Job) {
  const { image, transparent } = job.opaque
    ? { image: bitmap, transparent: false }
    : examine(bitmap, job);
  const png = job.lossless || transparent;
  return proxy<Omit<Master, keyof Size>>({
    extension: png ? 'png' : 'jpg',
    async encode(size) {
      const { canvas } = reduce(image, size);
      const type = png ? 'image/png' : 'image/jpeg';
      try {
        const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY / 100 });
        const bytes = new Uint8Array(await blob.arrayBuffer());
        return transfer(bytes, [bytes.buffer]);
      } finally {
        discard(canvas);
      }
    },
    close: () => discard(image),
  });
}

export type Adopt = typeof adopt;
expose(adopt);
