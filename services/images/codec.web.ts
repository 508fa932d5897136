// The browser decodes off the main thread; one worker for each copy reduces and encodes.
import { transfer, wrap, type Remote } from 'comlink';
import { Failure } from '@/domain/failure';
import { limitSize } from '@/domain/geometry';
import { blobContent } from './blobContent';
import type { Encode } from './encoder.worker';
import { isDisplayP3 } from './heifColour';
import type { Codec, ImageType } from './types';

const HEIF_HEADER_BYTES = 2 ** 16;

const startEncoder = () =>
  wrap<Encode>(new Worker(new URL('./encoder.worker', window.location.href)));

/** Started with the page, so that the first import does not wait for them. */
const encoders: Remote<Encode>[] = [startEncoder(), startEncoder()];

async function decode(blob: Blob, type: ImageType) {
  const bitmap = await createImageBitmap(blob).catch(() => null);
  if (bitmap || (type !== 'heic' && type !== 'heif')) return { bitmap, untaggedP3: false };
  // Only Safari decodes HEIC. This decoder is 3 MB and under the LGPL, so it is a file of its own.
  const { heicTo } = await import('heic-to/csp');
  const head = await blobContent.open(blob).read(0, HEIF_HEADER_BYTES);
  return {
    bitmap: await heicTo({ blob, type: 'bitmap' }).catch(() => null),
    untaggedP3: isDisplayP3(head),
  };
}

export const codec: Codec = {
  ...blobContent,

  async convert(content, { type, longSides, lossless }) {
    const { bitmap, untaggedP3 } = await decode(content as Blob, type);
    if (!bitmap) return null;
    try {
      return await Promise.all(
        longSides.map(async (longSide, index) => {
          const size = limitSize(bitmap, longSide);
          // A second handle on the same pixels, which the worker can own.
          const handle = await createImageBitmap(bitmap);
          const job = { size, lossless, opaque: type === 'jpg', untaggedP3 };
          return encoders[index % encoders.length](transfer(handle, [handle]), job);
        }),
      );
    } catch (error) {
      throw new Failure('outOfMemory', error);
    } finally {
      bitmap.close();
    }
  },
};
