import {
  discard,
  isJpeg,
  openBitmap,
  pixelsIn,
  redraw,
  type Drawable,
} from '@/render/browserCanvas';
import { framesOf, type Easel, type Frame, type FramedPhoto } from './frames';

const easel: Easel<Drawable> = {
  sizeOf: ({ width, height }) => ({ width, height }),
  redraw: (image, size, backdrop) => redraw(image, size, { backdrop }).canvas,
  read: pixelsIn,
  discard,
};

export async function framePhoto(file: Uint8Array, frames: Frame[]): Promise<FramedPhoto[] | null> {
  const photo = await openBitmap(file);
  return photo && framesOf(easel, photo, isJpeg(file), frames);
}
