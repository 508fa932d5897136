import type { SkImage } from '@/render/skia';
import { MASK_SIDE } from './coverage';
import { blurred, ramped } from './drawing';
import { scoped } from './scope';

/** Applied after enlarging, this keeps edges crisp, clears haze and makes solid things opaque. */
export const MATTE_RAMP = [0.15, 0.85] as const;

// A blurred edge is 90% opaque at 1.28 sigmas inside. Skia's erode filter is forty times slower.
const ERODE_RAMP = [0.85, 0.95] as const;
const ERODE_SIGMAS = 1.28;
const FEATHER_SHARE = 0.4;

/** Erodes by `edgePx`, then feathers. */
export function refineEdge(coverage: SkImage, edgePx: number): SkImage {
  const depth = (edgePx * Math.max(coverage.width(), coverage.height())) / MASK_SIDE;
  return scoped((own) => {
    const crisp = own(ramped(coverage, ...MATTE_RAMP));
    const eroded = own(ramped(own(blurred(crisp, depth / ERODE_SIGMAS)), ...ERODE_RAMP));
    return blurred(eroded, depth * FEATHER_SHARE);
  });
}
