'worklet';

import type { Box } from '../geometry';
import type { Mask } from '../ports';
import { boxOfRuns, findPieces, type Piece, type Run } from './pieces';

/** Fainter pixels are drawn fully clear. */
export const VISIBLE = 0.15;
const MAX_OBJECTS = 12;
// Masses are shares of the heaviest piece's.
export const SPECK_MASS = 0.02;
const MINOR_MASS = 0.3;
const CONFIDENT_PEAK = 0.9;
const ROUGH_SUPPORT = 0.1;
const ENCLOSED_SHARE = 0.7;

export interface MaskObject {
  /** 0–1 in the photo. */
  bbox: Box;
  runs: Run[];
}

/** The rough mask's mean probability under a piece of the fine one. */
export function roughSupport(piece: Piece, fine: Mask, rough: Mask): number {
  const scaleX = rough.width / fine.width;
  let sum = 0;
  for (const { y, start, end } of piece.runs) {
    const row = Math.floor(((y + 0.5) * rough.height) / fine.height) * rough.width;
    for (let x = start; x < end; x++) sum += rough.data[row + (((x + 0.5) * scaleX) | 0)];
  }
  return sum / piece.area / 255;
}

/** The visible pieces of a model's mask, without specks, haze and what only one model sees. */
export function crediblePieces(mask: Mask, rough: Mask): Piece[] {
  const pieces = findPieces(mask, VISIBLE);
  return pieces.filter((piece, index) => {
    const share = piece.mass / pieces[0].mass;
    if (index === 0) return true;
    if (share < SPECK_MASS || piece.peak < CONFIDENT_PEAK) return false;
    return share >= MINOR_MASS || roughSupport(piece, mask, rough) > ROUGH_SUPPORT;
  });
}

/** Along each axis, how far two boxes overlap; negative for a gap. */
function overlap(a: Box, b: Box): { x: number; y: number } {
  return {
    x: Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x),
    y: Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y),
  };
}

function gapBetween(a: Box, b: Box): number {
  const { x, y } = overlap(a, b);
  return Math.hypot(Math.min(0, x), Math.min(0, y));
}

/** A small piece within a large one's box is a part of it, such as a shelf between thin legs. */
function isPartOf(piece: Piece, whole: Piece): boolean {
  const { x, y } = overlap(piece.box, whole.box);
  const enclosed = (Math.max(0, x) * Math.max(0, y)) / (piece.box.w * piece.box.h);
  return piece.mass < MINOR_MASS * whole.mass && enclosed >= ENCLOSED_SHARE;
}

/** Gathers pieces, heaviest first, into the items that a seller can keep or drop. None is lost. */
export function groupObjects(pieces: Piece[], { width, height }: Mask): MaskObject[] {
  const groups: Piece[][] = [];
  for (const piece of pieces) {
    const gapTo = (group: Piece[]) => gapBetween(piece.box, group[0].box);
    const whole = groups.find((group) => isPartOf(piece, group[0]));
    if (whole) whole.push(piece);
    else if (groups.length < MAX_OBJECTS && piece.mass >= SPECK_MASS * pieces[0].mass) {
      groups.push([piece]);
    } else groups.reduce((best, group) => (gapTo(group) < gapTo(best) ? group : best)).push(piece);
  }
  const massOf = (group: Piece[]) => group.reduce((total, piece) => total + piece.mass, 0);
  return groups
    .sort((a, b) => massOf(b) - massOf(a))
    .map((group) => {
      const runs = group.flatMap((piece) => piece.runs);
      const { x, y, w, h } = boxOfRuns(runs);
      return { bbox: { x: x / width, y: y / height, w: w / width, h: h / height }, runs };
    });
}
