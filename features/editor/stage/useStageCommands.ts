import { useStore } from 'zustand';
import { useApp } from '@/context/AppContext';
import { useEditor } from '@/context/useEditor';
import { boundsOf, centreOf, clamp } from '@/domain/geometry';
import { removeItem, sameItem } from '@/domain/items';
import type { KeyStroke } from '@/domain/keys';
import { RANGES } from '@/domain/limits';
import { duplicateItem, moveItem } from '@/domain/moving';
import { MAX_ZOOM } from '@/domain/viewport';
import { useCommands } from '@/hooks';
import { brushInUse } from './brush';
import type { StagePointer } from './pointer';
import type { StageStore } from './stageStore';

const ZOOM_STEP = Math.SQRT2;
const PAN_STEP = 40;
/** Of the canvas's short side. */
const NUDGE = 0.002;
const SHIFT_FACTOR = 10;

/** The keys that act on the canvas and on what is selected there. */
export function useStageCommands(stage: StageStore, pointer: StagePointer, active: boolean): void {
  const { editor, services } = useApp();
  const selection = useEditor((state) => state.selection);
  const selecting = useEditor((state) => state.mode === 'select');
  const brushing = useEditor((state) => brushInUse(state) !== undefined);
  const dragging = useStore(stage, (state) => state.dragging);
  const zoomedIn = useStore(stage, ({ view }) => view.zoom > 1);
  const canZoom = useStore(stage, ({ view }) => view.zoom < MAX_ZOOM);

  /** Nudges the selection; with nothing selected, pans. */
  const move = (x: number, y: number) => ({
    enabled: !dragging && (selection !== null || zoomedIn),
    release: editor.endBurst,
    run(stroke?: KeyStroke) {
      const scene = stage.getState().shown?.scene;
      const times = stroke?.shift ? SHIFT_FACTOR : 1;
      if (!selection || !scene) return stage.pan({ x: -x * PAN_STEP, y: -y * PAN_STEP });
      const step = times * NUDGE * Math.min(scene.size.width, scene.size.height);
      editor.edit(moveItem(scene, selection, { x: x * step, y: y * step }), 'nudge');
    },
  });

  const resizeBrush = (steps: number) => ({
    enabled: brushing,
    run() {
      const { min, max, step } = RANGES.brushSize;
      editor.store.setState(({ brushSize }) => ({
        brushSize: clamp(brushSize + steps * step, min, max),
      }));
    },
  });

  function selectNext(): void {
    const shapes = stage.getState().shown?.shapes ?? [];
    const at = shapes.findIndex(({ item }) => sameItem(item, selection));
    editor.select(shapes.at((at + 1) % shapes.length)?.item ?? null);
  }

  function duplicate(): void {
    const { shown } = stage.getState();
    const shape = shown?.shapes.find(({ item }) => sameItem(item, selection));
    if (!shown || !shape) return;
    const id = services.newId();
    editor.edit(duplicateItem(shown.scene, shape.item, centreOf(boundsOf(shape.points)), id));
    editor.select({ kind: shape.item.kind, id });
  }

  useCommands(
    {
      moveLeft: move(-1, 0),
      moveRight: move(1, 0),
      moveUp: move(0, -1),
      moveDown: move(0, 1),
      selectNext: { run: selectNext, enabled: !dragging },
      duplicate: { run: duplicate, enabled: selection !== null && !dragging },
      delete: {
        run: () => selection && editor.edit(removeItem(selection)),
        enabled: selection !== null && !dragging,
      },
      cancel: {
        run: () => (stage.getState().dragging ? pointer.cancel() : editor.select(null)),
        enabled: dragging || selection !== null || !selecting,
      },
      zoomIn: { run: () => stage.zoom(ZOOM_STEP), enabled: canZoom },
      zoomOut: { run: () => stage.zoom(1 / ZOOM_STEP), enabled: zoomedIn },
      zoomFit: { run: stage.fit, enabled: zoomedIn },
      compare: {
        run: () => editor.store.setState({ comparing: true }),
        release: () => editor.store.setState({ comparing: false }),
      },
      brushSmaller: resizeBrush(-1),
      brushLarger: resizeBrush(1),
    },
    { active },
  );
}
