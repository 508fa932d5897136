import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ExportChoices } from '@/domain/exportFile';
import { useApp } from './AppContext';

/** What the project's next export will use: the settings, unless the seller chose otherwise. */
export function useExportChoices(projectId: string) {
  const { settings, exportChoices } = useApp();
  const { defaultFormat, defaultQuality } = useStore(settings.store);
  const chosen = useStore(exportChoices.store, (state) => state.chosen[projectId]);
  const fitting = useStore(exportChoices.store, (state) => state.fittingId === projectId);
  const { format = defaultFormat, quality = defaultQuality, withOverlays = true } = chosen ?? {};
  const choices = useMemo<ExportChoices>(
    () => ({ format, quality, withOverlays }),
    [format, quality, withOverlays],
  );
  const choose = (fields: Partial<ExportChoices>) => exportChoices.choose(projectId, fields);
  return { choices, choose, fitting };
}
