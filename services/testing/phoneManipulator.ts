// A stand-in for expo-image-manipulator on iOS: upright pixels that keep their colour profile.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { File, phone } from './phoneDisk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' } as const;

/** Native bitmaps that have not been released. */
export const held = new Set<object>();

function hold<T extends object>(members: T) {
  const shared = { ...members, release: (): boolean => held.delete(shared) };
  held.add(shared);
  return shared;
}

const imageRef = (png: Uint8Array) =>
  hold({
    png,
    async saveAsync({ format, compress }: { format: 'jpeg' | 'png'; compress: number }) {
      const options = format === 'jpeg' ? { quality: compress * 100 } : {};
      const bytes = await sharp(png).keepIccProfile().toFormat(format, options).toBuffer();
      if (bytes.length > phone.freeBytes) throw new Error('Writing image data failed');
      return { uri: phone.put(`Caches/ImageManipulator/${randomUUID()}.${format}`, bytes) };
    },
  });

export const ImageManipulator = {
  manipulate: (source: string | { png: Uint8Array }, bounds: Record<string, number>) =>
    hold({
      renderAsync: async () =>
        imageRef(
          await sharp(typeof source === 'string' ? await new File(source).bytes() : source.png)
            .autoOrient()
            .resize(bounds.maxWidth, bounds.maxHeight, { fit: 'inside', withoutEnlargement: true })
            .keepIccProfile()
            .png()
            .toBuffer(),
        ),
    }),
};
