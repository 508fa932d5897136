import { useEffect, useState } from 'react';
import { useApp } from '@/context/AppContext';
import { useStore } from 'zustand';

/**
 * The projects before and after this one, in Home's order as it was when the editor opened. An edit
 * moves a project to the front of Home, which would otherwise send "next" round in a circle.
 */
export function useSiblings(projectId: string): { previous?: string; next?: string } {
  const { services, library } = useApp();
  const total = useStore(library.store, (state) => state.total);
  const [order, setOrder] = useState<string[]>([]);

  useEffect(() => {
    services.projects.list(total).then((summaries) => {
      const ids = summaries.map(({ id }) => id);
      setOrder((known) => {
        const seen = new Set(known);
        return [...ids.filter((id) => !seen.has(id)), ...known];
      });
    }, console.error);
  }, [services, total]);

  const at = order.indexOf(projectId);
  return at < 0 ? {} : { previous: order[at - 1], next: order[at + 1] };
}
