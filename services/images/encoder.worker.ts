import { expose, transfer } from 'comlink';
import type { Size } from '@/domain/geometry';
import { hasTransparency } from './transparency';
import { JPEG_QUALITY, type EncodedImage } from './types';

export interface EncodeJob {
  size: Size;
  lossless: boolean;
  /** The file's format has no alpha, so the pixels need no look. */
  opaque: boolean;
  /** The pixels are Display P3 although the bitmap says sRGB. */
  untaggedP3: boolean;
}

async function encode(bitmap: ImageBitmap, job: EncodeJob): Promise<EncodedImage> {
  const { width, height } = job.size;
  const canvas = new OffscreenCanvas(width, height);
  // In memory and not on the GPU, whose largest texture may be smaller than the photo.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  try {
    if (!context) throw new Error('No canvas of this size.');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const pixels = () => context.getImageData(0, 0, width, height).data;
    if (job.untaggedP3) {
      context.putImageData(
        new ImageData(pixels(), width, height, { colorSpace: 'display-p3' }),
        0,
        0,
      );
    }
    const png = job.lossless || (!job.opaque && hasTransparency(pixels()));
    const type = png ? 'image/png' : 'image/jpeg';
    const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY / 100 });
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return transfer({ width, height, extension: png ? 'png' : 'jpg', bytes }, [bytes.buffer]);
  } finally {
    // An idle worker may not collect garbage for a long time.
    bitmap.close();
    canvas.width = 0;
  }
}

export type Encode = typeof encode;
expose(encode);
