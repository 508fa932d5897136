import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components';
import { useApp } from '@/context/AppContext';
import { addPlates } from '@/domain/edits';
import type { Project } from '@/domain/project';
import { describeFailure } from '@/i18n';

/** Plates found after the seller has moved to another tool are still blurred. */
export function usePlateDetection({ id, source }: Project) {
  const { t } = useTranslation();
  const { editor, services } = useApp();
  const [detecting, setDetecting] = useState(false);
  const [found, setFound] = useState<number | null>(null);
  const stillOpen = () => editor.store.getState().projectId === id;
  useEffect(() => services.plateDetector.warmUp(), [services]);

  async function detect() {
    if (!stillOpen()) return;
    setDetecting(true);
    setFound(null);
    try {
      const plates = await services.plateDetector.detect(source.previewPath);
      if (!stillOpen()) return;
      editor.edit(
        addPlates(
          plates.map(({ bbox }) => bbox),
          services.newId,
        ),
      );
      setFound(plates.length);
    } catch (error) {
      const action = { label: t('common.retry'), onPress: () => void detect() };
      if (stillOpen()) showToast({ kind: 'error', message: describeFailure(error), action });
    } finally {
      setDetecting(false);
    }
  }

  return { detecting, found, detect };
}
