import { DEFAULT_COMPOSITION } from '@/domain/defaults';
import { Failure } from '@/domain/failure';
import { boxOfSize } from '@/domain/geometry';
import type { FileStore, FontSource, RenderJob, Rendering } from '@/domain/ports';
import type { Source } from '@/domain/project';
import { buildScene, type Scene } from '@/domain/scene';
import type { Format } from '@/domain/settings';
import type { Artwork } from '@/render/artwork';
import { rectOf } from '@/render/drawing';
import { paintScene } from '@/render/paintScene';
import { scoped } from '@/render/scope';
import { createShelf } from '@/render/shelf';
import { ImageFormat, Skia, type SkPicture } from '@/render/skia';
import type { Offload } from '@/render/offload';
import { drawBand, encode } from './raster';

const BAND_PIXELS = 4_000_000;
/** How much of the progress is drawing; encoding reports none. */
const DRAWING_SHARE = 0.7;

const ENCODINGS: Record<Format, ImageFormat> = {
  jpeg: ImageFormat.JPEG,
  png: ImageFormat.PNG,
  webp: ImageFormat.WEBP,
};

type Progress = (share: number) => void;

function record(scene: Scene, artwork: Artwork, flatten: boolean): SkPicture {
  return scoped((own) => {
    const recorder = own(Skia.PictureRecorder());
    const canvas = recorder.beginRecording(rectOf(boxOfSize(scene.size)));
    paintScene(canvas, scene, artwork, { flatten });
    return recorder.finishRecordingAsPicture();
  });
}

/** Turns jobs into files, one at a time. It takes and gives plain data, so it can be a worker. */
export function createPress(files: Pick<FileStore, 'read'>, fonts: FontSource, offload: Offload) {
  const shelf = createShelf(files, fonts, offload);

  async function print(picture: SkPicture, job: RenderJob, onProgress: Progress) {
    const { width, height } = job.size;
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Failure('outOfMemory');
    try {
      const band = { width, height: Math.ceil(BAND_PIXELS / width) };
      for (let top = 0; top < height; top += band.height) {
        await offload(drawBand, surface, picture, top, band);
        onProgress(DRAWING_SHARE * Math.min(1, (top + band.height) / height));
      }
      const bytes = await offload(encode, surface, ENCODINGS[job.format], job.quality);
      if (!bytes) throw new Failure('outOfMemory');
      return bytes;
    } finally {
      surface.dispose();
    }
  }

  return {
    async preload(source: Source): Promise<void> {
      await shelf.prepare({
        source,
        maskPaths: null,
        composition: DEFAULT_COMPOSITION,
        draft: false,
      });
    },

    async render(job: RenderJob, onProgress: Progress): Promise<Rendering> {
      const artwork = await shelf.prepare(job);
      const scene = buildScene(job.composition, job.source, job.size, artwork);
      const picture = record(scene, artwork, job.format === 'jpeg');
      try {
        return { bytes: await print(picture, job, onProgress), enlargement: scene.placement.scale };
      } finally {
        picture.dispose();
      }
    },

    async release(): Promise<void> {
      shelf.dispose();
    },
  };
}

export type Press = ReturnType<typeof createPress>;

/** Lends a press to one job. */
export type PressHost = <T>(job: (press: Press) => Promise<T>) => Promise<T>;
