import { scaleBox, type Point } from '@/domain/geometry';
import type { FileStore, FontSource, Mask } from '@/domain/ports';
import type { Composition, Source, TextOverlay } from '@/domain/project';
import { activeStrokes } from '@/domain/scene';
import type { SkImage, SkTypeface } from '@/render/skia';
import type { Artwork } from './artwork';
import { blurPatchImage } from './blurPatch';
import { imageOfMask, subjectOutline, unionOf } from './coverage';
import { decodeImage } from './decodeImage';
import { sizeOf } from './drawing';
import { edgeColoursOf } from './edgeColours';
import { loadFace, typeset } from './lettering';
import { smoothMatte, refineEdge, type Matte } from './matte';
import { inThisThread, type Offload } from './offload';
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
  /** Also ends the artwork of a call in flight. The shelf can be used again. */
  dispose(): void;
}

/** The masks as the models left them. */
interface Coverage {
  key: string;
  matte: Matte;
}

const imageKey = (path: string) => `image ${path}`;

/** Makes what a scene is painted with, and remakes a part only when its inputs change. */
export function createShelf(
  files: Pick<FileStore, 'read'>,
  fonts: FontSource,
  offload: Offload = inThisThread,
): Shelf {
  const parts = createParts();
  let roughMasks = { count: 0, last: null as Mask | null };
  let framed: { inputs: unknown[]; outline: readonly Point[] } | null = null;
  let call: { abandoned: boolean } | null = null;

  const imageAt = (path: string) =>
    parts.load(imageKey(path), async () => decodeImage(await files.read(path), offload));

  async function coverageFor({ maskPaths, roughMask }: ArtworkRequest): Promise<Coverage | null> {
    const key = `masks ${JSON.stringify(maskPaths)}`;
    if (maskPaths) {
      const read = () => Promise.all(maskPaths.map((path) => files.read(path)));
      return { key, matte: await parts.load(key, async () => smoothMatte(unionOf(await read()))) };
    }
    if (!roughMask) return null;
    if (roughMask !== roughMasks.last)
      roughMasks = { count: roughMasks.count + 1, last: roughMask };
    const roughKey = `rough ${roughMasks.count}`;
    return {
      key: roughKey,
      matte: parts.keep(roughKey, () => smoothMatte(imageOfMask(roughMask))),
    };
  }

  function matteFor({ key, matte }: Coverage, edgePx: number): Matte {
    const { refined } = parts.keep(`edge ${edgePx} ${key}`, () => {
      performance.mark('matte');
      const made = edgePx > 0 ? refineEdge(matte, edgePx) : null;
      return { refined: made, dispose: () => made?.dispose() };
    });
    return refined ?? matte;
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
      faces.set(id, await Promise.all((await fonts.facesFor(text)).map(loadFace)));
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
    // Whatever is worked out from the photo uses the reduced copy, so preview and export agree.
    const preview = await imageAt(source.previewPath);
    const photo = draft ? preview : await imageAt(source.path);
    // A thumbnail must not push out the photo that an export will need.
    parts.spare(imageKey(source.path));
    const coverage = await coverageFor(request);
    const logo = composition.watermark && (await imageAt(composition.watermark.logoPath));
    const paragraphOf = await letteringFor(composition.labels);
    return {
      photo: photo.image,
      matte: coverage && matteFor(coverage, composition.edgeRefinePx),
      // A rough mask is too coarse for this, and a photo's own cut-out has no old background.
      edgeColours:
        coverage && request.maskPaths && preview.opaque
          ? parts.keep(`colours ${source.previewPath} ${coverage.key}`, () =>
              edgeColoursOf(preview.image, coverage.matte),
            )
          : null,
      outline: outlineFor(request, coverage?.matte.image ?? null),
      blurPatches: composition.blurRegions
        .filter(({ enabled, bbox }) => enabled && bbox.w > 0 && bbox.h > 0)
        .map((region) => ({
          box: scaleBox(region.bbox, source),
          image: parts.keep(
            `blur ${JSON.stringify([source.previewPath, region.bbox, region.strength])}`,
            () => blurPatchImage(preview.image, source, region),
          ),
        })),
      logo: logo && logo.image,
      logoSize: logo && sizeOf(logo.image),
      paragraphOf,
      measureLabel(label, wrapWidth) {
        const paragraph = paragraphOf(label, wrapWidth);
        const width = Math.max(1, paragraph.getLongestLine());
        return { width, height: Math.max(1, paragraph.getHeight()) };
      },
    };
  }

  function empty(): void {
    framed = null;
    parts.clear();
  }

  return {
    async prepare(request) {
      const current = (call = { abandoned: false });
      try {
        const artwork = await gather(request);
        parts.sweep();
        return artwork;
      } finally {
        call = null;
        if (current.abandoned) empty();
      }
    },
    dispose() {
      // A call in flight is still using the parts, and empties the shelf when it ends.
      if (call) call.abandoned = true;
      else empty();
    },
  };
}
