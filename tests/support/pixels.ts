import sharp from 'sharp';
import type { Box, Size } from '@/domain/geometry';

export type Rgba = [r: number, g: number, b: number, a: number];

export interface Decoded extends Size {
  /** Unpremultiplied RGBA. */
  data: Uint8Array;
  at(x: number, y: number): Rgba;
  count(matches: (pixel: Rgba, x: number, y: number) => boolean): number;
  /** The box around the matching pixels. Throws if there is none. */
  bounds(matches: (pixel: Rgba) => boolean): Box;
}

/** Decodes with another library than the one that encoded. */
export async function decode(file: Uint8Array): Promise<Decoded> {
  const raw = sharp(file, { ignoreIcc: true }).ensureAlpha().raw();
  const { data, info } = await raw.toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  function at(x: number, y: number): Rgba {
    const i = 4 * ((y | 0) * width + (x | 0));
    return [data[i], data[i + 1], data[i + 2], data[i + 3]];
  }

  function count(matches: (pixel: Rgba, x: number, y: number) => boolean): number {
    let total = 0;
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) if (matches(at(x, y), x, y)) total++;
    }
    return total;
  }

  function bounds(matches: (pixel: Rgba) => boolean): Box {
    let [left, top, right, bottom] = [width, height, 0, 0];
    const found = count((pixel, x, y) => {
      if (!matches(pixel)) return false;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
      return true;
    });
    if (found === 0) throw new Error('No pixel matches');
    return { x: left, y: top, w: right + 1 - left, h: bottom + 1 - top };
  }

  return { width, height, data, at, count, bounds };
}
