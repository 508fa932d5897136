import { proxy } from 'comlink';
import { createWorkerHost } from '@/services/workers/workerHost';
import type { Press, PressHost } from './press';

/** The whole press runs in a worker, which reads the files itself. */
export function createPressHost(): PressHost {
  const host = createWorkerHost<Press>(() => new Worker(new URL('./worker', window.location.href)));
  return (job) =>
    host((press) =>
      job({
        preload: (source) => press.preload(source),
        render: (order, onProgress) =>
          press.render(
            order,
            proxy((share) => onProgress(share)),
          ),
        release: () => press.release(),
      }),
    );
}
