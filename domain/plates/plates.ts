import { boundsOf, clamp, cornersOf, rotatePoint } from '../geometry';
import type { Box, Point, Size } from '../geometry';
import type { TextRect } from './words';

const RATIO = { min: 2, max: 6 };
/** From the text to the plate's rim, in text heights. */
const RIM = { ends: 0.4, sides: 0.5 };

export interface Plate {
  bbox: Box;
  confidence: number;
}

function cornersOfRect({ centre, w, h, angleDeg }: TextRect): Point[] {
  return cornersOf({ x: -w / 2, y: -h / 2, w, h })
    .map((corner) => rotatePoint(corner, angleDeg))
    .map(({ x, y }) => ({ x: x + centre.x, y: y + centre.y }));
}

/** The rectangle around several, at the widest one's angle. */
function enclose(rects: TextRect[]): TextRect {
  const { angleDeg } = rects.reduce((widest, rect) => (rect.w > widest.w ? rect : widest));
  const { x, y, w, h } = boundsOf(
    rects.flatMap(cornersOfRect).map((p) => rotatePoint(p, -angleDeg)),
  );
  const confidence = Math.max(...rects.map((rect) => rect.confidence));
  return {
    centre: rotatePoint({ x: x + w / 2, y: y + h / 2 }, angleDeg),
    w,
    h,
    angleDeg,
    confidence,
  };
}

/** How two rectangles lie to each other, along and across the wider one's text. */
function compare(a: TextRect, b: TextRect) {
  const between = { x: b.centre.x - a.centre.x, y: b.centre.y - a.centre.y };
  const offset = rotatePoint(between, -(a.w > b.w ? a : b).angleDeg);
  const height = Math.max(a.h, b.h);
  return {
    along: Math.abs(offset.x),
    across: Math.abs(offset.y),
    height,
    heightRatio: Math.min(a.h, b.h) / height,
  };
}

function shareLine(a: TextRect, b: TextRect): boolean {
  const { along, across, height, heightRatio } = compare(a, b);
  return heightRatio > 0.5 && across < 0.5 * height && along - (a.w + b.w) / 2 < 0.6 * height;
}

function areStacked(a: TextRect, b: TextRect): boolean {
  const { along, across, height, heightRatio } = compare(a, b);
  const aligned = along < 0.35 * Math.max(a.w, b.w);
  return heightRatio > 0.6 && aligned && across - (a.h + b.h) / 2 < 0.3 * height;
}

function overlapByHalf({ bbox: a }: Plate, { bbox: b }: Plate): boolean {
  const w = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const h = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return w > 0 && h > 0 && w * h >= Math.min(a.w * a.h, b.w * b.h) / 2;
}

/** Groups the items that are linked, directly or through others. */
function cluster<T>(items: T[], linked: (a: T, b: T) => boolean): T[][] {
  return items.reduce<T[][]>((groups, item) => {
    const touched = groups.filter((group) => group.some((other) => linked(item, other)));
    return [...groups.filter((group) => !touched.includes(group)), [...touched.flat(), item]];
  }, []);
}

function hasPlateShape({ w, h }: TextRect): boolean {
  return w >= RATIO.min * h && w <= RATIO.max * h;
}

/** Words join into a line, unless that would make a plate too long to count as one. */
function joinLines(words: TextRect[]): TextRect[] {
  return cluster(words, shareLine).flatMap((group) => {
    const line = enclose(group);
    return hasPlateShape(line) ? [line] : group;
  });
}

/** The upright box over a line's whole plate, which may have a second row. */
function coverPlate(line: TextRect, lines: TextRect[]): Plate {
  const rows = [line, ...lines.filter((other) => other !== line && areStacked(line, other))];
  const height = Math.max(...rows.map((row) => row.h));
  const text = enclose(rows);
  const w = text.w + 2 * RIM.ends * height;
  const h = text.h + 2 * RIM.sides * height;
  return { bbox: boundsOf(cornersOfRect({ ...text, w, h })), confidence: line.confidence };
}

/** The plates among the words of a photo of this size, as 0–1 boxes, the surest first. */
export function findPlates(words: TextRect[], { width, height }: Size): Plate[] {
  const lines = joinLines(words);
  const plates = lines.filter(hasPlateShape).map((line) => coverPlate(line, lines));
  return cluster(plates, overlapByHalf)
    .map((group) => ({
      bbox: boundsOf(
        group
          .flatMap((plate) => cornersOf(plate.bbox))
          .map(({ x, y }) => ({ x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) })),
      ),
      confidence: Math.max(...group.map((plate) => plate.confidence)),
    }))
    .filter(({ bbox }) => bbox.w > 0 && bbox.h > 0)
    .sort((a, b) => b.confidence - a.confidence);
}
