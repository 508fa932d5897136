import { wrap } from 'comlink';

/** Errors that leave the worker sound. After any other, its WebAssembly heap may be broken. */
const HARMLESS = ['Failure', 'AbortError'];

/** Lends what a worker exposes to one job at a time. */
export type WorkerHost<Api> = <T>(job: (api: Api) => Promise<T>) => Promise<T>;

function hostOf<Api>(worker: Worker, onStop: () => void): WorkerHost<Api> {
  const api = wrap(worker) as unknown as Api & { start(): Promise<void> };
  const started = api.start();
  let rejectJob: (error: Error) => void;

  function stop(error: Error) {
    if (!worker.onerror) return;
    worker.onerror = null;
    worker.terminate();
    onStop();
    rejectJob(error);
  }

  worker.onerror = (event) => stop(new Error(event.message || 'A worker stopped'));
  return (job) =>
    new Promise((resolve, reject) => {
      rejectJob = reject;
      started
        .then(() => job(api))
        .then(resolve, (error: Error) => (HARMLESS.includes(error.name) ? reject : stop)(error));
    });
}

/** The worker also exposes `start`. One that fails rejects its job; the next job gets a new one. */
export function createWorkerHost<Api>(spawn: () => Worker): WorkerHost<Api> {
  let host: WorkerHost<Api> | null = null;
  return (job) => (host ??= hostOf<Api>(spawn(), () => (host = null)))(job);
}
