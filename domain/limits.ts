export interface Range {
  min: number;
  max: number;
  step: number;
}

/** One table feeds sliders, typed fields and the checks on stored rows. */
export const RANGES = {
  paddingPct: { min: 0, max: 40, step: 0.5 },
  cornerRadiusPct: { min: 0, max: 25, step: 1 },
  edgeRefinePx: { min: 0, max: 10, step: 1 },
  rotationDeg: { min: -180, max: 180, step: 0.5 },
  watermarkOpacityPct: { min: 0, max: 100, step: 1 },
  watermarkSizePct: { min: 5, max: 50, step: 1 },
  labelSizePt: { min: 8, max: 200, step: 1 },
  arrowThicknessPx: { min: 1, max: 20, step: 1 },
  blurStrength: { min: 1, max: 50, step: 1 },
  brushSize: { min: 5, max: 200, step: 5 },
  quality: { min: 10, max: 100, step: 1 },
  presetSide: { min: 100, max: 8000, step: 1 },
} as const satisfies Record<string, Range>;

export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 200;
export const UNDO_STEPS = 50;

export const MAX_FILE_MEGABYTES = 150;
export const MAX_MEGAPIXELS = 210;
export const MAX_FILES_AT_ONCE = 200;

/** The longest side, in pixels, of each kind of stored image. */
export const LONG_SIDE = { source: 6000, preview: 2048, logo: 2048, thumbnail: 480 } as const;
