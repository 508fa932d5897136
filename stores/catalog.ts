import { createStore } from 'zustand/vanilla';
import { BUILT_IN_PRESETS } from '@/config/presets';
import { forgetPreset } from '@/domain/edits';
import type { Services } from '@/domain/ports';
import type { Composition, Preset, Profile } from '@/domain/project';
import type { Editor } from './editor';
import type { Ledger } from './ledger';
import type { Sweeper } from './sweeper';

interface CatalogState {
  /** The built-in ones, then the seller's. */
  presets: readonly Preset[];
  profiles: readonly Profile[];
}

function assertCustom(presetId: string): void {
  if (BUILT_IN_PRESETS.some(({ id }) => id === presetId)) {
    throw new Error(`The preset ${presetId} is built in`);
  }
}

export type Catalog = ReturnType<typeof createCatalog>;

/** Presets and profiles. Each change is stored first and shown second, and rejects if it fails. */
export function createCatalog(
  { presets, profiles, newId }: Services,
  ledger: Ledger,
  sweeper: Sweeper,
  editor: Editor,
) {
  const store = createStore<CatalogState>(() => ({ presets: BUILT_IN_PRESETS, profiles: [] }));

  async function refresh(): Promise<void> {
    store.setState({
      presets: [...BUILT_IN_PRESETS, ...(await presets.list())],
      profiles: await profiles.list(),
    });
  }

  async function projectsUsing(presetId: string): Promise<string[]> {
    await ledger.flush();
    return presets.projectIdsUsing(presetId);
  }

  /** No storage work follows the list's change, so a form closes as its row appears. */
  async function changePreset(presetId: string, write: () => Promise<void>): Promise<void> {
    assertCustom(presetId);
    const affected = await projectsUsing(presetId);
    for (const id of affected) await ledger.load(id).catch(() => null);
    await write();
    await refresh();
    for (const id of affected) {
      ledger.update(id, (project) => ({ ...project, thumbnailPath: null }));
    }
  }

  async function saveProfile(profile: Profile): Promise<void> {
    await profiles.save(profile);
    await refresh();
  }

  return {
    store,
    refresh,
    projectsUsing,
    saveProfile,

    /** Without an id it is a new preset. Resolves to the id. */
    async savePreset(fields: Omit<Preset, 'id' | 'builtIn'>, id = newId()): Promise<string> {
      await changePreset(id, () => presets.save({ ...fields, id, builtIn: false }));
      return id;
    },

    removePreset(id: string): Promise<void> {
      return changePreset(id, async () => {
        await ledger.rewrite(
          () => presets.remove(id),
          (project) => {
            const composition = forgetPreset(id)(project.composition);
            return composition === project.composition ? project : { ...project, composition };
          },
        );
        editor.amendHistory(forgetPreset(id));
      });
    },

    addProfile(name: string, { frame, presetId, watermark }: Composition): Promise<void> {
      return saveProfile({ id: newId(), name, frame, presetId, watermark, isDefault: false });
    },

    async removeProfile(id: string): Promise<void> {
      await profiles.remove(id);
      await refresh();
      await sweeper.sweepLogos();
    },
  };
}
