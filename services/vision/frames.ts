'worklet';

import type { Size } from '@/domain/geometry';
import type { Pixels } from '@/domain/mask/model';
import { coverageOf } from '@/domain/mask/transparency';
import type { Mask } from '@/domain/ports';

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

/** What a platform's graphics library does for framing. */
export interface Easel<Image> {
  sizeOf(image: Image): Size;
  /** A new image, sampled bilinearly, above the backdrop if there is one. */
  redraw(image: Image, size: Size, backdrop?: string): Image;
  read(image: Image): Pixels;
  discard(image: Image): void;
}

// Both white and black items stand out from it.
const BACKDROP = '#808080';

function sizeInFrame({ width, height }: Size, { side, fit }: Frame): Size {
  if (fit === 'stretch') return { width: side, height: side };
  const scale = side / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Halves each side until bilinear sampling skips no pixel. Mipmaps cannot treat the sides apart. */
function stepsBetween(from: Size, to: Size): Size[] {
  const steps: Size[] = [];
  let { width, height } = from;
  do {
    width = Math.max(to.width, Math.ceil(width / 2));
    height = Math.max(to.height, Math.ceil(height / 2));
    steps.push({ width, height });
  } while (width !== to.width || height !== to.height);
  return steps;
}

/** Takes the photo over. Each frame is made from the one before, so they go from large to small. */
export function framesOf<Image>(
  easel: Easel<Image>,
  photo: Image,
  opaque: boolean,
  frames: Frame[],
): FramedPhoto[] {
  const whole = easel.sizeOf(photo);
  const images = [photo];
  let last = photo;
  try {
    return frames.map((frame) => {
      for (const size of stepsBetween(easel.sizeOf(last), sizeInFrame(whole, frame))) {
        last = easel.redraw(last, size);
        images.push(last);
      }
      const pixels = easel.read(last);
      if (opaque) return { pixels, coverage: null };
      const flat = easel.redraw(last, pixels, BACKDROP);
      images.push(flat);
      return { pixels: easel.read(flat), coverage: coverageOf(pixels) };
    });
  } finally {
    images.forEach((image) => easel.discard(image));
  }
}
