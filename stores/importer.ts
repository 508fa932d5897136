import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_COMPOSITION, PENDING_REMOVAL } from '@/domain/defaults';
import { applyProfile } from '@/domain/edits';
import { Failure, failureCode, type FailureCode } from '@/domain/failure';
import { MAX_FILES_AT_ONCE } from '@/domain/limits';
import type { IncomingFile, Services } from '@/domain/ports';
import type { Project, Source } from '@/domain/project';
import type { Catalog } from './catalog';
import type { Ledger } from './ledger';
import type { RemovalQueue } from './removalQueue';
import type { Sweeper } from './sweeper';

export interface ImportOutcome {
  projectIds: string[];
  refused: { name: string; code: FailureCode }[];
}

type Show = (projectId: string) => void;

/** The one way in for picker, camera, drop and paste. */
export function createImporter(
  { images, segmenter, newId }: Services,
  ledger: Ledger,
  catalog: Catalog,
  sweeper: Sweeper,
  removal: RemovalQueue,
) {
  const store = createStore(() => ({ waiting: 0 }));
  // One photo at a time keeps a drop of two hundred within the memory of one.
  const inTurn = pLimit(1);
  const count = (change: number): void =>
    store.setState(({ waiting }) => ({ waiting: waiting + change }));

  function newProject(id: string, source: Source): Project {
    const profile = catalog.store.getState().profiles.find(({ isDefault }) => isDefault);
    const now = new Date().toISOString();
    return {
      id,
      createdAt: now,
      updatedAt: now,
      source,
      thumbnailPath: null,
      removal: PENDING_REMOVAL,
      composition: profile ? applyProfile(profile)(DEFAULT_COMPOSITION) : DEFAULT_COMPOSITION,
    };
  }

  async function importOne(file: IncomingFile, show?: Show): Promise<string> {
    const id = newId();
    // The stage and the models need only the preview. The row waits for the source, so a kill
    // before then leaves only a folder for the sweep.
    async function onPreview(source: Source): Promise<void> {
      if (!show) return;
      ledger.draft(newProject(id, source));
      // The models get the photo first, as mounting the editor holds this thread for a while.
      await new Promise((resolve) => setTimeout(resolve));
      show(id);
      await removal.headStart(id);
    }
    await sweeper.guard(id, async () => {
      try {
        await ledger.add(newProject(id, await images.importPhoto(file, id, onPreview)));
      } catch (error) {
        ledger.dropDraft(id);
        throw error;
      }
    });
    return id;
  }

  return {
    store,

    /**
     * A file that is refused does not stop the others. `show` is called as soon as a project can be
     * edited, which is before it is stored: it may yet be refused, and then leaves the ledger.
     */
    async importFiles(files: readonly IncomingFile[], show?: Show): Promise<ImportOutcome> {
      if (files.length > MAX_FILES_AT_ONCE) {
        await Promise.all(files.map((file) => images.discard(file)));
        throw new Failure('tooManyFiles');
      }
      segmenter.warmUp();
      count(files.length);
      const outcome: ImportOutcome = { projectIds: [], refused: [] };
      const importAndTally = async (file: IncomingFile): Promise<void> => {
        try {
          outcome.projectIds.push(await importOne(file, show));
        } catch (error) {
          outcome.refused.push({ name: file.name, code: failureCode(error) });
        }
        count(-1);
      };
      await Promise.all(files.map((file) => inTurn(importAndTally, file)));
      return outcome;
    },
  };
}
