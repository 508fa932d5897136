import type { Pixels } from './model';

/** A model's input. Smaller pixels sit at its top left, and the rest is clear black. */
export function toSquare({ data, width, height }: Pixels, side: number): Uint8Array<ArrayBuffer> {
  const square = new Uint8Array(4 * side * side);
  for (let y = 0; y < height; y++) {
    square.set(data.subarray(4 * y * width, 4 * (y + 1) * width), 4 * y * side);
  }
  return square;
}
