import type { Point } from '@/domain/geometry';
import { WHITE } from '@/domain/project';
import { colourPaint, isolated } from '../drawing';
import type { Own } from '../scope';
import { PaintStyle, StrokeCap, type SkCanvas, type SkPaint } from '@/render/skia';

const SELECTION = '#5C6E58';
const GUIDE = '#D6336C';
const HANDLE_RADIUS = 6;

/** What the stage draws over the scene to help the hand, in stage points. */
export interface Marks {
  outlines: { points: Point[]; handles: boolean; strong: boolean }[];
  guides: [Point, Point][];
  brush: { centre: Point; radius: number } | null;
}

function pen(own: Own, colour: string, width: number): SkPaint {
  const paint = colourPaint(own, colour);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeWidth(width);
  return paint;
}

/** Every line has a white edge, so that it shows on any photo. */
export function paintMarks(canvas: SkCanvas, { outlines, guides, brush }: Marks): void {
  isolated(canvas, (own) => {
    const line = (a: Point, b: Point, paint: SkPaint): void =>
      canvas.drawLine(a.x, a.y, b.x, b.y, paint);

    for (const [from, to] of guides) line(from, to, pen(own, GUIDE, 1));
    for (const { points, handles, strong } of outlines) {
      const width = strong ? 2 : 1;
      const ink = pen(own, SELECTION, width);
      // An arrow's line would only hide the arrow.
      const sides = points.length > 2 ? points : [];
      for (const paint of [pen(own, WHITE, width + 2), ink]) {
        sides.forEach((point, at) => line(point, points[(at + 1) % points.length], paint));
      }
      for (const { x, y } of handles ? points : []) {
        canvas.drawCircle(x, y, HANDLE_RADIUS, colourPaint(own, WHITE));
        canvas.drawCircle(x, y, HANDLE_RADIUS, ink);
      }
    }
    if (brush) {
      for (const paint of [pen(own, WHITE, 3.5), pen(own, SELECTION, 1.5)]) {
        canvas.drawCircle(brush.centre.x, brush.centre.y, brush.radius, paint);
      }
    }
  });
}
