import { boundsOf, cornersOf, growBox, scaleBox, type Box } from '@/domain/geometry';
import { cellsOf } from '@/domain/outlineCells';
import { BlendMode, Skia } from '@/render/skia';
import type { SkCanvas, SkImage, SkPaint, SkPath, SkShader } from '@/render/skia';
import {
  alphaRamp,
  blurred,
  drawnImage,
  pixelsOf,
  rectOf,
  reduced,
  shaderPaint,
  sizeOf,
  stretched,
} from './drawing';
import { scoped, type Disposable, type Own } from './scope';

/** The side of the mask in whose pixels edges are measured. */
export const MASK_SIDE = 1024;

/** The whole photo, in the 0–1 coordinates of a matte's paths. */
export const UNIT_BOX: Box = { x: 0, y: 0, w: 1, h: 1 };

/** The alphas that become clear and opaque. */
type Ramp = readonly [from: number, to: number];

/** Applied after enlarging, this keeps edges crisp, clears haze and makes solid things opaque. */
export const MATTE_RAMP = [0.25, 0.75] as const;

// A blurred edge is 90% opaque at 1.28 sigmas inside. Skia's erode filter is forty times slower.
const ERODE_RAMP = [0.85, 0.95] as const;
const ERODE_SIGMAS = 1.28;
const FEATHER_SHARE = 0.6;
/** An edge this deep is soft enough to be worked at half the size. */
const HALVE_FROM_PX = 4;

/**
 * The image's alpha, stretched over the photo, is the subject. On a CPU, masking a pixel costs
 * several times as much as copying it, so the paths confine that work to the rim.
 */
export interface Matte extends Disposable {
  image: SkImage;
  solid: SkPath;
  rim: SkPath;
}

function pathOf(boxes: Box[]): SkPath {
  return scoped((own) => {
    const path = own(Skia.PathBuilder.Make());
    for (const box of boxes) path.addRect(rectOf(box));
    return path.detach();
  });
}

/** Takes the image over. */
function matteOf(image: SkImage): Matte {
  const cells = scoped((own) => cellsOf(pixelsOf(own(reduced(image, 4)))));
  return assembled(image, pathOf(cells.solid), pathOf(cells.rim));
}

function assembled(image: SkImage, solid: SkPath, rim: SkPath): Matte {
  return { image, solid, rim, dispose: () => [image, solid, rim].forEach((it) => it.dispose()) };
}

/** For a matte's paths, which overlap and must meet without a blended seam. */
export function cellPaint(own: Own, shader: SkShader, mode = BlendMode.Src): SkPaint {
  const paint = shaderPaint(own, shader);
  paint.setAntiAlias(false);
  paint.setBlendMode(mode);
  return paint;
}

/** Multiplies the canvas's rim by the ramped matte, laid over the box. */
export function maskRim(canvas: SkCanvas, matte: Matte, ramp: Ramp, box = UNIT_BOX): void {
  scoped((own) => {
    const paint = cellPaint(own, stretched(own, matte.image, box), BlendMode.DstIn);
    paint.setColorFilter(alphaRamp(own, ...ramp));
    canvas.drawPath(matte.rim, paint);
  });
}

export function fillCells(canvas: SkCanvas, { solid, rim }: Matte, paint: SkPaint): void {
  canvas.drawPath(solid, paint);
  canvas.drawPath(rim, paint);
}

/** A matte's image with the solid cells filled in, and the rim left to `drawRim`. */
function redrawn(matte: Matte, drawRim: (canvas: SkCanvas, own: Own) => void): SkImage {
  const size = sizeOf(matte.image);
  return drawnImage(size, (canvas, own) => {
    canvas.scale(size.width, size.height);
    fillCells(canvas, matte, cellPaint(own, own(Skia.Shader.MakeColor(Skia.Color('black')))));
    drawRim(canvas, own);
  });
}

/** Sampling between pixels averages four of them. */
function shifted(matte: Matte, pixels: number): SkImage {
  const { image, rim } = matte;
  const box = { ...UNIT_BOX, x: pixels / image.width(), y: pixels / image.height() };
  return redrawn(matte, (canvas, own) =>
    canvas.drawPath(rim, cellPaint(own, stretched(own, image, box))),
  );
}

function ramped(matte: Matte, ramp: Ramp): SkImage {
  return redrawn(matte, (canvas) => maskRim(canvas, matte, ramp));
}

/** Takes a model's mask over, and evens out the steps that enlarging would show. */
export function smoothMatte(mask: SkImage): Matte {
  return scoped((own) => {
    const raw = own(matteOf(mask));
    const smooth = shifted({ ...raw, image: own(shifted(raw, 0.5)) }, -0.5);
    return assembled(smooth, raw.solid.copy(), raw.rim.copy());
  });
}

function extentOf({ solid, rim }: Matte): Box {
  const corners = [solid, rim].flatMap((path) => {
    const { x, y, width, height } = path.getBounds();
    return width > 0 ? cornersOf({ x, y, w: width, h: height }) : [];
  });
  return corners.length > 0 ? boundsOf(corners) : UNIT_BOX;
}

/** Erodes by `edgePx`, then feathers. */
export function refineEdge(coverage: Matte, edgePx: number): Matte {
  return scoped((own) => {
    const crisp = own(ramped(coverage, MATTE_RAMP));
    const shape = edgePx >= HALVE_FROM_PX ? own(reduced(crisp, 2)) : crisp;
    const depth = (edgePx * Math.max(shape.width(), shape.height())) / MASK_SIDE;
    const reach = growBox(scaleBox(extentOf(coverage), sizeOf(shape)), depth);
    const soft = own(matteOf(blurred(shape, depth / ERODE_SIGMAS, reach)));
    return matteOf(blurred(own(ramped(soft, ERODE_RAMP)), depth * FEATHER_SHARE, reach));
  });
}
