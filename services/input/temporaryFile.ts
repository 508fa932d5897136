import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { IncomingFile } from '@/domain/ports';

/** A file that could not be filled is handed on all the same: import refuses it by name. */
export async function temporaryFile(
  name: string,
  fill: (file: File) => Promise<void>,
): Promise<IncomingFile> {
  const file = new File(Paths.cache, 'incoming', randomUUID());
  try {
    file.parentDirectory.create({ idempotent: true });
    await fill(file);
  } catch (error) {
    console.error(error);
    if (file.exists) file.delete();
  }
  return { name, content: file.uri };
}
