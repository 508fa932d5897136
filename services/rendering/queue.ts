import pLimit from 'p-limit';
import type { Renderer } from '@/domain/ports';
import type { Press, PressHost } from './press';

/** Long enough to span the wait for a mask, or a look at the export sheet. */
const IDLE_MS = 30_000;

/** Runs jobs in order, and frees the press's caches once none has come for a while. */
export function queuedRenderer(withPress: PressHost): Renderer {
  const inTurn = pLimit(1);
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function release() {
    inTurn(() => withPress((press) => press.release())).catch(console.error);
  }

  function enqueue<T>(job: (press: Press) => Promise<T>): Promise<T> {
    return inTurn(async () => {
      clearTimeout(idleTimer);
      try {
        return await withPress(job);
      } finally {
        idleTimer = setTimeout(release, IDLE_MS);
        // In Node the timer must not keep the process alive.
        (idleTimer as { unref?(): void }).unref?.();
      }
    });
  }

  return {
    warmUp(source) {
      // The render that follows meets the same fault, and reports it.
      enqueue((press) => press.preload(source)).catch(() => {});
    },
    async render(job, onProgress = () => {}) {
      const rendering = await enqueue((press) => press.render(job, onProgress));
      onProgress(1);
      return rendering;
    },
  };
}
