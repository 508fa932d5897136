'worklet';

import type { Size } from '@/domain/geometry';
import type { Pixels } from '@/domain/mask/model';
import type { Mask } from '@/domain/ports';
import { AlphaType, BlendMode, ColorType, FilterMode, MipmapMode } from '@/render/skia';
import type { SkImage, Skia } from '@/render/skia';
import { framesOf, type Easel, type Frame, type FramedPhoto } from './frames';

/** An argument, because a worklet captures its imports before the browser has loaded Skia. */
export type SkiaApi = typeof Skia;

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

function readPixels(image: SkImage): Pixels {
  const size = { width: image.width(), height: image.height() };
  const layout = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const data = image.readPixels(0, 0, { ...size, ...layout });
  if (!data) throw new Error('No memory for pixels');
  return { ...size, data: data as Uint8Array };
}

/** Null when the bytes are no image. */
export function frameWithSkia(
  skia: SkiaApi,
  file: Uint8Array,
  frames: Frame[],
): FramedPhoto[] | null {
  // Skia ignores a view's offset.
  const encoded = skia.Data.fromBytes(file.slice());
  const photo = skia.Image.MakeImageFromEncoded(encoded);
  encoded.dispose();
  if (!photo) return null;
  const easel: Easel<SkImage> = {
    sizeOf: (image) => ({ width: image.width(), height: image.height() }),
    redraw: (image, size, backdrop) => redraw(skia, image, size, backdrop),
    read: readPixels,
    discard: (image) => image.dispose(),
  };
  return framesOf(easel, photo, photo.getImageInfo().alphaType === AlphaType.Opaque, frames);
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
