import { useState } from 'react';
import type { ProjectSummary } from '@/domain/project';
import { useCommands, useIsRtl } from '@/hooks';
import type { ProjectActions } from './useProjectActions';

interface Grid {
  summaries: readonly ProjectSummary[];
  columns: number;
  active: boolean;
  actions: ProjectActions;
  revealRow(row: number): void;
}

/** The tile that the keys act on. It is kept here, as phones give a view no keyboard focus. */
export function useGridCursor({ summaries, columns, active, actions, revealRow }: Grid) {
  const [cursor, setCursor] = useState<{ id: string; index: number } | null>(null);
  const forward = useIsRtl() ? -1 : 1;
  const last = summaries.length - 1;
  const indexOf = (id: string): number => summaries.findIndex((summary) => summary.id === id);
  const rowOf = (index: number): number => Math.floor(index / columns);

  // It follows its project through a reordering, and takes its neighbour after a deletion.
  const found = cursor ? indexOf(cursor.id) : -1;
  const index = cursor && found < 0 ? Math.min(cursor.index, last) : found;
  const currentId = index < 0 ? null : summaries[index].id;
  if (currentId && (currentId !== cursor?.id || index !== cursor.index)) {
    setCursor({ id: currentId, index });
  }

  function move(by: number) {
    const wanted = index < 0 ? 0 : index + by;
    if (wanted < 0 || rowOf(wanted) > rowOf(last)) return;
    const to = Math.min(wanted, last);
    setCursor({ id: summaries[to].id, index: to });
    revealRow(rowOf(to));
  }

  const onCurrent = (act: (id: string) => unknown) => ({
    enabled: currentId !== null,
    run: () => currentId && act(currentId),
  });

  useCommands(
    {
      moveLeft: { run: () => move(-forward) },
      moveRight: { run: () => move(forward) },
      moveUp: { run: () => move(-columns) },
      moveDown: { run: () => move(columns) },
      confirm: onCurrent(actions.open),
      duplicate: onCurrent(actions.duplicate),
      delete: onCurrent(actions.remove),
    },
    { active },
  );

  return {
    currentId,
    place: (id: string | null): void => setCursor(id ? { id, index: indexOf(id) } : null),
  };
}
