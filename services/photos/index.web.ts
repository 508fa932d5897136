import type { IncomingFile, PhotoSources } from '@/domain/ports';

/** Browsers that cannot show HEIC leave it out of `image/*`. */
const ACCEPT = 'image/*,.heic,.heif,.avif';

/** Opens the chooser before it returns: browsers allow that only within the seller's tap. */
function choose(capture?: 'environment'): Promise<IncomingFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: ACCEPT,
    hidden: true,
  });
  if (capture) input.setAttribute('capture', capture);
  return new Promise((resolve) => {
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { name: file.name, content: file } : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no event to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

export const photos: PhotoSources = {
  pickPhoto: () => choose(),
  takePhoto: () => choose('environment'),
  pickFile: () => choose(),
  recoverPhoto: async () => null,
  // The chooser needs no permission, so nothing in the browser leads here.
  openSystemSettings: async () => {},
};
