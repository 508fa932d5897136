import type { TextOverlay } from '@/domain/project';
import type { Measures } from '@/domain/scene';
import type { SkImage, SkParagraph } from '@/render/skia';
import type { BlurPatch } from './blurPatch';

/** The pixels and type that a scene is painted with. It is good until the shelf gives the next. */
export interface Artwork extends Measures {
  photo: SkImage;
  /** Its alpha, stretched over the photo, is the subject. Null when the whole photo is. */
  matte: SkImage | null;
  /** The subject's own colours, to lay over its rim where the old background shows. */
  edgeColours: SkImage | null;
  blurPatches: BlurPatch[];
  logo: SkImage | null;
  paragraphOf(label: TextOverlay, wrapWidth: number): SkParagraph;
}
