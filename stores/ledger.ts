import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { failureCode, type FailureCode } from '@/domain/failure';
import { projectFolder } from '@/domain/paths';
import type { Storage } from '@/domain/ports';
import type { Project } from '@/domain/project';
import { pathsIn, removeStrays } from './strays';
import { until } from './until';

const SAVE_DELAY_MS = 300;
const RETRY_DELAY_MS = 3000;

interface LedgerState {
  /** Every project touched since launch. These are newer than their rows, or the same, or drafts. */
  projects: Partial<Record<string, Project>>;
  saveFailure: FailureCode | null;
  /** Goes up whenever rows change. */
  revision: number;
}

export type Ledger = ReturnType<typeof createLedger>;

/** The one owner of projects in memory, and the one saver, so that no write undoes another. */
export function createLedger({ projects: rows, files }: Storage) {
  const store = createStore<LedgerState>(() => ({ projects: {}, saveFailure: null, revision: 0 }));
  const stored = new Map<string, Project>();
  const inTurn = pLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;

  const peek = (id: string): Project | undefined => store.getState().projects[id];
  const announce = (): void => store.setState(({ revision }) => ({ revision: revision + 1 }));

  function hold(id: string, project: Project | undefined): void {
    store.setState(({ projects }) => ({ projects: { ...projects, [id]: project } }));
  }

  async function write(project: Project): Promise<void> {
    const oldThumbnail = stored.get(project.id)?.thumbnailPath;
    await rows.save(project);
    stored.set(project.id, project);
    if (oldThumbnail && oldThumbnail !== project.thumbnailPath) {
      await files.remove(oldThumbnail).catch(console.error);
    }
  }

  /** Only now is it certain that no file of the project is waiting for its row. */
  async function tidy(id: string): Promise<void> {
    const paths = await pathsIn(files, projectFolder(id));
    await removeStrays(files, paths, await rows.referencedPaths(id));
  }

  function saveIn(delay: number): void {
    timer ??= setTimeout(() => void flush(), delay);
  }

  /** Never rejects: a failed save stays in memory, is shown, and is tried again. */
  function flush(): Promise<void> {
    return inTurn(async () => {
      clearTimeout(timer);
      timer = undefined;
      let saveFailure: FailureCode | null = null;
      for (const [id, onDisk] of stored) {
        const project = peek(id);
        if (!project || project === onDisk) continue;
        await write(project).then(announce, (error) => (saveFailure = failureCode(error)));
      }
      store.setState({ saveFailure });
      if (saveFailure) saveIn(RETRY_DELAY_MS);
    });
  }

  return {
    store,
    peek,
    flush,

    /** The first load also removes the files that a killed write left in the project's folder. */
    load(id: string): Promise<Project> {
      return inTurn(async () => {
        const held = peek(id);
        if (held) return held;
        const project = await rows.load(id);
        await tidy(id).catch(console.error);
        stored.set(id, project);
        hold(id, project);
        return project;
      });
    },

    /** Holds a project whose files are not all written. It gets no row until it is added. */
    draft: (project: Project): void => hold(project.id, project),
    dropDraft: (id: string): void => hold(id, undefined),

    /** Resolves when the project is no draft: it has its files and its row, or is gone. */
    whole: (id: string): Promise<void> => until(store, () => stored.has(id) || !peek(id)),

    /** A draft is stored as it has become meanwhile. */
    add(project: Project): Promise<void> {
      const latest = (): Project => peek(project.id) ?? project;
      return inTurn(async () => {
        await write(latest());
        hold(project.id, latest());
        saveIn(SAVE_DELAY_MS);
        announce();
      });
    },

    /** Does nothing to a project that has been deleted meanwhile. */
    update(id: string, change: (project: Project) => Project): void {
      const project = peek(id);
      if (!project) return;
      hold(id, change(project));
      saveIn(SAVE_DELAY_MS);
    },

    remove(id: string): Promise<void> {
      return inTurn(async () => {
        await rows.remove(id);
        stored.delete(id);
        hold(id, undefined);
        announce();
      });
    },

    /** Runs a change to many rows between saves, and applies its twin to the projects in memory. */
    rewrite(changeRows: () => Promise<void>, change: (project: Project) => Project): Promise<void> {
      return inTurn(async () => {
        await changeRows();
        for (const id of Object.keys(store.getState().projects)) {
          const project = peek(id);
          if (project) hold(id, change(project));
        }
        saveIn(SAVE_DELAY_MS);
        announce();
      });
    },
  };
}
