import { Failure } from '@/domain/failure';
import { boxOfSize, type Box, type Size } from '@/domain/geometry';
import type { Pixels } from '@/domain/mask/model';
import type { Colour } from '@/domain/project';
import {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@/render/skia';
import type { SkCanvas, SkColorFilter, SkImage, SkPaint, SkRect, SkShader } from '@/render/skia';
import { scoped, type Own } from './scope';

export function rectOf({ x, y, w, h }: Box): SkRect {
  return { x, y, width: w, height: h };
}

export function sizeOf(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function colourPaint(own: Own, colour: Colour): SkPaint {
  const paint = own(Skia.Paint());
  paint.setColor(Skia.Color(colour));
  return paint;
}

export function shaderPaint(own: Own, shader: SkShader): SkPaint {
  const paint = own(Skia.Paint());
  paint.setShader(shader);
  return paint;
}

/** The image stretched over the box. Its border repeats beyond, so no edge fades to black. */
export function stretched(own: Own, image: SkImage, box: Box, mipmaps = MipmapMode.None): SkShader {
  const [across, down] = [box.w / image.width(), box.h / image.height()];
  const matrix = own(Skia.Matrix([across, 0, box.x, 0, down, box.y, 0, 0, 1]));
  const { Clamp } = TileMode;
  return own(image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, mipmaps, matrix));
}

/** Alpha runs from clear at `from` to opaque at `to`; colours stay. */
export function alphaRamp(own: Own, from: number, to: number): SkColorFilter {
  const gain = 1 / (to - from);
  const colours = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0];
  return own(Skia.ColorFilter.MakeMatrix([...colours, 0, 0, 0, gain, -from * gain]));
}

/** A new image, drawn on the CPU so that it serves the screen and the export alike. */
export function drawnImage(size: Size, draw: (canvas: SkCanvas, own: Own) => void): SkImage {
  return scoped((own) => {
    const surface = Skia.Surface.Make(size.width, size.height);
    if (!surface) throw new Failure('outOfMemory');
    draw(own(surface).getCanvas(), own);
    return surface.makeImageSnapshot();
  });
}

/** Clear outside the box, which is in pixels. */
export function blurred(image: SkImage, sigma: number, box = boxOfSize(sizeOf(image))): SkImage {
  return drawnImage(sizeOf(image), (canvas, own) => {
    canvas.clipRect(rectOf(box), ClipOp.Intersect, false);
    const paint = own(Skia.Paint());
    paint.setImageFilter(own(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp)));
    canvas.drawImage(image, 0, 0, paint);
  });
}

/** Each pixel is the mean of a square of them. Skia builds mipmaps faster than it draws. */
export function reduced(image: SkImage, by: 2 | 4): SkImage {
  const size = { width: Math.ceil(image.width() / by), height: Math.ceil(image.height() / by) };
  return drawnImage(size, (canvas, own) => {
    const shader = stretched(own, image, boxOfSize(size), MipmapMode.Nearest);
    canvas.drawPaint(shaderPaint(own, shader));
  });
}

export function pixelsOf(image: SkImage): Pixels {
  const size = sizeOf(image);
  const layout = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const data = image.readPixels(0, 0, { ...size, ...layout });
  if (!data) throw new Failure('outOfMemory');
  return { ...size, data: data as Uint8Array };
}

/** Leaves the canvas's transform and clip as it found them. */
export function isolated(canvas: SkCanvas, draw: (own: Own) => void): void {
  const depth = canvas.save();
  try {
    scoped(draw);
  } finally {
    canvas.restoreToCount(depth);
  }
}

/** Until the canvas is restored, what is drawn fades as one. */
export function beginFade(canvas: SkCanvas, own: Own, opacity: number, box: Box): void {
  const paint = own(Skia.Paint());
  paint.setAlphaf(opacity);
  paint.setAntiAlias(false);
  // Given a plain object, the phones' `saveLayer` reads the bounds after it has freed them.
  canvas.saveLayer(paint, Skia.XYWHRect(box.x, box.y, box.w, box.h));
}
