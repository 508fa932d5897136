// The origin-private file system, which the page and its workers share.
import pLimit from 'p-limit';
import { Failure } from '@/domain/failure';
import type { FileStore } from '@/domain/ports';
import { objectUrl } from './objectUrl';

// A folder refuses to be removed while a file in it is being written, as a thumbnail may be.
const inTurn = pLimit(1);

/** A new preview is read at once, by the models and the stage, and each read takes several trips. */
const RECENT_BYTES = 4e6;
let recent: { path: string; bytes: Uint8Array } | null = null;

const isNamed = (error: unknown, ...names: string[]) =>
  error instanceof DOMException && names.includes(error.name);

const isAbsent = (error: unknown) => isNamed(error, 'NotFoundError', 'TypeMismatchError');

async function openFolder(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false) {
  const names = path.split('/');
  return { folder: await openFolder(names.slice(0, -1), create), name: names[names.length - 1] };
}

async function withFile<T>(path: string, consume: (file: File) => T | Promise<T>): Promise<T> {
  try {
    const { folder, name } = await locate(path);
    return await consume(await (await folder.getFileHandle(name)).getFile());
  } catch (error) {
    throw isAbsent(error) ? new Failure('missingFile', error) : error;
  }
}

async function replaceContent(path: string, bytes: Uint8Array): Promise<void> {
  const { folder, name } = await locate(path, true);
  const handle = await folder.getFileHandle(name, { create: true });
  try {
    // The stream fills a hidden file, which replaces the content only when it closes.
    await new Blob([bytes as BlobPart]).stream().pipeTo(await handle.createWritable());
  } catch (error) {
    if ((await handle.getFile()).size === 0) await folder.removeEntry(name);
    throw error;
  }
}

export const files: FileStore = {
  async read(path) {
    if (recent?.path === path) return recent.bytes.slice();
    return withFile(path, async (file) => new Uint8Array(await file.arrayBuffer()));
  },

  async write(path, bytes) {
    try {
      await inTurn(replaceContent, path, bytes);
      recent = bytes.length <= RECENT_BYTES ? { path, bytes } : null;
    } catch (error) {
      throw isNamed(error, 'QuotaExceededError') ? new Failure('storageFull', error) : error;
    }
  },

  async remove(path) {
    try {
      const { folder, name } = await locate(path);
      await inTurn(() => folder.removeEntry(name, { recursive: true }));
      recent = null;
    } catch (error) {
      if (!isAbsent(error)) throw error;
    }
  },

  async list(path) {
    const names: string[] = [];
    try {
      for await (const name of (await openFolder(path.split('/'))).keys()) names.push(name);
    } catch (error) {
      if (!isAbsent(error)) throw error;
    }
    return names;
  },

  display: (path) => withFile(path, objectUrl),
};
