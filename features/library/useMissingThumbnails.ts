import { useEffect, useState } from 'react';
import { useApp } from '@/context/AppContext';
import type { ProjectSummary } from '@/domain/project';

/** Asks for one thumbnail at a time, so that leaving Home leaves no queue to slow the editor. */
export function useMissingThumbnails(summaries: readonly ProjectSummary[], active: boolean): void {
  const { thumbnails } = useApp();
  const [failed, setFailed] = useState<readonly string[]>([]);
  if (!active && failed.length > 0) setFailed([]);

  const next = summaries.find(({ id, thumbnailPath }) => !thumbnailPath && !failed.includes(id));
  useEffect(() => {
    if (!active || !next) return;
    // Its tile keeps the placeholder, and opening the project names the cause.
    thumbnails.ensure(next.id).catch(() => setFailed((ids) => [...ids, next.id]));
  }, [active, next, thumbnails]);
}
