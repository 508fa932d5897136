import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/context/AppContext';
import { useExportChoices } from '@/context/useExportChoices';
import type { Project } from '@/domain/project';
import { createFileMaker } from './fileMaker';

/** Makes the project's file at once, and again after each change. */
export function useExportFile({ id, composition }: Project) {
  const { exporter } = useApp();
  const { choices, fitting } = useExportChoices(id);
  const [maker] = useState(createFileMaker);
  const [attempt, setAttempt] = useState(0);

  // Before the next tap can be handled, so that it never gets the file of the old choices.
  useLayoutEffect(() => {
    if (fitting) maker.discard();
    else maker.request((onProgress) => exporter.make(id, choices, onProgress));
  }, [maker, exporter, id, composition, choices, fitting, attempt]);

  useEffect(() => maker.close, [maker]);

  return { maker, making: useStore(maker.store), retry: () => setAttempt(attempt + 1) };
}
