import type { Box, Point, Size } from './geometry';

/** `#RRGGBB`, or `TRANSPARENT` for a canvas. */
export type Colour = string;
export const WHITE = '#FFFFFF';
export const TRANSPARENT = '#00000000';

export const ASPECTS = ['free', '1:1', '4:3', '3:4', '16:9'] as const;
export type Aspect = (typeof ASPECTS)[number];

export const CORNER_STYLES = ['square', 'rounded'] as const;

export interface FrameSettings {
  aspect: Aspect;
  canvasColor: Colour;
  paddingPct: number;
  cornerStyle: (typeof CORNER_STYLES)[number];
  cornerRadiusPct: number;
}

export const WATERMARK_POSITIONS = ['tl', 'tr', 'center', 'bl', 'br'] as const;

export interface Watermark {
  logoPath: string;
  position: (typeof WATERMARK_POSITIONS)[number];
  opacity: number;
  sizePct: number;
  background: 'none' | Colour;
}

/** x and y are its centre, 0–1 in the canvas. */
export interface TextOverlay extends Point {
  id: string;
  text: string;
  color: Colour;
  sizePt: number;
}

export const ARROW_HEADS = ['single', 'double'] as const;

/** The ends are 0–1 in the canvas; the head is at the second. */
export interface Arrow {
  id: string;
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  color: Colour;
  thicknessPx: number;
  head: (typeof ARROW_HEADS)[number];
}

/** The box is 0–1 in the source. */
export interface BlurRegion {
  id: string;
  source: 'auto' | 'manual';
  bbox: Box;
  enabled: boolean;
  strength: number;
}

export const BRUSHES = ['erase', 'restore'] as const;
export type Brush = (typeof BRUSHES)[number];

/** Points are 0–1 in the source; the width is a share of the source's short side. */
export interface Stroke {
  brush: Brush;
  width: number;
  points: Point[];
}

/** Everything that the seller decides about a project, and so everything that undo restores. */
export interface Composition {
  removeBackground: boolean;
  droppedObjectIds: string[];
  edgeRefinePx: number;
  strokes: Stroke[];
  presetId: string | null;
  frame: FrameSettings;
  rotationDeg: number;
  watermark: Watermark | null;
  labels: TextOverlay[];
  arrows: Arrow[];
  blurRegions: BlurRegion[];
}

/** The box is 0–1 in the source. The mask is a PNG whose alpha is stretched over the whole source. */
export interface DetectedObject {
  id: string;
  bbox: Box;
  maskPath: string;
}

export const RUN_STATES = ['pending', 'running', 'done', 'failed'] as const;
export const REMOVAL_FAILURES = ['noSubject', 'crashed', 'interrupted', 'storageFull'] as const;

/** What the model has found so far. It is kept while removal is switched off. */
export interface Removal {
  run: (typeof RUN_STATES)[number];
  failure: (typeof REMOVAL_FAILURES)[number] | null;
  /** How many runs in a row the app did not survive. */
  interruptions: number;
  objects: DetectedObject[];
}

/** An upright sRGB photo that never changes, and a reduced copy for the screen and the models. */
export interface Source extends Size {
  path: string;
  previewPath: string;
}

export interface Project {
  id: string;
  createdAt: string;
  updatedAt: string;
  source: Source;
  /** Null until the first one is drawn. */
  thumbnailPath: string | null;
  removal: Removal;
  composition: Composition;
}

export type SegmentationState = Removal['run'] | 'off';

export function segmentationState({ composition, removal }: Project): SegmentationState {
  return composition.removeBackground ? removal.run : 'off';
}

/** What Home needs of a project. */
export interface ProjectSummary extends Pick<Project, 'id' | 'updatedAt' | 'thumbnailPath'> {
  presetId: string | null;
  aspect: Aspect;
  state: SegmentationState;
}

export interface Preset extends Size {
  id: string;
  name: string;
  marketplace: string;
  builtIn: boolean;
}

export interface Profile extends Pick<Composition, 'frame' | 'presetId' | 'watermark'> {
  id: string;
  name: string;
  isDefault: boolean;
}
