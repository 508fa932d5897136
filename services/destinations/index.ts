import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Failure } from '@/domain/failure';
import type { Destinations } from '@/domain/ports';
import { namingFullDisk } from '@/services/files/disk';
import { writeNamedTemporary } from '@/services/files/temporary';

/** Android reports a share as done while the other app may still be reading the file. */
const SHARED_FILE_LIFE_MS = 10 * 60_000;

const ADD_ONLY = true;

export const destinations: Destinations = {
  async saveToPhotos({ name, mimeType, bytes }) {
    const { granted } = await requestPermissionsAsync(ADD_ONLY);
    if (!granted) throw new Failure('photosDenied');
    const { uri, release } = await writeNamedTemporary(name, bytes);
    try {
      await namingFullDisk(() => Asset.create(uri), bytes.length);
    } catch (error) {
      // Photos gives no stable code for a format that it will not take, and takes all but WebP.
      const refused = mimeType === 'image/webp' && !(error instanceof Failure);
      throw refused ? new Failure('formatRefused', error) : error;
    } finally {
      release();
    }
  },

  async share({ name, mimeType, bytes }, { x, y, w, h }) {
    const { uri, release } = await writeNamedTemporary(name, bytes);
    try {
      await shareAsync(uri, { mimeType, anchor: { x, y, width: w, height: h } });
    } catch (error) {
      release();
      throw error;
    }
    setTimeout(release, SHARED_FILE_LIFE_MS);
  },

  offer: ({ name, bytes }) => writeNamedTemporary(name, bytes),
};
