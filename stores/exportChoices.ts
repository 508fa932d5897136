import { createStore } from 'zustand/vanilla';
import type { ExportChoices } from '@/domain/exportFile';

interface ExportChoicesState {
  /** By project: where its next export differs from the settings. */
  chosen: Partial<Record<string, Partial<ExportChoices>>>;
  /** The project for which a quality that fits is being searched. */
  fittingId: string | null;
}

/** Shared by the Frame tool's hints and the export sheet. A choice lasts until it is exported. */
export function createExportChoices() {
  const store = createStore<ExportChoicesState>(() => ({ chosen: {}, fittingId: null }));

  function choose(id: string, fields: Partial<ExportChoices>): void {
    store.setState(({ chosen }) => ({ chosen: { ...chosen, [id]: { ...chosen[id], ...fields } } }));
  }

  return {
    store,
    choose,

    forget(id: string): void {
      store.setState(({ chosen }) => ({ chosen: { ...chosen, [id]: undefined } }));
    },

    /** Takes the JPEG quality that the search finds. False if it finds none. */
    async fit(id: string, search: Promise<number | null>): Promise<boolean> {
      store.setState({ fittingId: id });
      try {
        const quality = await search;
        if (quality !== null) choose(id, { format: 'jpeg', quality });
        return quality !== null;
      } finally {
        store.setState({ fittingId: null });
      }
    },
  };
}
