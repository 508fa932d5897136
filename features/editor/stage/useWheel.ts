import type { Anchor } from '@/hooks';
import type { StageStore } from './stageStore';

/** On tablets a trackpad arrives as pan and pinch gestures, and there is no wheel event. */
export const STAGE_GETS_WHEEL: boolean = false;

export function useWheel(_surface: Anchor, _stage: StageStore): void {}
