'worklet';

import type { Mask } from '../ports';
import type { ModelInput, Pixels } from './model';

function brightestValue({ data }: Pixels): number {
  let brightest = 1;
  for (let i = 0; i < data.length && brightest < 255; i += 4) {
    brightest = Math.max(brightest, data[i], data[i + 1], data[i + 2]);
  }
  return brightest;
}

/** Pixels smaller than the model's square sit at its top left; the rest stays 0. */
export function toTensor(pixels: Pixels, input: ModelInput): Float32Array<ArrayBuffer> {
  const white = input.white === 'brightest' ? brightestValue(pixels) : input.white;
  const [first, second, third] = input.mean.map((mean, channel) =>
    new Float32Array(256).map((_, value) => (value / white - mean) / input.deviation[channel]),
  );
  const firstOffset = input.channels === 'rgb' ? 0 : 2;
  const thirdOffset = 2 - firstOffset;
  const { data, width, height } = pixels;
  const tensor = new Float32Array(input.side * input.side * 3);
  for (let y = 0; y < height; y++) {
    let to = y * input.side * 3;
    for (let from = y * width * 4, end = from + width * 4; from < end; from += 4) {
      tensor[to++] = first[data[from + firstOffset]];
      tensor[to++] = second[data[from + 1]];
      tensor[to++] = third[data[from + thirdOffset]];
    }
  }
  return tensor;
}

/** Probabilities are never stretched to the full range: that would make a subject of noise. */
export function toMask(probabilities: Float32Array, side: number): Mask {
  const data = new Uint8Array(side * side);
  for (let i = 0, end = data.length; i < end; i++) data[i] = probabilities[i] * 255 + 0.5;
  return { width: side, height: side, data };
}
