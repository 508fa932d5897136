import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Range } from '@/domain/limits';

export interface SlideOptions {
  range: Range;
  value: number;
  /** Each move, for a live preview. */
  onSlide?(value: number): void;
  /** Once, when the finger or the key is let go. */
  onCommit(value: number): void;
  /** The slide was abandoned: drop its preview. */
  onCancel?(): void;
}

/** One slide, from its first move to its commit or cancellation. */
export function useSlide({ range, value, onSlide, onCommit, onCancel }: SlideOptions) {
  const [live, setLive] = useState<number | null>(null);
  // Null between slides. Events can come faster than renders.
  const slide = useRef<{ latest?: number } | null>(null);

  function start() {
    slide.current ??= {};
  }

  function move(to: number) {
    const { min, max, step } = range;
    const next = Math.min(max, Math.max(min, min + Math.round((to - min) / step) * step));
    if (!slide.current || next === (slide.current.latest ?? value)) return;
    slide.current.latest = next;
    setLive(next);
    onSlide?.(next);
  }

  function stop(): number | undefined {
    const latest = slide.current?.latest;
    slide.current = null;
    setLive(null);
    return latest;
  }

  function end() {
    const latest = stop();
    if (latest !== undefined) onCommit(latest);
  }

  function cancel() {
    if (stop() !== undefined) onCancel?.();
  }

  function moveBy(steps: number) {
    start();
    move((slide.current?.latest ?? value) + steps * range.step);
  }

  const abandon = useEffectEvent(cancel);
  useEffect(() => () => abandon(), []);

  return { shown: live ?? value, sliding: live !== null, start, move, moveBy, end, cancel };
}
