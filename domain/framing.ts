import { boundsOf, centreOf, cornersOf, growBox, rotatePoint, scalePoint } from './geometry';
import { boxOfSize, type Box, type Point, type Size } from './geometry';
import type { Composition, Preset } from './project';

/** Where the source lies on the canvas: turned about its top left corner, scaled, then moved. */
export interface Placement {
  source: Size;
  rotationDeg: number;
  scale: number;
  offset: Point;
}

export const WHOLE_PHOTO: readonly Point[] = cornersOf({ x: 0, y: 0, w: 1, h: 1 });

export function canvasSize(
  { presetId, frame, rotationDeg }: Composition,
  source: Size,
  presets: readonly Preset[],
): Size {
  const preset = presets.find(({ id }) => id === presetId);
  if (preset) return { width: preset.width, height: preset.height };

  if (frame.aspect === 'free') {
    const onItsSide = Math.abs(Math.abs(rotationDeg) - 90) < 45;
    return onItsSide
      ? { width: source.height, height: source.width }
      : { width: source.width, height: source.height };
  }
  const [across, down] = frame.aspect.split(':').map(Number);
  const unit = Math.max(source.width, source.height) / Math.max(across, down);
  return { width: Math.round(across * unit), height: Math.round(down * unit) };
}

export function innerBox(canvas: Size, paddingPct: number): Box {
  const padding = (paddingPct / 100) * Math.min(canvas.width, canvas.height);
  return growBox(boxOfSize(canvas), -padding);
}

/** Fits the outline itself after turning it; its turned bounding box would leave slack. */
export function placeSubject(
  outline: readonly Point[],
  source: Size,
  rotationDeg: number,
  inner: Box,
): Placement {
  const turned = boundsOf(
    outline.map((point) => rotatePoint(scalePoint(point, source), rotationDeg)),
  );
  const scale = Math.min(inner.w / turned.w, inner.h / turned.h);
  const [from, to] = [centreOf(turned), centreOf(inner)];
  return {
    source,
    rotationDeg,
    scale,
    offset: { x: to.x - from.x * scale, y: to.y - from.y * scale },
  };
}

/** From 0–1 in the source to canvas pixels. */
export function sourceToCanvas(placement: Placement, point: Point): Point {
  const { source, rotationDeg, scale, offset } = placement;
  const { x, y } = rotatePoint(scalePoint(point, source), rotationDeg);
  return { x: x * scale + offset.x, y: y * scale + offset.y };
}

export function canvasToSource(placement: Placement, point: Point): Point {
  const { source, rotationDeg, scale, offset } = placement;
  const moved = { x: (point.x - offset.x) / scale, y: (point.y - offset.y) / scale };
  const { x, y } = rotatePoint(moved, -rotationDeg);
  return { x: x / source.width, y: y / source.height };
}

export function boxOnCanvas(placement: Placement, box: Box): Point[] {
  return cornersOf(box).map((corner) => sourceToCanvas(placement, corner));
}
