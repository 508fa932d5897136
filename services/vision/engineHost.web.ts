import { wrap } from 'comlink';
import type { Engine, EngineHost } from './engine';

/** Errors that leave the worker sound. After any other, its WebAssembly heap may be broken. */
const HARMLESS = ['Failure', 'AbortError'];

type WorkerApi = Engine & { start(): Promise<void> };

function startWorker(onStop: () => void): EngineHost {
  const worker = new Worker(new URL('./worker', window.location.href));
  const engine: WorkerApi = wrap<WorkerApi>(worker);
  const started = engine.start();
  let rejectJob: (error: Error) => void;

  function stop(error: Error) {
    if (!worker.onerror) return;
    worker.onerror = null;
    worker.terminate();
    onStop();
    rejectJob(error);
  }

  worker.onerror = (event) => stop(new Error(event.message || 'The vision worker stopped'));
  return (job) =>
    new Promise((resolve, reject) => {
      rejectJob = reject;
      started
        .then(() => job(engine))
        .then(resolve, (error: Error) => (HARMLESS.includes(error.name) ? reject : stop)(error));
    });
}

/** The whole engine runs in a worker. One that fails rejects its job; the next job gets a new one. */
export function createEngineHost(): EngineHost {
  let host: EngineHost | null = null;
  return (job) => (host ??= startWorker(() => (host = null)))(job);
}
