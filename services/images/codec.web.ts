// The browser decodes off the main thread; one worker for each copy reduces and encodes.
import { transfer, wrap, type Remote } from 'comlink';
import { Failure } from '@/domain/failure';
import { limitSize } from '@/domain/geometry';
import { blobContent } from './blobContent';
import type { Encode } from './encoder.worker';
import { isDisplayP3 } from './heifColour';
import { jpegLayout } from './jpegLayout';
import { inThisThread } from '@/render/offload';
import { skiaCopies } from './skiaCopies';
import { isHeif, type Codec, type ImageType } from './types';

const HEIF_HEADER_BYTES = 2 ** 16;

const startEncoder = () =>
  wrap<Encode>(new Worker(new URL('./encoder.worker', window.location.href)));

/** Started with the page, so that the first import does not wait for them. */
const encoders: Remote<Encode>[] = [startEncoder(), startEncoder()];

async function decode(blob: Blob, type: ImageType) {
  const bitmap = await createImageBitmap(blob).catch(() => null);
  if (bitmap || !isHeif(type)) return { bitmap, untaggedP3: false };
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
    const reader = blobContent.open(content);
    // Browsers ignore a CMYK profile, which puts colours up to 45 levels off. Skia applies it.
    if (type === 'jpg' && (await jpegLayout(reader)).cmyk) {
      return skiaCopies(await reader.read(0, reader.size), { longSides, lossless }, inThisThread);
    }
    const { bitmap, untaggedP3 } = await decode(content as Blob, type);
    if (!bitmap) return null;
    try {
      const copies = [];
      for (const [index, longSide] of longSides.entries()) {
        const job = {
          size: limitSize(bitmap, longSide),
          lossless,
          opaque: type === 'jpg',
          untaggedP3,
        };
        // Handing over the only bitmap is free, so the last worker gets that one.
        const own = index === longSides.length - 1 ? bitmap : await createImageBitmap(bitmap);
        copies.push(encoders[index % encoders.length](transfer(own, [own]), job));
      }
      return await Promise.all(copies);
    } catch (error) {
      bitmap.close();
      throw new Failure('outOfMemory', error);
    }
  },
};
