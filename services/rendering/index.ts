import type { Renderer } from '@/domain/ports';
import { createPressHost } from './pressHost';
import { queuedRenderer } from './queue';

export function createRenderer(): Renderer {
  return queuedRenderer(createPressHost());
}
