import { innerBox, placeSubject, type Placement } from './framing';
import { clamp, growBox, scalePoint, type Box, type Point, type Size } from './geometry';
import type { Arrow, Colour, Composition, Stroke, TextOverlay, Watermark } from './project';

/** Points and pixels of labels and arrows are measured on a canvas with this short side. */
const OVERLAY_UNITS = 1000;
const WATERMARK_INSET = 0.03;
const PLATE_MARGIN = 0.08;

export interface PlacedLabel {
  label: TextOverlay;
  box: Box;
  /** The width at which it wraps, in overlay units. */
  wrapWidth: number;
  /** Canvas pixels to an overlay unit. */
  scale: number;
}

export interface PlacedArrow {
  arrow: Arrow;
  tail: Point;
  tip: Point;
  thickness: number;
}

export interface PlacedWatermark extends Pick<Watermark, 'opacity' | 'background'> {
  logo: Box;
  plate: Box;
}

/** What to paint, as plain data in output pixels. */
export interface Scene {
  size: Size;
  canvasColor: Colour;
  cornerRadius: number;
  inner: Box;
  placement: Placement;
  strokes: readonly Stroke[];
  watermark: PlacedWatermark | null;
  arrows: PlacedArrow[];
  labels: PlacedLabel[];
}

/** What a scene needs to know about pixels and fonts. */
export interface Measures {
  outline: readonly Point[];
  logoSize: Size | null;
  measureLabel(label: TextOverlay, wrapWidth: number): Size;
}

function placeLabel(label: TextOverlay, size: Size, unit: number, measures: Measures): PlacedLabel {
  const wrapWidth = Math.round(size.width / unit);
  const text = measures.measureLabel(label, wrapWidth);
  // A label too big for the canvas shrinks, so that none of it is cut off.
  const scale = Math.min(unit, size.height / text.height, size.width / text.width);
  const [w, h] = [text.width * scale, text.height * scale];
  const centre = scalePoint(label, size);
  const x = clamp(centre.x - w / 2, 0, size.width - w);
  const y = clamp(centre.y - h / 2, 0, size.height - h);
  return { label, box: { x, y, w, h }, wrapWidth, scale };
}

function placeArrow(arrow: Arrow, size: Size, unit: number): PlacedArrow {
  return {
    arrow,
    tail: scalePoint({ x: arrow.x1, y: arrow.y1 }, size),
    tip: scalePoint({ x: arrow.x2, y: arrow.y2 }, size),
    thickness: arrow.thicknessPx * unit,
  };
}

function placeWatermark(mark: Watermark, logo: Size, size: Size, corner: number): PlacedWatermark {
  // A rounded corner cuts 0.3 of its radius into the diagonal.
  const inset = WATERMARK_INSET * Math.min(size.width, size.height) + 0.3 * corner;
  const marginShare = mark.background === 'none' ? 0 : PLATE_MARGIN;
  const logoMargin = marginShare * logo.width;
  const scale = Math.min(
    ((mark.sizePct / 100) * size.width) / logo.width,
    (size.height - 2 * inset) / (logo.height + 2 * logoMargin),
  );
  const margin = logoMargin * scale;
  const [w, h] = [logo.width * scale + 2 * margin, logo.height * scale + 2 * margin];
  const along = (room: number, atStart: boolean): number => {
    if (mark.position === 'center') return room / 2;
    return atStart ? inset : room - inset;
  };
  const x = along(size.width - w, mark.position.endsWith('l'));
  const y = along(size.height - h, mark.position.startsWith('t'));
  const plate = { x, y, w, h };
  const { opacity, background } = mark;
  return { plate, logo: growBox(plate, -margin), opacity, background };
}

/** Touch-ups belong to the cut-out, so they rest while removal is off. */
export function activeStrokes(composition: Composition): readonly Stroke[] {
  return composition.removeBackground ? composition.strokes : [];
}

export function buildScene(
  composition: Composition,
  source: Size,
  size: Size,
  measures: Measures,
): Scene {
  const { frame, watermark } = composition;
  const shortSide = Math.min(size.width, size.height);
  const unit = shortSide / OVERLAY_UNITS;
  const inner = innerBox(size, frame.paddingPct);
  const cornerRadius =
    frame.cornerStyle === 'rounded' ? (frame.cornerRadiusPct / 100) * shortSide : 0;
  return {
    size,
    canvasColor: frame.canvasColor,
    cornerRadius,
    inner,
    placement: placeSubject(measures.outline, source, composition.rotationDeg, inner),
    strokes: activeStrokes(composition),
    watermark:
      watermark &&
      measures.logoSize &&
      placeWatermark(watermark, measures.logoSize, size, cornerRadius),
    arrows: composition.arrows.map((arrow) => placeArrow(arrow, size, unit)),
    labels: composition.labels.map((label) => placeLabel(label, size, unit, measures)),
  };
}
