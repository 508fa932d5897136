import { Failure } from '@/domain/failure';
import { AlphaType, ColorType, Skia } from '@/render/skia';
import { discard, isJpeg, openBitmap, pixelsIn } from './browserCanvas';
import { decodeWithSkia, type Decoded } from './decode';
import type { Offload } from './offload';
import { scoped } from './scope';

const LAYOUT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };

function takePixels(bitmap: ImageBitmap) {
  try {
    return pixelsIn(bitmap);
  } finally {
    discard(bitmap);
  }
}

export async function decodeImage(file: Uint8Array, offload: Offload): Promise<Decoded> {
  // A canvas hands out no premultiplied pixels, which only an opaque photo can do without.
  const bitmap = isJpeg(file) && (await openBitmap(file));
  if (!bitmap) return decodeWithSkia(file, offload);
  const { width, height, data } = takePixels(bitmap);
  const image = scoped((own) =>
    Skia.Image.MakeImage({ width, height, ...LAYOUT }, own(Skia.Data.fromBytes(data)), width * 4),
  );
  if (!image) throw new Failure('outOfMemory');
  return { image, opaque: true, dispose: () => image.dispose() };
}
