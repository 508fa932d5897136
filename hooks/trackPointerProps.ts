import type { ViewProps } from 'react-native';

export interface TrackPointer {
  start(): void;
  /** From 0 at the track's left end to 1 at its right. */
  move(share: number): void;
  end(): void;
  cancel(): void;
}

/** Props that make a view follow the pointer for the slider in it. A phone's slider does so itself. */
export const trackPointerProps = (_pointer: TrackPointer): ViewProps => ({});
