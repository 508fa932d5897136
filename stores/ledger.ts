import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { failureCode, type FailureCode } from '@/domain/failure';
import type { Storage } from '@/domain/ports';
import type { Project } from '@/domain/project';

const SAVE_DELAY_MS = 300;
const RETRY_DELAY_MS = 3000;

interface LedgerState {
  /** Every project touched since launch. These are newer than their rows, or the same. */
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
    if (oldThumbnail && oldThumbnail !== project.thumbnailPath) await files.remove(oldThumbnail);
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

    load(id: string): Promise<Project> {
      return inTurn(async () => {
        const project = peek(id) ?? (await rows.load(id));
        if (!stored.has(id)) {
          stored.set(id, project);
          hold(id, project);
        }
        return project;
      });
    },

    add(project: Project): Promise<void> {
      return inTurn(async () => {
        await write(project);
        hold(project.id, project);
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
        for (const id of stored.keys()) {
          const project = peek(id);
          if (project) hold(id, change(project));
        }
        saveIn(SAVE_DELAY_MS);
        announce();
      });
    },
  };
}
