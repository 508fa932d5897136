import { useEffect } from 'react';
import { clamp } from '@/domain/geometry';
import type { Anchor } from '@/hooks';
import type { StageStore } from './stageStore';

export const STAGE_GETS_WHEEL: boolean = true;

/** A trackpad's scroll starts with small steps, and a mouse's with a whole notch. */
const NOTCH = 50;
const SCROLL_GAP_MS = 200;

/** A trackpad pans and a mouse wheel zooms. So does Cmd or Ctrl, which is how a pinch is reported. */
export function useWheel(surface: Anchor, stage: StageStore): void {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    let [byMouse, lastAt] = [false, -Infinity];

    function onWheel(event: WheelEvent): void {
      event.preventDefault();
      if (event.timeStamp - lastAt > SCROLL_GAP_MS) {
        byMouse = event.deltaX === 0 && Math.abs(event.deltaY) >= NOTCH;
      }
      lastAt = event.timeStamp;
      if (!byMouse && !event.ctrlKey && !event.metaKey)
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
