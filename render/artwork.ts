import type { TextOverlay } from '@/domain/project';
import type { Measures } from '@/domain/scene';
import type { SkImage, SkParagraph } from '@/render/skia';
import type { BlurPatch } from './blurPatch';
import type { Matte } from './matte';

/** The pixels and type that a scene is painted with. It is good until the shelf gives the next. */
export interface Artwork extends Measures {
  photo: SkImage;
  /** Null when the whole photo is the subject. */
  matte: Matte | null;
  /** The subject's own colours, to lay over its rim where the old background shows. */
  edgeColours: SkImage | null;
  blurPatches: BlurPatch[];
  logo: SkImage | null;
  paragraphOf(label: TextOverlay, wrapWidth: number): SkParagraph;
}
