import { openSheet } from '@/components';
import { useOpenProject } from '@/context/useEditor';
import type { Anchor } from '@/hooks';
import { i18n } from '@/i18n';
import { ExportSheet } from './ExportSheet';

function OpenProjectSheet({ close }: { close(): void }) {
  const project = useOpenProject();
  return project && <ExportSheet key={project.id} project={project} close={close} />;
}

/** Exports the project that is open in the editor. Settles when the sheet closes. */
export const openExportSheet = (anchor?: Anchor): Promise<void> =>
  openSheet({
    id: 'export',
    title: i18n.t('export.title'),
    testID: 'export-sheet',
    width: 420,
    anchor,
    render: (close) => <OpenProjectSheet close={close} />,
  });
