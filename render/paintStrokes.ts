import { scalePoint, type Size } from '@/domain/geometry';
import type { Stroke } from '@/domain/project';
import { BlendMode, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@/render/skia';
import type { SkCanvas, SkPaint } from '@/render/skia';
import { scoped } from './scope';

/** In the source's pixels. Restoring lays down `ink`; erasing clears whatever is there. */
export function paintStrokes(
  canvas: SkCanvas,
  strokes: readonly Stroke[],
  source: Size,
  ink: SkPaint,
): void {
  for (const { brush, width, points } of strokes) {
    if (points.length === 0) continue;
    scoped((own) => {
      const paint = own(ink.copy());
      paint.setBlendMode(brush === 'erase' ? BlendMode.Clear : BlendMode.Src);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      paint.setStrokeWidth(width * Math.min(source.width, source.height));

      const trail = points.map((point) => scalePoint(point, source));
      // The line to the first point has no length, and makes a tap leave a dot.
      const path = own(Skia.PathBuilder.Make()).moveTo(trail[0].x, trail[0].y);
      for (const { x, y } of trail) path.lineTo(x, y);
      canvas.drawPath(own(path.detach()), paint);
    });
  }
}
