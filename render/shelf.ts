import { scaleBox, type Point } from '@/domain/geometry';
import type { FileStore, FontSource, Mask } from '@/domain/ports';
import type { Composition, Source, TextOverlay } from '@/domain/project';
import { activeStrokes } from '@/domain/scene';
import type { SkImage, SkTypeface } from '@/render/skia';
import type { Artwork } from './artwork';
import { blurPatchImage } from './blurPatch';
import { imageOfMask, subjectOutline, unionOf } from './coverage';
import { decodePhoto, unpackHere, type Unpack } from './decode';
import { sizeOf } from './drawing';
import { loadFace, typeset } from './lettering';
import { refineEdge } from './matte';
import { createParts } from './parts';

export type { Artwork };

export interface ArtworkRequest {
  source: Source;
  /** The kept objects' masks; null when the whole photo is the subject. */
  maskPaths: string[] | null;
  /** Stands in while there are no masks. */
  roughMask?: Mask | null;
  composition: Composition;
  /** Use the reduced copy of the photo. */
  draft: boolean;
  /** Keep the last outline, so that the frame does not move under a brush. */
  holdOutline?: boolean;
}

export interface Shelf {
  /** One call at a time. When it resolves, the artwork before it must no longer be painted. */
  prepare(request: ArtworkRequest): Promise<Artwork>;
  dispose(): void;
}

/** Makes what a scene is painted with, and remakes a part only when its inputs change. */
export function createShelf(
  files: Pick<FileStore, 'read'>,
  fonts: FontSource,
  unpack: Unpack = unpackHere,
): Shelf {
  const parts = createParts();
  let roughMasks = { count: 0, last: null as Mask | null };
  let framed: { inputs: unknown[]; outline: readonly Point[] } | null = null;
  let disposals = 0;

  const imageAt = (path: string) =>
    parts.load(`image ${path}`, async () => decodePhoto(await files.read(path), unpack));

  async function coverageFor({ maskPaths, roughMask }: ArtworkRequest) {
    const key = `masks ${JSON.stringify(maskPaths)}`;
    if (maskPaths) {
      const read = () => Promise.all(maskPaths.map((path) => files.read(path)));
      return { key, image: await parts.load(key, async () => unionOf(await read())) };
    }
    if (!roughMask) return null;
    if (roughMask !== roughMasks.last)
      roughMasks = { count: roughMasks.count + 1, last: roughMask };
    const roughKey = `rough ${roughMasks.count}`;
    return { key: roughKey, image: parts.keep(roughKey, () => imageOfMask(roughMask)) };
  }

  function matteFor({ key, image }: { key: string; image: SkImage }, edgePx: number): SkImage {
    const matte = parts.keep(`matte ${edgePx} ${key}`, () => {
      performance.mark('matte');
      const refined = edgePx > 0 ? refineEdge(image, edgePx) : null;
      return { refined, dispose: () => refined?.dispose() };
    });
    return matte.refined ?? image;
  }

  function outlineFor(request: ArtworkRequest, coverage: SkImage | null): readonly Point[] {
    const strokes = activeStrokes(request.composition);
    const inputs = [coverage, strokes.length > 0 && strokes];
    const same = framed?.inputs.every((input, at) => input === inputs[at]);
    if (!framed || !(same || request.holdOutline)) {
      framed = { inputs, outline: subjectOutline(coverage, strokes, request.source) };
    }
    return framed.outline;
  }

  async function letteringFor(labels: TextOverlay[]): Promise<Artwork['paragraphOf']> {
    const faces = new Map<string, SkTypeface[]>();
    for (const { id, text } of labels) {
      const loaded: SkTypeface[] = [];
      for (const address of await fonts.facesFor(text)) {
        loaded.push(await parts.load(`face ${address}`, () => loadFace(address)));
      }
      faces.set(id, loaded);
    }
    const paragraphFor = (label: TextOverlay) => {
      const own = faces.get(label.id) ?? [];
      const key = `label ${own.length} ${label.color} ${label.sizePt} ${label.text}`;
      return parts.keep(key, () => typeset(label, own));
    };
    labels.forEach(paragraphFor);
    return (label, wrapWidth) => {
      const paragraph = paragraphFor(label);
      paragraph.layout(wrapWidth);
      return paragraph;
    };
  }

  async function gather(request: ArtworkRequest): Promise<Artwork> {
    const { source, composition, draft } = request;
    const photoPath = draft ? source.previewPath : source.path;
    const photo = await imageAt(photoPath);
    const coverage = await coverageFor(request);
    const logo = composition.watermark && (await imageAt(composition.watermark.logoPath));
    const paragraphOf = await letteringFor(composition.labels);
    return {
      photo,
      matte: coverage && matteFor(coverage, composition.edgeRefinePx),
      edgeColours: null,
      outline: outlineFor(request, coverage?.image ?? null),
      blurPatches: composition.blurRegions
        .filter(({ enabled, bbox }) => enabled && bbox.w > 0 && bbox.h > 0)
        .map((region) => ({
          box: scaleBox(region.bbox, source),
          image: parts.keep(
            `blur ${JSON.stringify([photoPath, region.bbox, region.strength])}`,
            () => blurPatchImage(photo, source, region),
          ),
        })),
      logo,
      logoSize: logo && sizeOf(logo),
      paragraphOf,
      measureLabel(label, wrapWidth) {
        const paragraph = paragraphOf(label, wrapWidth);
        const width = Math.max(1, paragraph.getLongestLine());
        return { width, height: Math.max(1, paragraph.getHeight()) };
      },
    };
  }

  return {
    async prepare(request) {
      const before = disposals;
      try {
        const artwork = await gather(request);
        parts.sweep();
        return artwork;
      } finally {
        if (disposals !== before) parts.clear();
      }
    },
    dispose() {
      disposals++;
      framed = null;
      parts.clear();
    },
  };
}
