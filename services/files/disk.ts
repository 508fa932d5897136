import { Directory, File, Paths } from 'expo-file-system';
import { Failure } from '@/domain/failure';

/** A file system refuses writes while it still reports this much as free. */
const RESERVE_BYTES = 200 * 2 ** 20;

/** Runs a write. Expo has no error code for a full disk, so the space that is left decides. */
export async function namingFullDisk<T>(write: () => Promise<T>, bytes = 0): Promise<T> {
  try {
    return await write();
  } catch (error) {
    const full = Paths.availableDiskSpace < bytes + RESERVE_BYTES;
    throw full && !(error instanceof Failure) ? new Failure('storageFull', error) : error;
  }
}

/** Deletes a file, or a folder with its contents, if it is there. */
export function deleteEntry(uri: string): void {
  const folder = new Directory(uri);
  const entry = folder.exists || uri.endsWith('/') ? folder : new File(uri);
  if (entry.exists) entry.delete();
}

/** `File.write` is not atomic, so the file gets its name only once it is complete. */
export async function writeWhole(target: File, bytes: Uint8Array): Promise<void> {
  const partialUri = `${target.uri}.part`;
  try {
    await namingFullDisk(async () => {
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      const partial = new File(partialUri);
      await partial.write(bytes);
      // Android's write stops short without an error when the disk fills.
      if (partial.size !== bytes.length) throw new Failure('storageFull');
      await partial.move(target, { overwrite: true });
    }, bytes.length);
  } finally {
    deleteEntry(partialUri);
  }
}
