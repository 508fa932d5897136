import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_COMPOSITION, PENDING_REMOVAL } from '@/domain/defaults';
import { applyProfile } from '@/domain/edits';
import { Failure, failureCode, type FailureCode } from '@/domain/failure';
import { MAX_FILES_AT_ONCE } from '@/domain/limits';
import type { IncomingFile, Services } from '@/domain/ports';
import type { Catalog } from './catalog';
import type { Ledger } from './ledger';
import type { Sweeper } from './sweeper';

export interface ImportOutcome {
  projectIds: string[];
  refused: { name: string; code: FailureCode }[];
}

/** The one way in for picker, camera, drop and paste. */
export function createImporter(
  { images, segmenter, newId }: Services,
  ledger: Ledger,
  catalog: Catalog,
  sweeper: Sweeper,
) {
  const store = createStore(() => ({ waiting: 0 }));
  // One photo at a time keeps a drop of two hundred within the memory of one.
  const inTurn = pLimit(1);
  const count = (change: number): void =>
    store.setState(({ waiting }) => ({ waiting: waiting + change }));

  async function importOne(file: IncomingFile): Promise<string> {
    const id = newId();
    await sweeper.guard(id, async () => {
      const source = await images.importPhoto(file, id);
      const profile = catalog.store.getState().profiles.find(({ isDefault }) => isDefault);
      const now = new Date().toISOString();
      await ledger.add({
        id,
        createdAt: now,
        updatedAt: now,
        source,
        thumbnailPath: null,
        removal: PENDING_REMOVAL,
        composition: profile ? applyProfile(profile)(DEFAULT_COMPOSITION) : DEFAULT_COMPOSITION,
      });
    });
    return id;
  }

  return {
    store,

    /** A file that is refused does not stop the others. */
    async importFiles(files: readonly IncomingFile[]): Promise<ImportOutcome> {
      if (files.length > MAX_FILES_AT_ONCE) {
        await Promise.all(files.map((file) => images.discard(file)));
        throw new Failure('tooManyFiles');
      }
      segmenter.warmUp();
      count(files.length);
      const outcome: ImportOutcome = { projectIds: [], refused: [] };
      const importAndTally = async (file: IncomingFile): Promise<void> => {
        try {
          outcome.projectIds.push(await importOne(file));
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
