import { Failure } from '@/domain/failure';
import { LONG_SIDE } from '@/domain/limits';
import { LOGOS_FOLDER, projectFolder } from '@/domain/paths';
import type { FileStore, ImageStore } from '@/domain/ports';
import { inspect } from './inspect';
import type { Codec, Content, EncodedImage } from './types';

export function imageStore(files: FileStore, codec: Codec, newId: () => string): ImageStore {
  async function consume(content: Content, longSides: number[], lossless = false) {
    try {
      const type = await inspect(codec, content);
      const copies = await codec.convert(content, { type, longSides, lossless });
      // Only Apple's systems read TIFF and the raw formats built on it.
      if (!copies) throw new Failure(type === 'tiff' ? 'notAnImage' : 'damagedImage');
      return copies;
    } finally {
      codec.release(content);
    }
  }

  async function keep(stem: string, { extension, bytes }: EncodedImage): Promise<string> {
    const path = `${stem}.${extension}`;
    await files.write(path, bytes);
    return path;
  }

  return {
    async importPhoto({ content }, projectId) {
      const [source, preview] = await consume(content, [LONG_SIDE.source, LONG_SIDE.preview]);
      const folder = projectFolder(projectId);
      try {
        return {
          width: source.width,
          height: source.height,
          path: await keep(`${folder}/source`, source),
          previewPath: await keep(`${folder}/preview`, preview),
        };
      } catch (error) {
        // The first error names the cause; what cannot be removed now is swept at the next launch.
        await files.remove(folder).catch(() => {});
        throw error;
      }
    },

    async importLogo({ content }) {
      const [logo] = await consume(content, [LONG_SIDE.logo], true);
      return keep(`${LOGOS_FOLDER}/${newId()}`, logo);
    },

    async saveThumbnail(png, projectId) {
      const [thumbnail] = await consume(await codec.hold(png), [LONG_SIDE.thumbnail]);
      return keep(`${projectFolder(projectId)}/thumbnail-${newId()}`, thumbnail);
    },

    discard: async ({ content }) => codec.release(content),
  };
}
