import { LOGOS_FOLDER, projectFolder, PROJECTS_FOLDER } from '@/domain/paths';
import type { Storage } from '@/domain/ports';
import type { Ledger } from './ledger';

export type Sweeper = ReturnType<typeof createSweeper>;

/** Removes files that no row names: what a killed write, a deletion or a replaced logo left. */
export function createSweeper(
  { files, projects: rows }: Storage,
  ledger: Ledger,
  isEditing: () => boolean,
) {
  const beingCreated = new Set<string>();
  const untouched = (id: string): boolean => !beingCreated.has(id) && !ledger.peek(id);

  async function sweepProject(id: string): Promise<void> {
    const folder = projectFolder(id);
    const names = await files.list(folder);
    const wanted = await rows.referencedPaths(id);
    // A project in use may have files whose rows are still on their way.
    if (!untouched(id)) return;
    if (wanted.size === 0) return files.remove(folder);
    for (const path of names.map((name) => `${folder}/${name}`)) {
      if (!wanted.has(path)) await files.remove(path);
    }
  }

  async function sweepLogos(): Promise<void> {
    const names = await files.list(LOGOS_FOLDER);
    if (names.length === 0) return;
    await ledger.flush();
    const wanted = await rows.logoPaths();
    // Undo can bring a logo back, and an unsaved project may name one.
    if (isEditing() || ledger.store.getState().saveFailure) return;
    for (const path of names.map((name) => `${LOGOS_FOLDER}/${name}`)) {
      if (!wanted.has(path)) await files.remove(path);
    }
  }

  return {
    sweepLogos,

    /** Without ids, every folder. */
    async sweepProjects(ids?: readonly string[]): Promise<void> {
      for (const id of ids ?? (await files.list(PROJECTS_FOLDER))) await sweepProject(id);
    },

    /** Keeps the sweep off a new project's folder, and removes the folder if creating it fails. */
    async guard(id: string, create: () => Promise<void>): Promise<void> {
      beingCreated.add(id);
      try {
        await create();
      } catch (error) {
        await files.remove(projectFolder(id));
        throw error;
      } finally {
        beingCreated.delete(id);
      }
    },
  };
}
