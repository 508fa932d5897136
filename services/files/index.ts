import { Directory, File, Paths } from 'expo-file-system';
import { Failure } from '@/domain/failure';
import type { FileStore } from '@/domain/ports';
import { deleteEntry, writeWhole } from './disk';

function existing(path: string): File {
  const file = new File(Paths.document, path);
  if (!file.exists) throw new Failure('missingFile');
  return file;
}

export const files: FileStore = {
  read: async (path) => existing(path).bytes(),

  write: async (path, bytes) => writeWhole(new File(Paths.document, path), bytes),

  remove: async (path) => deleteEntry(Paths.join(Paths.document, path)),

  async list(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  display: async (path) => ({ uri: existing(path).uri, release() {} }),
};
