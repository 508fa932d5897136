// The browser decodes off the main thread; a worker reduces and encodes.
import { releaseProxy, transfer, wrap } from 'comlink';
import { Failure } from '@/domain/failure';
import { limitSize } from '@/domain/geometry';
import { inThisThread } from '@/render/offload';
import { blobContent } from './blobContent';
import type { Adopt } from './encoder.worker';
import { isDisplayP3 } from './heifColour';
import { jpegLayout } from './jpegLayout';
import { skiaMaster } from './skiaMaster';
import { isHeif, type Codec, type ImageType } from './types';

const HEIF_HEADER_BYTES = 2 ** 16;

/** Started with the page, so that the first import does not wait for it. */
const adopt = wrap<Adopt>(new Worker(new URL('./encoder.worker', window.location.href)));

function outOfMemory(error: unknown): never {
  throw new Failure('outOfMemory', error);
}

async function toBitmap(blob: Blob, type: ImageType) {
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

  async decode(content, { type, longSide, lossless }) {
    const reader = blobContent.open(content);
    // Browsers ignore a CMYK profile, which puts colours up to 45 levels off. Skia applies it.
    if (type === 'jpg' && (await jpegLayout(reader)).cmyk) {
      return skiaMaster(await reader.read(0, reader.size), lossless, inThisThread);
    }
    const { bitmap, untaggedP3 } = await toBitmap(content as Blob, type);
    if (!bitmap) return null;
    const size = limitSize(bitmap, longSide);
    const job = { size, lossless, opaque: type === 'jpg', untaggedP3 };
    const held = await adopt(transfer(bitmap, [bitmap]), job).catch(outOfMemory);
    return {
      ...size,
      extension: await held.extension,
      encode: (wanted) => held.encode(wanted).catch(outOfMemory),
      close: () => void held.close().finally(() => held[releaseProxy]()),
    };
  },
};
