// Phones only: the copies that pickers, drops and exports leave outside the library.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteEntry, writeWhole } from './disk';

const OWN_FOLDER = 'Temporary';

/** iOS keeps dropped files in `tmp`, beside the document folder. */
const temporaryRoots = () => [Paths.cache, new Directory(Paths.document.parentDirectory, 'tmp')];

/** iOS spells one folder both with and without `/private`. */
const canonical = (uri: string) => uri.replace('file:///private/', 'file:///');

/** Leaves alone what lies outside the app's temporary folders, since that is the seller's original. */
export function removeTemporary(uri: string): void {
  if (!temporaryRoots().some((root) => canonical(uri).startsWith(canonical(root.uri)))) return;
  try {
    deleteEntry(uri);
  } catch (error) {
    // The work that used the file stands, and the next launch tries again.
    console.error(error);
  }
}

export const newTemporaryFile = () => new File(Paths.cache, OWN_FOLDER, randomUUID());

/** Each file has a folder of its own, so that its name can be anything. */
export async function writeNamedTemporary(name: string, bytes: Uint8Array) {
  const folder = new Directory(Paths.cache, OWN_FOLDER, randomUUID());
  const file = new File(folder, name.replace(/[/\\]/g, '-'));
  const release = () => removeTemporary(folder.uri);
  try {
    await writeWhole(file, bytes);
  } catch (error) {
    release();
    throw error;
  }
  return { uri: file.uri, release };
}

/** The picker's folder is not among these: it may hold a photo that is still to be recovered. */
export function removeLeftovers(): void {
  for (const name of [OWN_FOLDER, 'ImageManipulator', 'DocumentPicker']) {
    removeTemporary(new Directory(Paths.cache, name).uri);
  }
}
