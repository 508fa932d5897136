import type { Box } from './geometry';
import { WHITE } from './project';
import type { Arrow, BlurRegion, Composition, Removal, TextOverlay, Watermark } from './project';

/** The red swatch, which shows on white and on most goods. */
const INK = '#E02D2D';

export const DEFAULT_COMPOSITION: Composition = {
  removeBackground: true,
  droppedObjectIds: [],
  edgeRefinePx: 0,
  strokes: [],
  presetId: 'ebay-square',
  // 7% padding fills 86% of the frame, which is enough for Amazon too.
  frame: {
    aspect: 'free',
    canvasColor: WHITE,
    paddingPct: 7,
    cornerStyle: 'square',
    cornerRadiusPct: 8,
  },
  rotationDeg: 0,
  watermark: null,
  labels: [],
  arrows: [],
  blurRegions: [],
};

export const PENDING_REMOVAL: Removal = {
  run: 'pending',
  failure: null,
  interruptions: 0,
  objects: [],
};

/** Each new overlay starts a step from the last, so that none hides another. */
function stagger(existing: number): number {
  return (existing % 5) * 0.08;
}

export function newLabel(id: string, text: string, existing: number): TextOverlay {
  return { id, text, color: INK, sizePt: 56, x: 0.5, y: 0.12 + stagger(existing) };
}

export function newArrow(id: string, existing: number): Arrow {
  const y1 = 0.28 + stagger(existing);
  const ends = { x1: 0.2, y1, x2: 0.42, y2: y1 + 0.14 };
  return { id, ...ends, color: INK, thicknessPx: 10, head: 'single' };
}

export function newBlurRegion(id: string, bbox: Box, source: BlurRegion['source']): BlurRegion {
  return { id, source, bbox, enabled: true, strength: 25 };
}

export function newWatermark(logoPath: string): Watermark {
  return { logoPath, position: 'br', opacity: 0.8, sizePct: 20, background: 'none' };
}
