import type { File } from 'expo-file-system';
import type { IncomingFile } from '@/domain/ports';
import { newTemporaryFile } from '@/services/files/temporary';

/** A file that could not be filled is handed on all the same: import refuses it by name. */
export async function temporaryFile(
  name: string,
  fill: (file: File) => Promise<void>,
): Promise<IncomingFile> {
  const file = newTemporaryFile();
  try {
    file.parentDirectory.create({ idempotent: true });
    await fill(file);
  } catch (error) {
    console.error(error);
    if (file.exists) file.delete();
  }
  return { name, content: file.uri };
}
