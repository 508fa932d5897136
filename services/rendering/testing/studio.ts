import sharp from 'sharp';
import { DEFAULT_COMPOSITION } from '@/domain/defaults';
import { Failure } from '@/domain/failure';
import type { Size } from '@/domain/geometry';
import type { RenderJob } from '@/domain/ports';
import type { Composition, FrameSettings } from '@/domain/project';
import { buildScene } from '@/domain/scene';
import { drawnImage } from '@/render/drawing';
import { paintScene, type PaintOptions } from '@/render/paintScene';
import { createShelf, type Artwork } from '@/render/shelf';
import { decode } from '@/tests/support/pixels';
import { createNodeRenderer, nodeFonts } from '.';

export function drawing({ width, height }: Size, shapes: string) {
  const size = `width="${width}" height="${height}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`));
}

export const ground = (colour: string) => `<rect width="100%" height="100%" fill="${colour}"/>`;

export type Changes = Partial<Omit<Composition, 'frame'>> & { frame?: Partial<FrameSettings> };

export function composed(changes: Changes = {}): Composition {
  const frame = { ...DEFAULT_COMPOSITION.frame, ...changes.frame };
  return { ...DEFAULT_COMPOSITION, ...changes, frame };
}

interface Setting {
  size?: Size;
  /** SVG shapes, in the photo's pixels. */
  photo: string;
  masks?: string[];
  /** How blurred the masks are, in their own pixels. */
  softness?: number;
}

/** A drawn photo with its masks, and a renderer that reads them. */
export async function createStudio({ size = { width: 800, height: 600 }, ...setting }: Setting) {
  const disk = new Map<string, Uint8Array>();
  const put = async (path: string, image: ReturnType<typeof sharp>) => {
    disk.set(path, new Uint8Array(await image.png({ compressionLevel: 1 }).toBuffer()));
    return path;
  };
  const photo = drawing(size, setting.photo);
  const opaque = (await photo.stats()).isOpaque;
  const path = await put('photo', opaque ? photo.removeAlpha() : photo);
  const source = { ...size, path, previewPath: path };

  const stretch = `scale(${1024 / size.width} ${1024 / size.height})`;
  const putMask = (shapes: string, at: number) => {
    const mask = drawing({ width: 1024, height: 1024 }, `<g transform="${stretch}">${shapes}</g>`);
    return put(`mask${at}`, setting.softness ? mask.blur(setting.softness) : mask);
  };
  const maskPaths = setting.masks ? await Promise.all(setting.masks.map(putMask)) : null;

  const files = {
    async read(name: string) {
      const bytes = disk.get(name);
      if (!bytes) throw new Failure('missingFile');
      return bytes;
    },
  };
  const renderer = createNodeRenderer(files);
  const job = (changes?: Changes, options?: Partial<RenderJob>): RenderJob => ({
    source,
    maskPaths,
    composition: composed(changes),
    size: { width: 500, height: 500 },
    format: 'png',
    quality: 90,
    draft: false,
    ...options,
  });
  const file = async (...order: Parameters<typeof job>) =>
    (await renderer.render(job(...order))).bytes;
  const pixels = async (...order: Parameters<typeof job>) => decode(await file(...order));
  /** What the painter alone makes of a job, with parts of the artwork replaced. */
  async function painted(
    changes: Changes,
    options: Partial<RenderJob>,
    parts: Partial<Artwork>,
    paint?: PaintOptions,
  ) {
    const order = job(changes, options);
    const shelf = createShelf(files, nodeFonts);
    const artwork = { ...(await shelf.prepare(order)), ...parts };
    const scene = buildScene(order.composition, source, order.size, artwork);
    const image = drawnImage(order.size, (canvas) => paintScene(canvas, scene, artwork, paint));
    const png = image.encodeToBytes();
    image.dispose();
    shelf.dispose();
    return decode(png);
  }

  return { disk, put, files, renderer, job, file, pixels, painted };
}
