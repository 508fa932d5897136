import { boxOfSize } from '@/domain/geometry';
import { TRANSPARENT, WHITE } from '@/domain/project';
import type { Scene } from '@/domain/scene';
import { ClipOp, Skia, type SkCanvas } from '@/render/skia';
import type { Artwork } from './artwork';
import { isolated, rectOf } from './drawing';
import { paintArrow, paintLabel, paintWatermark } from './paintOverlays';
import { paintGhost, paintSubject } from './paintSubject';

export interface PaintOptions {
  /** Put white under a transparent canvas, for a format that has no alpha. */
  flatten?: boolean;
  /** Show the removed part faintly. */
  ghost?: boolean;
  /** Let the subject reach into the padding. */
  unclipped?: boolean;
}

/** Paints the ground, and leaves the canvas clipped to its corners. */
function paintGround(canvas: SkCanvas, scene: Scene, flatten: boolean): void {
  const { size, canvasColor, cornerRadius } = scene;
  const rect = rectOf(boxOfSize(size));
  const opaque = canvasColor !== TRANSPARENT;
  canvas.clipRect(rect, ClipOp.Intersect, false);
  if (opaque ? cornerRadius > 0 : flatten) canvas.drawColor(Skia.Color(WHITE));
  if (cornerRadius > 0) {
    canvas.clipRRect({ rect, rx: cornerRadius, ry: cornerRadius }, ClipOp.Intersect, true);
  }
  if (opaque) canvas.drawColor(Skia.Color(canvasColor));
}

/** The one painter of preview, thumbnail and export. It draws in the scene's pixels. */
export function paintScene(
  canvas: SkCanvas,
  scene: Scene,
  artwork: Artwork,
  { flatten = false, ghost = false, unclipped = false }: PaintOptions = {},
): void {
  isolated(canvas, () => {
    paintGround(canvas, scene, flatten);
    isolated(canvas, () => {
      if (!unclipped) canvas.clipRect(rectOf(scene.inner), ClipOp.Intersect, false);
      if (ghost) paintGhost(canvas, scene, artwork);
      paintSubject(canvas, scene, artwork);
    });
    if (scene.watermark && artwork.logo) paintWatermark(canvas, scene.watermark, artwork.logo);
    for (const arrow of scene.arrows) paintArrow(canvas, arrow);
    for (const label of scene.labels) paintLabel(canvas, label, artwork);
  });
}
