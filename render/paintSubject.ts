import type { Placement } from '@/domain/framing';
import { boxOfSize, type Box } from '@/domain/geometry';
import type { Scene } from '@/domain/scene';
import { BlendMode, ClipOp, MipmapMode, Skia, type SkCanvas, type SkShader } from '@/render/skia';
import type { Artwork } from './artwork';
import { alphaRamp, beginFade, isolated, rectOf, shaderPaint, stretched } from './drawing';
import { MATTE_RAMP } from './matte';
import { paintStrokes } from './paintStrokes';
import type { Own } from './scope';

const GHOST_OPACITY = 0.3;

/** From here on the canvas is in the source's pixels. */
function enterSource(canvas: SkCanvas, { offset, scale, rotationDeg }: Placement): void {
  canvas.translate(offset.x, offset.y);
  canvas.scale(scale, scale);
  canvas.rotate(rotationDeg, 0, 0);
}

function paintCutout(canvas: SkCanvas, own: Own, artwork: Artwork, photo: SkShader, whole: Box) {
  const { matte, edgeColours } = artwork;
  if (!matte) return canvas.drawRect(rectOf(whole), shaderPaint(own, photo));
  const colours = edgeColours
    ? own(Skia.Shader.MakeBlend(BlendMode.SrcATop, photo, stretched(own, edgeColours, whole)))
    : photo;
  const cut = own(Skia.Shader.MakeBlend(BlendMode.DstIn, colours, stretched(own, matte, whole)));
  const paint = shaderPaint(own, cut);
  paint.setColorFilter(alphaRamp(own, ...MATTE_RAMP));
  canvas.drawRect(rectOf(whole), paint);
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
  isolated(canvas, (own) => {
    const whole = boxOfSize(placement.source);
    enterSource(canvas, placement);
    beginFade(canvas, own, GHOST_OPACITY, whole);
    const photo = stretched(own, artwork.photo, whole, MipmapMode.Linear);
    canvas.drawRect(rectOf(whole), shaderPaint(own, photo));
    paintBlurs(canvas, own, artwork);
  });
}

export function paintSubject(canvas: SkCanvas, scene: Scene, artwork: Artwork): void {
  const { placement, strokes } = scene;
  isolated(canvas, (own) => {
    const whole = boxOfSize(placement.source);
    enterSource(canvas, placement);
    // Strokes and blurs change the subject alone, so they need it on a layer.
    if (strokes.length + artwork.blurPatches.length > 0) canvas.saveLayer(undefined, rectOf(whole));
    const photo = stretched(own, artwork.photo, whole, MipmapMode.Linear);
    paintCutout(canvas, own, artwork, photo, whole);
    isolated(canvas, () => {
      canvas.clipRect(rectOf(whole), ClipOp.Intersect, false);
      paintStrokes(canvas, strokes, placement.source, shaderPaint(own, photo));
    });
    paintBlurs(canvas, own, artwork);
  });
}
