import { distance, growBox } from '@/domain/geometry';
import type { PlacedArrow, PlacedLabel, PlacedWatermark } from '@/domain/scene';
import { MipmapMode, Skia, type SkCanvas, type SkImage } from '@/render/skia';
import type { Artwork } from './artwork';
import { beginFade, colourPaint, isolated, rectOf, shaderPaint, stretched } from './drawing';

const PLATE_ROUNDING = 0.12;
/** An arrowhead's length, in thicknesses. */
const HEAD_LENGTH = 4.5;
/** A thin arrow keeps the head of one this thick, or the head would not show. */
const THINNEST_HEAD_PX = 5;

export function paintWatermark(canvas: SkCanvas, mark: PlacedWatermark, logo: SkImage): void {
  isolated(canvas, (own) => {
    const { plate, background } = mark;
    beginFade(canvas, own, mark.opacity, growBox(plate, 1));
    if (background !== 'none') {
      const radius = PLATE_ROUNDING * Math.min(plate.w, plate.h);
      const rounded = { rect: rectOf(plate), rx: radius, ry: radius };
      canvas.drawRRect(rounded, colourPaint(own, background));
    }
    const shader = stretched(own, logo, mark.logo, MipmapMode.Linear);
    canvas.drawRect(rectOf(mark.logo), shaderPaint(own, shader));
  });
}

export function paintArrow(canvas: SkCanvas, { arrow, tail, tip, thickness }: PlacedArrow): void {
  const length = distance(tail, tip);
  const double = arrow.head === 'double';
  const fullHead = HEAD_LENGTH * thickness * Math.max(1, THINNEST_HEAD_PX / arrow.thicknessPx);
  const head = Math.min(fullHead, length * (double ? 0.4 : 0.7));
  const shaft = thickness / 2;
  const barb = Math.max(shaft, head * 0.45);

  // One side of an arrow that lies along the x axis, from tail to tip.
  const start = double
    ? [Skia.Point(0, 0), Skia.Point(head, barb), Skia.Point(head, shaft)]
    : [Skia.Point(0, shaft)];
  const end = [Skia.Point(length - head, shaft), Skia.Point(length - head, barb)];
  const side = [...start, ...end, Skia.Point(length, 0)];
  const mirrored = side.map(({ x, y }) => Skia.Point(x, -y)).reverse();

  isolated(canvas, (own) => {
    canvas.translate(tail.x, tail.y);
    canvas.rotate((Math.atan2(tip.y - tail.y, tip.x - tail.x) * 180) / Math.PI, 0, 0);
    const shape = own(Skia.PathBuilder.Make()).addPoly([...side, ...mirrored], true);
    canvas.drawPath(own(shape.detach()), colourPaint(own, arrow.color));
  });
}

export function paintLabel(canvas: SkCanvas, placed: PlacedLabel, artwork: Artwork): void {
  const { label, box, wrapWidth, scale } = placed;
  isolated(canvas, () => {
    canvas.translate(box.x + box.w / 2, box.y);
    canvas.scale(scale, scale);
    artwork.paragraphOf(label, wrapWidth).paint(canvas, -wrapWidth / 2, 0);
  });
}
