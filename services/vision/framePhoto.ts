import type { Offload } from '@/render/offload';
import { Skia } from '@/render/skia';
import type { Frame, FramedPhoto } from './frames';
import { frameWithSkia } from './skiaPixels';

/** Decodes once, for frames from large to small. Null when the bytes are no image. */
export function framePhoto(
  file: Uint8Array,
  frames: Frame[],
  offload: Offload,
): Promise<FramedPhoto[] | null> {
  return offload(frameWithSkia, Skia, file, frames);
}
