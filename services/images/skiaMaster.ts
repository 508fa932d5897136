// The functions marked as worklets can run on another runtime, so Skia reaches them as an argument.
import { Failure } from '@/domain/failure';
import type { Size } from '@/domain/geometry';
import type { Offload } from '@/render/offload';
import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@/render/skia';
import { hasTransparency } from './transparency';
import { JPEG_QUALITY, type Master } from './types';

type SkiaApi = typeof Skia;

const STRIP_ROWS = 128;

function decode(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  'worklet';
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/**
 * Native surfaces have no colour space, so drawing a Display P3 photo on one dulls it. Skia does
 * apply the photo's profile when asked for pixels in a format that has a colour space. JavaScript
 * cannot write such a format down, but can borrow one: a decoded PNG without a profile is sRGB.
 */
function srgbFormat(skia: SkiaApi, width: number, height: number) {
  'worklet';
  const surface = skia.Surface.Make(width, height);
  if (!surface) return null;
  surface.getCanvas().clear(skia.Color('transparent'));
  const blank = surface.makeImageSnapshot();
  const tagged = decode(skia, blank.encodeToBytes(ImageFormat.PNG));
  const format = tagged?.getImageInfo();
  for (const held of [tagged, blank, surface]) held?.dispose();
  return format;
}

/** Works in strips, so that no third copy of a large photo is needed. */
function toSrgb(skia: SkiaApi, encoded: SkImage) {
  'worklet';
  const { width, height, alphaType, colorType } = encoded.getImageInfo();
  const format = srgbFormat(skia, width, STRIP_ROWS);
  const surface = skia.Surface.Make(width, height);
  // Skia would decode a large photo again for each strip. Grey ones are small enough for its cache,
  // and its browser build cannot copy them.
  const decoded = colorType === ColorType.Gray_8 ? encoded : encoded.makeNonTextureImage();
  try {
    if (!format || !surface || !decoded) return null;
    surface.getCanvas().clear(skia.Color('transparent'));
    let transparent = false;
    for (let top = 0; top < height; top += STRIP_ROWS) {
      const pixels = decoded.readPixels(0, top, format) as Uint8Array;
      const rows = Math.min(STRIP_ROWS, height - top);
      if (alphaType !== AlphaType.Opaque && !transparent) {
        transparent = hasTransparency(pixels.subarray(0, rows * width * 4));
      }
      const data = skia.Data.fromBytes(pixels);
      const plain = {
        width,
        height: rows,
        colorType: format.colorType,
        alphaType: format.alphaType,
      };
      const strip = skia.Image.MakeImage(plain, data, width * 4);
      data.dispose();
      if (!strip) return null;
      surface.getCanvas().drawImage(strip, 0, top);
      strip.dispose();
    }
    return { image: surface.makeImageSnapshot(), transparent };
  } finally {
    if (decoded !== encoded) decoded?.dispose();
    surface?.dispose();
  }
}

function encode(skia: SkiaApi, image: SkImage, size: Size, png: boolean): Uint8Array | null {
  'worklet';
  const format = png ? ImageFormat.PNG : ImageFormat.JPEG;
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  if (size.width === whole.width && size.height === whole.height) {
    return image.encodeToBytes(format, JPEG_QUALITY);
  }
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) return null;
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('transparent'));
  const target = { x: 0, y: 0, ...size };
  canvas.drawImageRectOptions(image, whole, target, FilterMode.Linear, MipmapMode.Linear);
  const reduced = surface.makeImageSnapshot();
  const bytes = reduced.encodeToBytes(format, JPEG_QUALITY);
  reduced.dispose();
  surface.dispose();
  return bytes;
}

/** `Codec.decode` for a file that Skia can read. */
export async function skiaMaster(
  bytes: Uint8Array,
  lossless: boolean,
  run: Offload,
): Promise<Master | null> {
  // This reads only the header; the pixels are decoded where they are first needed.
  const encoded = decode(Skia, bytes);
  if (!encoded) return null;
  const srgb = await run(toSrgb, Skia, encoded).finally(() => encoded.dispose());
  if (!srgb) throw new Failure('outOfMemory');
  const { image, transparent } = srgb;
  const png = lossless || transparent;
  return {
    width: image.width(),
    height: image.height(),
    extension: png ? 'png' : 'jpg',
    async encode(size) {
      const copy = await run(encode, Skia, image, size, png);
      if (!copy) throw new Failure('outOfMemory');
      return copy;
    },
    close: () => image.dispose(),
  };
}
