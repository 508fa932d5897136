'worklet';

import type { Size } from '@/domain/geometry';
import type { Pixels } from '@/domain/mask/model';
import { coverageOf } from '@/domain/mask/transparency';
import type { Mask } from '@/domain/ports';
import { AlphaType, BlendMode, ColorType, FilterMode, MipmapMode } from '@/render/skia';
import type { SkImage, Skia } from '@/render/skia';

/** An argument, because a worklet captures its imports before the browser has loaded Skia. */
export type SkiaApi = typeof Skia;

/** A model's square, which the photo is stretched over or fitted into. */
export interface Frame {
  side: number;
  fit: 'stretch' | 'contain';
}

export interface FramedPhoto {
  /** Opaque. */
  pixels: Pixels;
  coverage: Mask | null;
}

// Both white and black items stand out from it.
const BACKDROP = '#808080';

/** Draws the image over a new one of this size, above the backdrop if there is one. */
function redraw(skia: SkiaApi, image: SkImage, size: Size, backdrop?: string): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('No memory for a surface');
  const paint = skia.Paint();
  try {
    const canvas = surface.getCanvas();
    if (backdrop) canvas.clear(skia.Color(backdrop));
    else paint.setBlendMode(BlendMode.Src);
    canvas.drawImageRectOptions(
      image,
      { x: 0, y: 0, width: image.width(), height: image.height() },
      { x: 0, y: 0, width: size.width, height: size.height },
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    );
    return surface.makeImageSnapshot();
  } finally {
    paint.dispose();
    surface.dispose();
  }
}

/** Halves each side until bilinear sampling skips no pixel. Mipmaps cannot treat the sides apart. */
function resize(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  const towards = (from: number, to: number) => Math.max(to, Math.ceil(from / 2));
  let current = image;
  do {
    const previous = current;
    try {
      current = redraw(skia, previous, {
        width: towards(previous.width(), size.width),
        height: towards(previous.height(), size.height),
      });
    } finally {
      if (previous !== image) previous.dispose();
    }
  } while (current.width() !== size.width || current.height() !== size.height);
  return current;
}

function readPixels(image: SkImage): Pixels {
  const size = { width: image.width(), height: image.height() };
  const layout = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const data = image.readPixels(0, 0, { ...size, ...layout });
  if (!data) throw new Error('No memory for pixels');
  return { ...size, data: data as Uint8Array };
}

function sizeInFrame(image: SkImage, { side, fit }: Frame): Size {
  if (fit === 'stretch') return { width: side, height: side };
  const scale = side / Math.max(image.width(), image.height());
  return {
    width: Math.max(1, Math.round(image.width() * scale)),
    height: Math.max(1, Math.round(image.height() * scale)),
  };
}

/** Decodes once, for frames from large to small. Null when the bytes are no image. */
export function framePhoto(skia: SkiaApi, file: Uint8Array, frames: Frame[]): FramedPhoto[] | null {
  // Skia ignores a view's offset.
  const encoded = skia.Data.fromBytes(file.slice());
  const photo = skia.Image.MakeImageFromEncoded(encoded);
  encoded.dispose();
  if (!photo) return null;
  const images = [photo];
  try {
    const opaque = photo.getImageInfo().alphaType === AlphaType.Opaque;
    for (const frame of frames) {
      images.push(resize(skia, images[images.length - 1], sizeInFrame(photo, frame)));
    }
    return images.slice(1).map((image) => {
      const pixels = readPixels(image);
      if (opaque) return { pixels, coverage: null };
      const flat = redraw(skia, image, pixels, BACKDROP);
      images.push(flat);
      return { pixels: readPixels(flat), coverage: coverageOf(pixels) };
    });
  } finally {
    images.forEach((image) => image.dispose());
  }
}

/** A PNG whose alpha is the mask. */
export function encodeMask(skia: SkiaApi, { width, height, data }: Mask): Uint8Array {
  const bytes = skia.Data.fromBytes(data);
  const layout = { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
  const image = skia.Image.MakeImage({ width, height, ...layout }, bytes, width);
  try {
    if (!image) throw new Error('No memory for a mask');
    return image.encodeToBytes();
  } finally {
    image?.dispose();
    bytes.dispose();
  }
}
