'worklet';

import type { Mask } from '../ports';

// The fine model leaves patterned and dark items see-through, where the rough one is sure.
const SURE = { low: 0.7 * 255, high: 0.95 * 255 };
// Below `low` the fine model sees a real hole, which the rough one tends to fill.
const DOUBTFUL = { low: 13, high: 77 };

function halveByMinimum({ data, width, height }: Mask): Mask {
  const half = { width: width >> 1, height: height >> 1 };
  const halved = new Uint8Array(half.width * half.height);
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let x = 0, i = 2 * y * width; x < half.width; x++, i += 2) {
      halved[to++] = Math.min(data[i], data[i + 1], data[i + width], data[i + width + 1]);
    }
  }
  return { ...half, data: halved };
}

/** A 3×3 filter as two passes. Beyond the border the nearest pixel repeats. */
function filter(mask: Mask, combine: (a: number, b: number, c: number) => number): Mask {
  const { data, width, height } = mask;
  const across = new Uint8Array(data.length);
  for (let i = 0; i < data.length; i++) {
    const x = i % width;
    across[i] = combine(data[x > 0 ? i - 1 : i], data[i], data[x < width - 1 ? i + 1 : i]);
  }
  const down = new Uint8Array(data.length);
  for (let i = 0, lastRow = data.length - width; i < data.length; i++) {
    down[i] = combine(
      across[i < width ? i : i - width],
      across[i],
      across[i < lastRow ? i + width : i],
    );
  }
  return { width, height, data: down };
}

/** Bilinear, at a position in pixels whose centres lie on whole numbers. */
function sample({ data, width, height }: Mask, x: number, y: number): number {
  const left = x | 0;
  const top = y | 0;
  const i = top * width + left;
  const right = left < width - 1 ? 1 : 0;
  const below = top < height - 1 ? i + width : i;
  const upper = data[i] + (data[i + right] - data[i]) * (x - left);
  const lower = data[below] + (data[below + right] - data[below]) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** Makes the fine mask's doubtful pixels opaque wherever they lie deep inside the rough mask. */
export function solidify(fine: Mask, rough: Mask): Mask {
  const core = filter(filter(halveByMinimum(rough), Math.min), (a, b, c) => (a + b + c) / 3);
  const { width, height } = fine;
  const data = fine.data.slice();
  const { low, high } = DOUBTFUL;
  const scaleX = core.width / width;
  for (let y = 0; y < height; y++) {
    const coreY = Math.max(0, ((y + 0.5) * core.height) / height - 0.5);
    for (let x = 0, i = y * width; x < width; x++, i++) {
      const value = data[i];
      // Above 240 a pixel is drawn opaque already.
      if (value <= low || value > 240) continue;
      const depth = sample(core, Math.max(0, (x + 0.5) * scaleX - 0.5), coreY);
      if (depth <= SURE.low) continue;
      const weight = Math.min(1, (depth - SURE.low) / (SURE.high - SURE.low));
      const raised = Math.min(255, ((value - low) * 255) / (high - low));
      if (raised > value) data[i] = value + weight * (raised - value);
    }
  }
  return { width, height, data };
}
