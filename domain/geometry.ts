export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Turns a point about the origin; clockwise on screen is positive. */
export function rotatePoint({ x, y }: Point, degrees: number): Point {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function boundsOf(points: readonly Point[]): Box {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

/** Clockwise from the top left. */
export function cornersOf({ x, y, w, h }: Box): Point[] {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}

export function centreOf(box: Box): Point {
  return { x: box.x + box.w / 2, y: box.y + box.h / 2 };
}

export function boxOfSize({ width, height }: Size): Box {
  return { x: 0, y: 0, w: width, h: height };
}

export function growBox({ x, y, w, h }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

export function boxContains(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h;
}

/** From 0–1 coordinates to pixels. */
export function scalePoint({ x, y }: Point, { width, height }: Size): Point {
  return { x: x * width, y: y * height };
}

export function scaleBox({ x, y, w, h }: Box, { width, height }: Size): Box {
  return { x: x * width, y: y * height, w: w * width, h: h * height };
}

/** The size reduced, never enlarged, so that its long side is at most `limit`. */
export function limitSize({ width, height }: Size, limit: number): Size {
  const scale = Math.min(1, limit / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
