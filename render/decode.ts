import { Failure } from '@/domain/failure';
import { ColorType, Skia, type SkImage } from '@/render/skia';
import { scoped } from './scope';

/** Reads the header only; Skia decodes the pixels when they are drawn. */
export function openImage(file: Uint8Array): SkImage {
  // Skia ignores a view's offset.
  const bytes = file.byteLength === file.buffer.byteLength ? file : file.slice();
  const image = scoped((own) => Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(bytes))));
  if (!image) throw new Failure('damagedImage');
  return image;
}

/** Decodes the pixels; a caller may do so on another thread. */
export type Unpack = (image: SkImage) => Promise<SkImage | null>;

export const unpackHere: Unpack = async (image) => image.makeNonTextureImage();

/** A photo is too large for Skia's own cache, and would be decoded again for every draw. */
export async function decodePhoto(file: Uint8Array, unpack: Unpack): Promise<SkImage> {
  const packed = openImage(file);
  // Grey ones do fit, and Skia's browser build cannot copy them.
  if (packed.getImageInfo().colorType === ColorType.Gray_8) return packed;
  try {
    const photo = await unpack(packed);
    if (!photo) throw new Failure('outOfMemory');
    return photo;
  } finally {
    packed.dispose();
  }
}
