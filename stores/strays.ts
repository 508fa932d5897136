import type { FileStore } from '@/domain/ports';

export async function pathsIn(files: FileStore, folder: string): Promise<string[]> {
  return (await files.list(folder)).map((name) => `${folder}/${name}`);
}

export async function removeStrays(
  files: FileStore,
  paths: readonly string[],
  wanted: ReadonlySet<string>,
): Promise<void> {
  for (const path of paths) if (!wanted.has(path)) await files.remove(path);
}
