import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { showToast } from '@/components';
import { failureCode } from '@/domain/failure';
import type { IncomingFile } from '@/domain/ports';
import { i18n } from '@/i18n';
import type { ImportOutcome } from '@/stores/importer';
import { useApp } from './AppContext';
import { describeRefusals } from './describeRefusals';
import { showFailure } from './showFailure';

/** A picker covers the app within this time. Some never report being closed, so the guard ends. */
const PICKER_OPENING_MS = 1500;

let pickerOpenedAt = -Infinity;

async function pickOnce(open: () => Promise<IncomingFile | null>): Promise<IncomingFile | null> {
  if (performance.now() - pickerOpenedAt < PICKER_OPENING_MS) return null;
  pickerOpenedAt = performance.now();
  try {
    return await open();
  } finally {
    pickerOpenedAt = -Infinity;
  }
}

function report({ projectIds, refused }: ImportOutcome, opened: boolean): void {
  const count = opened ? 0 : projectIds.length;
  const added = count > 0 ? [i18n.t('library.imported', { count })] : [];
  const message = [...added, ...describeRefusals(refused)].join('\n');
  if (message) showToast({ message, kind: refused.length > 0 ? 'error' : 'success' });
}

/** The one import flow. Nothing here rejects: failures are shown. */
export function useImport() {
  const { importer, services } = useApp();
  const navigation = use(NavigationContainerRefContext);
  const [cameraDenied, setCameraDenied] = useState(false);

  async function importFiles(files: readonly IncomingFile[]): Promise<void> {
    try {
      let shown = false;
      const open = (projectId: string) => {
        shown = true;
        navigation?.navigate('Editor', { projectId }, { pop: true });
      };
      const outcome = await importer.importFiles(files, files.length === 1 ? open : undefined);
      const { projectIds } = outcome;
      if (!shown && projectIds.length === 1) open(projectIds[0]);
      report(outcome, shown);
    } catch (error) {
      showFailure(error);
    }
  }

  async function importFrom(open: () => Promise<IncomingFile | null>): Promise<void> {
    try {
      const picked = pickOnce(open);
      services.segmenter.warmUp();
      const file = await picked;
      if (!file) return;
      setCameraDenied(false);
      await importFiles([file]);
    } catch (error) {
      if (failureCode(error) === 'cameraDenied') setCameraDenied(true);
      else showFailure(error);
    }
  }

  return {
    importFiles,
    pickPhoto: (): Promise<void> => importFrom(services.photos.pickPhoto),
    takePhoto: (): Promise<void> => importFrom(services.photos.takePhoto),
    /** The caller of `takePhoto` shows this in place, with a way to the system's settings. */
    cameraDenied,
  };
}
