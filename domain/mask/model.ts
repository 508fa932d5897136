import type { Size } from '../geometry';

/** A mask shows a subject when at least `share` of its pixels exceed `probability`. */
export interface SubjectRule {
  probability: number;
  share: number;
}

/** Four bytes a pixel: red, green, blue, alpha. */
export interface Pixels extends Size {
  data: Uint8Array;
}
