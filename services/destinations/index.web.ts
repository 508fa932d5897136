import type { Destinations, ExportedFile } from '@/domain/ports';
import { objectUrl } from '@/services/files/objectUrl';

/** The browser reads a download's address some time after the click, and does not say when. */
const DOWNLOAD_LIFE_MS = 60_000;

const toFile = ({ name, mimeType, bytes }: ExportedFile) =>
  new File([bytes as BlobPart], name, { type: mimeType });

function download(file: File): void {
  const { uri, release } = objectUrl(file);
  Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
  setTimeout(release, DOWNLOAD_LIFE_MS);
}

export const destinations: Destinations = {
  saveToPhotos: async (exported) => download(toFile(exported)),

  async share(exported) {
    const file = toFile(exported);
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    try {
      await navigator.share({ files: [file] });
    } catch (error) {
      const { name } = error as DOMException;
      // A long export can outlast the tap that allowed sharing.
      if (name === 'NotAllowedError') download(file);
      else if (name !== 'AbortError') throw error;
    }
  },

  offer: async (exported) => objectUrl(toFile(exported)),
};
