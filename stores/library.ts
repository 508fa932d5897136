import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { projectFolder } from '@/domain/paths';
import type { Services } from '@/domain/ports';
import type { ProjectSummary } from '@/domain/project';
import type { Ledger } from './ledger';
import type { Sweeper } from './sweeper';

const PAGE_SIZE = 60;

interface LibraryState {
  /** The most recently edited, as far as Home has scrolled. */
  summaries: ProjectSummary[];
  total: number;
}

export function createLibrary(
  { projects: rows, files, newId }: Services,
  ledger: Ledger,
  sweeper: Sweeper,
) {
  const store = createStore<LibraryState>(() => ({ summaries: [], total: 0 }));
  const inTurn = pLimit(1);
  // A deletion must not take the files or the logo that a copy is being made from.
  const oneChangeAtATime = pLimit(1);
  let limit = PAGE_SIZE;

  function refresh(): Promise<void> {
    return inTurn(async () => {
      store.setState({ summaries: await rows.list(limit), total: await rows.count() });
    });
  }

  /** The copy gets files of its own, so that it outlives the original. */
  async function duplicate(id: string): Promise<string> {
    const original = await ledger.load(id);
    const { source, removal, composition } = original;
    const copyId = newId();
    const inCopy = (path: string): string => path.replace(projectFolder(id), projectFolder(copyId));
    const paths = [source.path, source.previewPath, ...removal.objects.map((o) => o.maskPath)];
    const now = new Date().toISOString();
    await sweeper.guard(copyId, async () => {
      for (const path of new Set(paths)) await files.write(inCopy(path), await files.read(path));
      await ledger.add({
        id: copyId,
        createdAt: now,
        updatedAt: now,
        source: { ...source, path: inCopy(source.path), previewPath: inCopy(source.previewPath) },
        thumbnailPath: null,
        removal: {
          ...removal,
          run: removal.run === 'running' ? 'pending' : removal.run,
          objects: removal.objects.map((o) => ({ ...o, maskPath: inCopy(o.maskPath) })),
        },
        composition,
      });
    });
    return copyId;
  }

  /** Rows go first: files without rows are swept, rows without files would be a broken project. */
  async function remove(id: string): Promise<void> {
    await ledger.remove(id);
    await files.remove(projectFolder(id));
    await sweeper.sweepLogos();
  }

  ledger.store.subscribe(({ revision }, previous) => {
    if (revision !== previous.revision && inTurn.pendingCount === 0) refresh().catch(console.error);
  });

  return {
    store,
    refresh,

    async showMore(): Promise<void> {
      if (limit >= store.getState().total) return;
      limit += PAGE_SIZE;
      await refresh();
    },

    duplicate: (id: string): Promise<string> => oneChangeAtATime(duplicate, id),
    remove: (id: string): Promise<void> => oneChangeAtATime(remove, id),
  };
}
