import type { PointerEvent } from 'react';
import type { TrackPointer } from './trackPointerProps';

const THUMB_WIDTH = 20;

type TrackEvent = PointerEvent<HTMLElement>;

/** The slider's browser build remembers where it was laid out, so it misreads once it has moved. */
export function trackPointerProps({ start, move, end, cancel }: TrackPointer) {
  function follow({ currentTarget, pointerId, clientX }: TrackEvent) {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const { x, width } = currentTarget.getBoundingClientRect();
    move((clientX - x - THUMB_WIDTH / 2) / (width - THUMB_WIDTH));
  }

  return {
    style: { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' },
    onPointerDown(event: TrackEvent) {
      if (event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      start();
      // A finger may be about to scroll.
      if (event.pointerType !== 'touch') follow(event);
    },
    onPointerMove: follow,
    onPointerUp(event: TrackEvent) {
      follow(event);
      end();
    },
    onPointerCancel: cancel,
  };
}
