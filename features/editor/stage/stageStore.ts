import { createStore } from 'zustand/vanilla';
import type { FailureCode } from '@/domain/failure';
import type { Point, Size } from '@/domain/geometry';
import type { Grip, Shape } from '@/domain/hitTest';
import type { Scene } from '@/domain/scene';
import type { Guide } from '@/domain/snapping';
import { FITTED, panBy, zoomBy, type Projection, type View } from '@/domain/viewport';

/** What is on screen, against which the pointer and the keys act. */
export interface Shown {
  scene: Scene;
  projection: Projection;
  shapes: Shape[];
}

export interface StageState {
  size: Size | null;
  view: View;
  shown: Shown | null;
  cutout: 'none' | 'rough' | 'final';
  failure: FailureCode | null;
  /** In stage points; null when nothing points at the stage. */
  pointer: Point | null;
  hover: Grip | null;
  guides: Guide[];
  dragging: boolean;
}

export type StageStore = ReturnType<typeof createStageStore>;

/** How the canvas is looked at and pointed at. None of it is saved or undone. */
export function createStageStore() {
  const store = createStore<StageState>(() => ({
    size: null,
    view: FITTED,
    shown: null,
    cutout: 'none',
    failure: null,
    pointer: null,
    hover: null,
    guides: [],
    dragging: false,
  }));

  return {
    ...store,

    pan(move: Point): void {
      const { view, size, shown } = store.getState();
      if (size && shown) store.setState({ view: panBy(view, move, size, shown.scene.size) });
    },

    /** About the middle of the stage, unless a point is given. */
    zoom(factor: number, focus?: Point): void {
      const { view, size, shown } = store.getState();
      if (!size || !shown) return;
      const about = focus ?? { x: size.width / 2, y: size.height / 2 };
      store.setState({ view: zoomBy(view, factor, about, size, shown.scene.size) });
    },

    fit: (): void => store.setState({ view: FITTED }),
  };
}
