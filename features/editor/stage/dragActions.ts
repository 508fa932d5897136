import { dragShape, drawBlurRegion, type Drag, type DragResult } from '@/domain/dragging';
import { canvasToSource } from '@/domain/framing';
import type { Grip } from '@/domain/hitTest';
import { sameItem, type ItemRef } from '@/domain/items';
import type { Stroke } from '@/domain/project';
import type { EditorState } from '@/stores/editor';
import { brushInUse, brushWidth } from './brush';
import type { Shown } from './stageStore';

/** What a drag does to the project. */
export interface DragAction {
  follow(drag: Drag): DragResult;
  /** It acts on a tap too. */
  immediate?: true;
  creates?: ItemRef;
}

function paintStroke(stroke: Stroke): DragAction {
  let { points } = stroke;
  return {
    immediate: true,
    follow({ scene, to }) {
      points = [...points, canvasToSource(scene.placement, to)];
      const drawn = { ...stroke, points };
      return { edit: (saved) => ({ ...saved, strokes: [...saved.strokes, drawn] }), guides: [] };
    },
  };
}

/** Null over empty canvas, where a drag pans. */
export function dragActionFor(
  editing: EditorState,
  { shapes }: Shown,
  grip: Grip | null,
  newId: () => string,
): DragAction | null {
  const brush = brushInUse(editing);
  if (brush) return paintStroke({ brush, width: brushWidth(editing), points: [] });

  if (editing.mode === 'drawBlur') {
    const id = newId();
    return {
      creates: { kind: 'blurRegions', id },
      follow: (drag) => ({ edit: drawBlurRegion(id, drag), guides: [] }),
    };
  }
  const shape = grip && shapes.find(({ item }) => sameItem(item, grip.item));
  return shape ? { follow: (drag) => dragShape(shape, grip.handle, drag) } : null;
}
