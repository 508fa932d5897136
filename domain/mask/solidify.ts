'worklet';

import type { Mask } from '../ports';
import { adjustUnder } from './cells';

// The fine model leaves patterned and dark items see-through, where the rough one is sure.
const SURE = { low: 0.7 * 255, high: 0.95 * 255 };
// Below `low` the fine model sees a real hole, which the rough one tends to fill.
const DOUBTFUL = { low: 13, high: 77 };

function ramp(value: number, { low, high }: typeof SURE): number {
  return value <= low ? 0 : value >= high ? 1 : (value - low) / (high - low);
}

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

/** Makes doubtful pixels opaque, in place, wherever they lie deep inside the rough mask. */
export function solidify(mask: Mask, rough: Mask): void {
  const core = filter(filter(halveByMinimum(rough), Math.min), (a, b, c) => (a + b + c) / 3);
  const weights = core.data.map((depth) => 255 * ramp(depth, SURE));
  adjustUnder(
    mask,
    { ...core, data: weights },
    (value, weight) => Math.max(value, value + weight * (255 * ramp(value, DOUBTFUL) - value)),
    DOUBTFUL.low,
  );
}
