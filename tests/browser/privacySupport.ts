import type { Page } from '@playwright/test';

/** Every file beneath `projects/` in the origin-private file system, by path. */
export async function projectFiles(page: Page): Promise<Map<string, Buffer>> {
  const entries = await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const projects = await root.getDirectoryHandle('projects', { create: true });
    const found: [string, number[]][] = [];
    for await (const id of projects.keys()) {
      try {
        const folder = await projects.getDirectoryHandle(id);
        for await (const name of folder.keys()) {
          const file = await (await folder.getFileHandle(name)).getFile();
          found.push([`${id}/${name}`, [...new Uint8Array(await file.arrayBuffer())]]);
        }
      } catch {
        // The app is writing or deleting here. The marker keeps a poll from settling.
        found.push([`${id}/changing`, []]);
      }
    }
    return found;
  });
  return new Map(entries.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}

export const projectPaths = async (page: Page) => [...(await projectFiles(page)).keys()].sort();
