import { boundsOf, centreOf } from '@/domain/geometry';
import { sameItem } from '@/domain/items';
import type { EditorState } from '@/stores/editor';
import type { StageState } from './stageStore';

export function cursorFor({ hover, shown, view, dragging }: StageState, mode: EditorState['mode']) {
  if (mode !== 'select') return 'crosshair';
  const shape = hover && shown?.shapes.find(({ item }) => sameItem(item, hover.item));
  if (!shape && view.zoom === 1) return 'auto';
  if (!shape) return dragging ? 'grabbing' : 'grab';
  if (hover.handle === null) return dragging ? 'grabbing' : 'move';
  if (shape.item.kind === 'arrows') return 'crosshair';
  const [corner, centre] = [shape.points[hover.handle], centreOf(boundsOf(shape.points))];
  return (corner.x - centre.x) * (corner.y - centre.y) > 0 ? 'nwse-resize' : 'nesw-resize';
}
