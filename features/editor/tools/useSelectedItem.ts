import { useEditor } from '@/context/useEditor';
import { changeItem, findItem, type Item, type ItemKind } from '@/domain/items';
import type { Composition } from '@/domain/project';

/** The selected item if it is of this kind, with the edit that changes it. */
export function useSelectedItem<Kind extends ItemKind>(composition: Composition, kind: Kind) {
  const id = useEditor(({ selection }) => (selection?.kind === kind ? selection.id : null));
  if (id === null) return null;
  const item = findItem(composition, { kind, id });
  if (!item) return null;
  return { item, change: (fields: Partial<Item<Kind>>) => changeItem({ kind, id }, fields) };
}
