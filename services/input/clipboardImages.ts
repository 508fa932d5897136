import { getImageAsync } from 'expo-clipboard';
import type { IncomingFile } from '@/domain/ports';
import { temporaryFile } from './temporaryFile';

export async function clipboardImages(): Promise<IncomingFile[]> {
  // PNG keeps transparency. Android rejects when the copying app has withdrawn its image.
  const image = await getImageAsync({ format: 'png' }).catch(() => null);
  if (!image) return [];
  const base64 = image.data.slice(image.data.indexOf(',') + 1);
  return [await temporaryFile('image.png', (file) => file.write(base64, { encoding: 'base64' }))];
}
