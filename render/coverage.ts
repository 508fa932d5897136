import { Failure } from '@/domain/failure';
import { WHOLE_PHOTO } from '@/domain/framing';
import { type Point, type Size } from '@/domain/geometry';
import { outlineOf } from '@/domain/outline';
import type { Mask } from '@/domain/ports';
import { WHITE, type Stroke } from '@/domain/project';
import { AlphaType, ColorType, Skia, type SkImage } from '@/render/skia';
import { openImage } from './decode';
import { colourPaint, drawnImage, isolated, pixelsOf, sizeOf } from './drawing';
import { MASK_SIDE } from './matte';
import { paintStrokes } from './paintStrokes';
import { scoped } from './scope';

const MASK_SIZE = { width: MASK_SIDE, height: MASK_SIDE };
const ALPHA_ONLY = { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };

export function imageOfMask({ width, height, data }: Mask): SkImage {
  const image = scoped((own) =>
    Skia.Image.MakeImage(
      { width, height, ...ALPHA_ONLY },
      own(Skia.Data.fromBytes(data.slice())),
      width,
    ),
  );
  if (!image) throw new Failure('outOfMemory');
  return image;
}

export function unionOf(maskFiles: Uint8Array[]): SkImage {
  if (maskFiles.length === 1) return openImage(maskFiles[0]);
  return scoped((own) => {
    const masks = maskFiles.map((file) => own(openImage(file)));
    const size = masks.length > 0 ? sizeOf(masks[0]) : MASK_SIZE;
    return drawnImage(size, (canvas) => {
      for (const mask of masks) {
        isolated(canvas, () => {
          canvas.scale(size.width / mask.width(), size.height / mask.height());
          canvas.drawImage(mask, 0, 0);
        });
      }
    });
  });
}

function touchedUp(coverage: SkImage | null, strokes: readonly Stroke[], source: Size): SkImage {
  const size = coverage ? sizeOf(coverage) : MASK_SIZE;
  return drawnImage(size, (canvas, own) => {
    const solid = colourPaint(own, WHITE);
    if (coverage) canvas.drawImage(coverage, 0, 0);
    else canvas.drawPaint(solid);
    canvas.scale(size.width / source.width, size.height / source.height);
    paintStrokes(canvas, strokes, source, solid);
  });
}

/** What the frame fits: the whole photo when there is no mask, or nothing is left of it. */
export function subjectOutline(
  coverage: SkImage | null,
  strokes: readonly Stroke[],
  source: Size,
): readonly Point[] {
  return scoped((own) => {
    const shape = strokes.length > 0 ? own(touchedUp(coverage, strokes, source)) : coverage;
    const outline = shape ? outlineOf(pixelsOf(shape)) : [];
    return outline.length > 0 ? outline : WHOLE_PHOTO;
  });
}
