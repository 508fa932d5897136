import type { Placement } from '@/domain/framing';
import { boxOfSize, growBox, type Box, type Size } from '@/domain/geometry';
import type { Scene } from '@/domain/scene';
import { BlendMode, FillType, MipmapMode, Skia, type SkCanvas, type SkImage } from '@/render/skia';
import type { Artwork } from './artwork';
import { beginFade, isolated, rectOf, shaderPaint, stretched } from './drawing';
import { cellPaint, fillCells, maskRim, MATTE_RAMP, UNIT_BOX } from './matte';
import { paintStrokes } from './paintStrokes';
import type { Own } from './scope';

const GHOST_OPACITY = 0.3;
/** The photo is drawn this share past its border, and then trimmed smoothly. */
const BLEED = 0.01;

/** Blending two mipmap levels would be softer, and several times slower on a CPU. */
function photoShader(own: Own, photo: SkImage, box: Box) {
  return stretched(own, photo, box, MipmapMode.Nearest);
}

/** Draws on a layer that is in the source's pixels and ends at the photo's border. */
function onPhoto(
  canvas: SkCanvas,
  placement: Placement,
  opacity: number,
  draw: (own: Own) => void,
): void {
  const { offset, scale, rotationDeg, source } = placement;
  const whole = boxOfSize(source);
  isolated(canvas, (own) => {
    canvas.translate(offset.x, offset.y);
    canvas.scale(scale, scale);
    canvas.rotate(rotationDeg, 0, 0);
    beginFade(canvas, own, opacity, whole);
    draw(own);
    // A smooth clip would do the same, but makes the layer ten times slower to lay down.
    const around = growBox(whole, Math.max(whole.w, whole.h));
    const beyond = own(Skia.PathBuilder.Make()).addRect(rectOf(around)).addRect(rectOf(whole));
    const eraser = own(Skia.Paint());
    eraser.setBlendMode(BlendMode.Clear);
    canvas.drawPath(own(beyond.setFillType(FillType.EvenOdd).detach()), eraser);
  });
}

function paintCutout(canvas: SkCanvas, { photo, matte, edgeColours }: Artwork, source: Size): void {
  isolated(canvas, (own) => {
    canvas.scale(source.width, source.height);
    const paint = cellPaint(own, photoShader(own, photo, UNIT_BOX));
    if (!matte) return canvas.drawRect(rectOf(growBox(UNIT_BOX, BLEED)), paint);
    fillCells(canvas, matte, paint);
    if (edgeColours) {
      const colours = stretched(own, edgeColours, UNIT_BOX);
      canvas.drawPath(matte.rim, cellPaint(own, colours, BlendMode.SrcATop));
    }
    maskRim(canvas, matte, MATTE_RAMP);
  });
}

/** Replaces the colour of what the layer holds and keeps its shape, so it has to come last. */
function paintBlurs(canvas: SkCanvas, own: Own, { blurPatches }: Artwork): void {
  for (const { box, image } of blurPatches) {
    const paint = shaderPaint(own, stretched(own, image, box));
    paint.setBlendMode(BlendMode.SrcATop);
    canvas.drawRect(rectOf(box), paint);
  }
}

export function paintGhost(canvas: SkCanvas, { placement }: Scene, artwork: Artwork): void {
  onPhoto(canvas, placement, GHOST_OPACITY, (own) => {
    paintCutout(canvas, { ...artwork, matte: null }, placement.source);
    paintBlurs(canvas, own, artwork);
  });
}

export function paintSubject(canvas: SkCanvas, scene: Scene, artwork: Artwork): void {
  const { placement, strokes } = scene;
  onPhoto(canvas, placement, 1, (own) => {
    paintCutout(canvas, artwork, placement.source);
    const ink = shaderPaint(own, photoShader(own, artwork.photo, boxOfSize(placement.source)));
    paintStrokes(canvas, strokes, placement.source, ink);
    paintBlurs(canvas, own, artwork);
  });
}
