import { useState } from 'react';
import { showToast } from '@/components';
import { useApp } from '@/context/AppContext';
import { setLogo } from '@/domain/edits';
import type { IncomingFile } from '@/domain/ports';
import { describeFailure } from '@/i18n';

export function useLogoImport(projectId: string) {
  const { editor, services } = useApp();
  const { images, photos } = services;
  const [importing, setImporting] = useState(false);

  async function take(incoming: IncomingFile | Promise<IncomingFile | null>) {
    try {
      const file = await incoming;
      if (!file) return;
      setImporting(true);
      const logoPath = await images.importLogo(file);
      // A logo that nothing uses is swept.
      if (editor.store.getState().projectId === projectId) editor.edit(setLogo(logoPath));
    } catch (error) {
      showToast({ kind: 'error', message: describeFailure(error) });
    }
    setImporting(false);
  }

  return {
    importing,
    fromPhotos: () => void take(photos.pickPhoto()),
    fromFiles: () => void take(photos.pickFile()),
    fromDrop([first, ...others]: IncomingFile[]) {
      for (const file of others) images.discard(file).catch(console.error);
      void take(first);
    },
  };
}
