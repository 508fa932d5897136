import type { Edit } from '@/domain/edits';
import { distance, type Point } from '@/domain/geometry';
import { hitTest, type Grip } from '@/domain/hitTest';
import { findItem, sameItem } from '@/domain/items';
import { stageToCanvas } from '@/domain/viewport';
import { useShiftKey } from '@/hooks';
import type { App } from '@/stores/app';
import { dragActionFor, type DragAction } from './dragActions';
import { outlinedShapes } from './handles';
import type { Shown, StageStore } from './stageStore';

/** In stage points. */
const REACH = { finger: 22, mouse: 10, snap: 6, slop: 3 };
const HOLD_MS = 250;
/** A key can change these under the hand. The drag is then dropped, as it began on something else. */
const GROUND = ['projectId', 'tool', 'mode', 'history'] as const;

interface Press {
  shown: Shown;
  action: DragAction | null;
  from: Point;
  at: Point;
  moved: boolean;
  edit: Edit | null;
  unwatch(): void;
  holdTimer?: ReturnType<typeof setTimeout>;
}

export type StagePointer = ReturnType<typeof createStagePointer>;

/** Turns one pointer's presses into selection, previews and, on release, a single edit. */
export function createStagePointer({ editor, services }: App, stage: StageStore) {
  let press: Press | null = null;

  function gripAt(point: Point, reach: number): Grip | null {
    const { shown } = stage.getState();
    const { mode, selection } = editor.store.getState();
    if (!shown || mode !== 'select') return null;
    const [{ projection }, shapes] = [shown, outlinedShapes(shown)];
    return hitTest(shapes, stageToCanvas(projection, point), reach / projection.scale, selection);
  }

  function follow(): void {
    if (!press?.action || !(press.moved || press.action.immediate)) return;
    const { scene, projection } = press.shown;
    // The view may have been zoomed since the press.
    const current = stage.getState().shown?.projection ?? projection;
    const { edit, guides } = press.action.follow({
      scene,
      from: stageToCanvas(projection, press.from),
      to: stageToCanvas(current, press.at),
      constrained: useShiftKey.getState(),
      snapReach: REACH.snap / current.scale,
    });
    press.edit = edit;
    editor.preview(edit);
    stage.setState({ guides, pointer: press.at });
  }

  function end(): void {
    if (!press) return;
    clearTimeout(press.holdTimer);
    press.unwatch();
    press = null;
    editor.store.setState({ comparing: false, live: null });
    stage.setState({ guides: [], dragging: false, pointer: null });
  }

  return {
    /** Call it when Shift changes, so that the hold applies without a move. */
    follow,
    cancel: end,

    hover(point: Point | null): void {
      if (press) return;
      const [next, { hover }] = [point && gripAt(point, REACH.mouse), stage.getState()];
      const same =
        sameItem(next?.item ?? null, hover?.item ?? null) && next?.handle === hover?.handle;
      stage.setState({ pointer: point, hover: same ? hover : next });
    },

    down(point: Point, byFinger: boolean): void {
      end();
      const { shown } = stage.getState();
      if (!shown) return;
      const grip = gripAt(point, byFinger ? REACH.finger : REACH.mouse);
      const action = dragActionFor(editor.store.getState(), shown, grip, services.newId);
      if (grip) editor.select(grip.item);
      const unwatch = editor.store.subscribe((now, before) => {
        if (GROUND.some((key) => now[key] !== before[key])) end();
      });
      press = { shown, action, from: point, at: point, moved: false, edit: null, unwatch };
      if (!action) {
        press.holdTimer = setTimeout(() => editor.store.setState({ comparing: true }), HOLD_MS);
      }
      stage.setState({ dragging: true });
      follow();
    },

    move(point: Point): void {
      if (!press || (!press.moved && distance(point, press.from) < REACH.slop)) return;
      clearTimeout(press.holdTimer);
      if (!press.action) stage.pan({ x: point.x - press.at.x, y: point.y - press.at.y });
      press.at = point;
      press.moved = true;
      follow();
    },

    up(): void {
      if (!press) return;
      const { action, edit, moved } = press;
      const tappedNothing = !action && !moved && !editor.store.getState().comparing;
      if (edit) editor.edit(edit);
      end();
      const saved = editor.composition();
      if (action?.creates && saved && findItem(saved, action.creates))
        editor.select(action.creates);
      if (tappedNothing) editor.select(null);
    },
  };
}
