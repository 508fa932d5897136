import { boxOfSize, type Size } from '@/domain/geometry';
import { TRANSPARENT, WHITE } from '@/domain/project';
import type { Scene } from '@/domain/scene';
import type { Projection } from '@/domain/viewport';
import type { Artwork } from '../artwork';
import { colourPaint, drawnImage, isolated, rectOf, shaderPaint } from '../drawing';
import { paintScene, type PaintOptions } from '../paintScene';
import { scoped } from '../scope';
import { ClipOp, FilterMode, MipmapMode, Skia, TileMode } from '@/render/skia';
import type { SkCanvas, SkPicture, SkRect } from '@/render/skia';

const CHECK_SIDE = 10;

export function recordPicture(size: Size, draw: (canvas: SkCanvas) => void): SkPicture {
  return scoped((own) => {
    const recorder = own(Skia.PictureRecorder());
    draw(recorder.beginRecording(rectOf(boxOfSize(size))));
    return recorder.finishRecordingAsPicture();
  });
}

function paintCheckerboard(canvas: SkCanvas, rect: SkRect): void {
  isolated(canvas, (own) => {
    const tile = drawnImage({ width: 2, height: 2 }, (pixels) => {
      const grey = colourPaint(own, '#DCDCDC');
      pixels.clear(Skia.Color(WHITE));
      for (const at of [0, 1]) pixels.drawRect({ x: at, y: at, width: 1, height: 1 }, grey);
    });
    const { Repeat } = TileMode;
    const place = own(Skia.Matrix([CHECK_SIDE, 0, rect.x, 0, CHECK_SIDE, rect.y, 0, 0, 1]));
    const checks = own(tile).makeShaderOptions(
      Repeat,
      Repeat,
      FilterMode.Nearest,
      MipmapMode.None,
      place,
    );
    canvas.drawRect(rect, shaderPaint(own, own(checks)));
  });
}

/** The scene where the stage shows it, over a checkerboard that no file ever gets. */
export function paintSheet(
  canvas: SkCanvas,
  scene: Scene,
  artwork: Artwork,
  { scale, offset }: Projection,
  options: PaintOptions,
): void {
  const rect = { ...offset, width: scene.size.width * scale, height: scene.size.height * scale };
  isolated(canvas, (own) => {
    const rim = { x: rect.x - 1, y: rect.y - 1, width: rect.width + 2, height: rect.height + 3 };
    canvas.drawRect(rim, colourPaint(own, '#0000001A'));
    if (scene.canvasColor === TRANSPARENT) paintCheckerboard(canvas, rect);
    canvas.translate(offset.x, offset.y);
    canvas.scale(scale, scale);
    paintScene(canvas, scene, artwork, options);
  });
}

/** Covers the part of the stage that the wipe has not reached with the picture from before it. */
export function paintWipe(
  canvas: SkCanvas,
  before: SkPicture,
  sheet: SkRect,
  progress: number,
  rightToLeft: boolean,
): void {
  const line = sheet.x + sheet.width * (rightToLeft ? 1 - progress : progress);
  const width = sheet.width * (1 - progress);
  isolated(canvas, () => {
    canvas.clipRect({ ...sheet, x: rightToLeft ? sheet.x : line, width }, ClipOp.Intersect, false);
    canvas.drawPicture(before);
  });
  isolated(canvas, (own) => {
    canvas.drawRect({ ...sheet, x: line - 6, width: 12 }, colourPaint(own, '#758C7155'));
    canvas.drawRect({ ...sheet, x: line - 1.5, width: 3 }, colourPaint(own, WHITE));
  });
}
