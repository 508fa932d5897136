import { useEffect } from 'react';
import { clamp } from '@/domain/geometry';
import type { Anchor } from '@/hooks';
import type { StageStore } from './stageStore';

export const STAGE_GETS_WHEEL: boolean = true;

/** Scrolling pans. With Cmd or Ctrl it zooms, which is also how browsers report a trackpad pinch. */
export function useWheel(surface: Anchor, stage: StageStore): void {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    function onWheel(event: WheelEvent): void {
      event.preventDefault();
      if (!event.ctrlKey && !event.metaKey)
        return stage.pan({ x: -event.deltaX, y: -event.deltaY });
      const { x, y } = element.getBoundingClientRect();
      // A mouse's notch is ten times a trackpad's step.
      const factor = Math.exp(-clamp(event.deltaY, -30, 30) / 100);
      stage.zoom(factor, { x: event.clientX - x, y: event.clientY - y });
    }
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [surface, stage]);
}
