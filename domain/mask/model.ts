import type { Size } from '../geometry';

type Triple = readonly [number, number, number];

/** How a model wants its float32 NHWC input: `(value / white − mean) / deviation`. */
export interface ModelInput {
  /** Input and output are both squares of this side. */
  side: number;
  channels: 'rgb' | 'bgr';
  /** What counts as white: 255, or the photo's own largest value. */
  white: 255 | 'brightest';
  mean: Triple;
  deviation: Triple;
}

/** A mask shows a subject when at least `share` of its pixels exceed `probability`. */
export interface SubjectRule {
  probability: number;
  share: number;
}

/** Four bytes a pixel: red, green, blue, alpha. */
export interface Pixels extends Size {
  data: Uint8Array;
}
