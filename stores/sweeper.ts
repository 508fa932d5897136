import { LOGOS_FOLDER, projectFolder, PROJECTS_FOLDER } from '@/domain/paths';
import type { Storage } from '@/domain/ports';
import type { Ledger } from './ledger';
import { pathsIn, removeStrays } from './strays';

export type Sweeper = ReturnType<typeof createSweeper>;

/** Removes files that no row names: what a killed write, a deletion or a replaced logo left. */
export function createSweeper(
  { files, projects: rows }: Storage,
  ledger: Ledger,
  isEditing: () => boolean,
) {
  const beingCreated = new Set<string>();

  async function sweepProject(id: string): Promise<void> {
    const paths = await pathsIn(files, projectFolder(id));
    const wanted = await rows.referencedPaths(id);
    // A project in use may have files whose rows are still on their way.
    if (beingCreated.has(id) || ledger.peek(id)) return;
    if (wanted.size === 0) return files.remove(projectFolder(id));
    // Loading tidies the folder. A damaged project does not load, and so keeps its photo.
    if (paths.some((path) => !wanted.has(path))) await ledger.load(id).catch(() => null);
  }

  return {
    async sweepProjects(): Promise<void> {
      for (const id of await files.list(PROJECTS_FOLDER))
        await sweepProject(id).catch(console.error);
    },

    async sweepLogos(): Promise<void> {
      // Undo can bring a logo back, and an unsaved project may name one.
      if (isEditing()) return;
      const paths = await pathsIn(files, LOGOS_FOLDER);
      if (paths.length === 0) return;
      await ledger.flush();
      const wanted = await rows.logoPaths();
      if (isEditing() || beingCreated.size > 0 || ledger.store.getState().saveFailure) return;
      await removeStrays(files, paths, wanted);
    },

    /** Keeps the sweep off a new project's folder, and removes the folder if creating it fails. */
    async guard(id: string, create: () => Promise<void>): Promise<void> {
      beingCreated.add(id);
      try {
        await create();
      } catch (error) {
        await files.remove(projectFolder(id)).catch(console.error);
        throw error;
      } finally {
        beingCreated.delete(id);
      }
    },
  };
}
