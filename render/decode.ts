import { Failure } from '@/domain/failure';
import { AlphaType, Skia, type SkImage } from '@/render/skia';
import type { Offload } from './offload';
import { scoped, type Disposable } from './scope';

/** Reads the header only; Skia decodes the pixels when they are drawn. */
export function openImage(file: Uint8Array): SkImage {
  // Skia ignores a view's offset.
  const bytes = file.byteLength === file.buffer.byteLength ? file : file.slice();
  const image = scoped((own) => Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(bytes))));
  if (!image) throw new Failure('damagedImage');
  return image;
}

export interface Decoded extends Disposable {
  image: SkImage;
  opaque: boolean;
}

/** Null when memory runs out. Skia is an argument, because a worklet captures its imports early. */
function unpack(skia: typeof Skia, packed: SkImage): SkImage | null {
  'worklet';
  const surface = skia.Surface.Make(packed.width(), packed.height());
  if (!surface) return null;
  surface.getCanvas().drawImage(packed, 0, 0);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** A photo is too large for Skia's own cache, and would be decoded again for every draw. */
export async function decodeWithSkia(file: Uint8Array, offload: Offload): Promise<Decoded> {
  const packed = openImage(file);
  try {
    const opaque = packed.getImageInfo().alphaType === AlphaType.Opaque;
    const image = await offload(unpack, Skia, packed);
    if (!image) throw new Failure('outOfMemory');
    return { image, opaque, dispose: () => image.dispose() };
  } finally {
    packed.dispose();
  }
}
