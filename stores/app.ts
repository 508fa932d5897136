import type { Services } from '@/domain/ports';
import { createCatalog } from './catalog';
import { createEditor } from './editor';
import { createExportChoices } from './exportChoices';
import { createExporter } from './exporter';
import { createImporter } from './importer';
import { createLedger } from './ledger';
import { createLibrary } from './library';
import { createRemovalQueue } from './removalQueue';
import { createSettings } from './settings';
import { createSweeper } from './sweeper';
import { createThumbnails } from './thumbnails';

export type App = Awaited<ReturnType<typeof launchApp>>;

/** Wires the stores together, and resolves once Home has what it needs. */
export async function launchApp(services: Services) {
  const ledger = createLedger(services);
  const editor = createEditor(ledger);
  const openProjectId = (): string | null => editor.store.getState().projectId;
  const sweeper = createSweeper(services, ledger, () => openProjectId() !== null);
  const catalog = createCatalog(services, ledger, sweeper, editor);
  const library = createLibrary(services, ledger, sweeper);
  const removal = createRemovalQueue(services, ledger, openProjectId);
  const settings = createSettings(services.settings);

  editor.store.subscribe(({ projectId }, previous) => {
    if (previous.projectId && !projectId) sweeper.sweepLogos().catch(console.error);
  });

  await removal.resume();
  await Promise.all([settings.load(), catalog.refresh(), library.refresh()]);

  return {
    services,
    ledger,
    editor,
    catalog,
    library,
    removal,
    settings,
    importer: createImporter(services, ledger, catalog, sweeper, removal),
    exporter: createExporter(services, ledger, catalog),
    exportChoices: createExportChoices(),
    thumbnails: createThumbnails(services, ledger, catalog),

    /** Visits every project's folder, so call it once Home is on screen. */
    async sweep(): Promise<void> {
      await sweeper.sweepProjects();
      await sweeper.sweepLogos();
    },
  };
}
