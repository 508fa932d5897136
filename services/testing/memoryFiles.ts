import { Failure } from '@/domain/failure';
import type { FileStore } from '@/domain/ports';
import type { Faults } from './faults';

export function memoryFiles(disk = new Map<string, Uint8Array>(), faults?: Faults): FileStore {
  const inside = (folder: string) => [...disk.keys()].filter((key) => key.startsWith(`${folder}/`));

  function existing(path: string): Uint8Array {
    const bytes = disk.get(path);
    if (!bytes) throw new Failure('missingFile');
    return bytes;
  }

  return {
    read: async (path) => new Uint8Array(existing(path)),
    async write(path, bytes) {
      faults?.admit('file');
      disk.set(path, new Uint8Array(bytes));
    },
    async remove(path) {
      faults?.admit('removal');
      for (const key of [path, ...inside(path)]) disk.delete(key);
    },
    list: async (folder) => [
      ...new Set(inside(folder).map((key) => key.slice(folder.length + 1).split('/')[0])),
    ],
    async display(path) {
      existing(path);
      return { uri: `memory:///${path}`, release() {} };
    },
  };
}
