import { Failure } from '@/domain/failure';
import { limitSize, type Size } from '@/domain/geometry';
import { LONG_SIDE } from '@/domain/limits';
import { LOGOS_FOLDER, projectFolder } from '@/domain/paths';
import type { FileStore, ImageStore } from '@/domain/ports';
import { inspect } from './inspect';
import type { Codec, Content, Conversion, Master } from './types';

/** Halving is the quickest way to reduce, and a 12 MP photo's half is within this of the limit. */
const NEAR_ENOUGH = 0.95;

function previewSize(source: Size): Size {
  const half = { width: source.width / 2, height: source.height / 2 };
  const share = Math.max(half.width, half.height) / LONG_SIDE.preview;
  const exact = Number.isInteger(half.width) && Number.isInteger(half.height);
  return exact && share >= NEAR_ENOUGH && share <= 1 ? half : limitSize(source, LONG_SIDE.preview);
}

export function imageStore(files: FileStore, codec: Codec, newId: () => string): ImageStore {
  async function decode(content: Content, conversion: Omit<Conversion, 'type'>): Promise<Master> {
    try {
      const type = await inspect(codec, content);
      const master = await codec.decode(content, { type, ...conversion });
      // Only Apple's systems read TIFF and the raw formats built on it.
      if (!master) throw new Failure(type === 'tiff' ? 'notAnImage' : 'damagedImage');
      return master;
    } finally {
      codec.release(content);
    }
  }

  async function keepCopy(stem: string, content: Content, longSide: number, lossless: boolean) {
    const master = await decode(content, { longSide, lossless });
    const path = `${stem}.${master.extension}`;
    await files.write(path, await master.encode(limitSize(master, longSide)).finally(master.close));
    return path;
  }

  return {
    async importPhoto({ content }, projectId, onPreview) {
      const master = await decode(content, { longSide: LONG_SIDE.source, lossless: false });
      const folder = projectFolder(projectId);
      const size = limitSize(master, LONG_SIDE.source);
      const source = {
        ...size,
        path: `${folder}/source.${master.extension}`,
        previewPath: `${folder}/preview.${master.extension}`,
      };
      try {
        await files.write(source.previewPath, await master.encode(previewSize(size)));
        await onPreview?.(source);
        await files.write(source.path, await master.encode(size));
        return source;
      } catch (error) {
        // The first error names the cause; what cannot be removed now is swept at the next launch.
        await files.remove(folder).catch(() => {});
        throw error;
      } finally {
        master.close();
      }
    },

    importLogo: ({ content }) =>
      keepCopy(`${LOGOS_FOLDER}/${newId()}`, content, LONG_SIDE.logo, true),

    async saveThumbnail(png, projectId) {
      const stem = `${projectFolder(projectId)}/thumbnail-${newId()}`;
      return keepCopy(stem, await codec.hold(png), LONG_SIDE.thumbnail, false);
    },

    discard: async ({ content }) => codec.release(content),
  };
}
