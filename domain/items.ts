// Items are the things that a seller selects on the canvas: labels, arrows and blur regions.
import type { Edit } from './edits';
import type { Composition } from './project';

export type ItemKind = 'labels' | 'arrows' | 'blurRegions';
export type Item<Kind extends ItemKind = ItemKind> = Composition[Kind][number];

export interface ItemRef<Kind extends ItemKind = ItemKind> {
  kind: Kind;
  id: string;
}

export function sameItem(a: ItemRef | null, b: ItemRef | null): boolean {
  return a?.kind === b?.kind && a?.id === b?.id;
}

export function findItem<Kind extends ItemKind>(
  composition: Composition,
  { kind, id }: ItemRef<Kind>,
): Item<Kind> | undefined {
  const items: Item<Kind>[] = composition[kind];
  return items.find((item) => item.id === id);
}

export function addItem<Kind extends ItemKind>(kind: Kind, item: Item<Kind>): Edit {
  return (composition) => ({ ...composition, [kind]: [...composition[kind], item] });
}

export function changeItem<Kind extends ItemKind>(
  { kind, id }: ItemRef<Kind>,
  fields: Partial<Item<Kind>>,
): Edit {
  return (composition) => ({
    ...composition,
    [kind]: composition[kind].map((item) => (item.id === id ? { ...item, ...fields } : item)),
  });
}

export function removeItem({ kind, id }: ItemRef): Edit {
  return (composition) => ({
    ...composition,
    [kind]: composition[kind].filter((item) => item.id !== id),
  });
}
