import { createWorkerHost } from '@/services/workers/workerHost';
import type { EngineHost } from './engine';

/** The whole engine runs in a worker. */
export function createEngineHost(): EngineHost {
  return createWorkerHost(() => new Worker(new URL('./worker', window.location.href)));
}
