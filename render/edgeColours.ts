import { BlendMode, type SkImage } from '@/render/skia';
import { alphaRamp, drawnImage, reduced, sizeOf, stretched } from './drawing';
import { cellPaint, maskRim, UNIT_BOX, type Matte } from './matte';
import { scoped } from './scope';

/** Finds the half-covered contour, so that a doubtful inside is not taken for an edge. */
const CONTOUR_RAMP = [0.35, 0.65] as const;
/** Pixels this near the contour may be part background. In mask pixels. */
const MIXED_DEPTH = 1.25;
/** Where less of the neighbourhood than this is core, as along a wire, the photo is left alone. */
const TRUST_RAMP = [0.005, 0.04] as const;

/** The photo along the rim, only where it is purely the subject's. */
function coreOf(photo: SkImage, coverage: Matte): SkImage {
  const size = sizeOf(coverage.image);
  return drawnImage(size, (canvas, own) => {
    canvas.scale(size.width, size.height);
    canvas.drawPath(coverage.rim, cellPaint(own, stretched(own, photo, UNIT_BOX)));
    for (const x of [-MIXED_DEPTH / size.width, MIXED_DEPTH / size.width]) {
      for (const y of [-MIXED_DEPTH / size.height, MIXED_DEPTH / size.height]) {
        maskRim(canvas, coverage, CONTOUR_RAMP, { ...UNIT_BOX, x, y });
      }
    }
  });
}

/**
 * An overlay that repaints the subject's rim in the colours just inside it. Reducing the core and
 * enlarging it again spreads those colours outwards, weighted by alpha.
 */
export function edgeColoursOf(photo: SkImage, coverage: Matte): SkImage {
  return scoped((own) => {
    const core = own(coreOf(photo, coverage));
    const spread = own(reduced(core, 4));
    const size = sizeOf(core);
    return drawnImage(size, (canvas) => {
      canvas.scale(size.width, size.height);
      const outside = cellPaint(own, stretched(own, spread, UNIT_BOX));
      outside.setColorFilter(alphaRamp(own, ...TRUST_RAMP));
      canvas.drawPath(coverage.rim, outside);
      const inside = cellPaint(own, stretched(own, core, UNIT_BOX), BlendMode.DstOut);
      canvas.drawPath(coverage.rim, inside);
    });
  });
}
