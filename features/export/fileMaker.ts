import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { FinishedExport } from '@/stores/exporter';

export type Making =
  | { status: 'making'; progress: number }
  | { status: 'ready'; result: FinishedExport }
  | { status: 'failed'; error: unknown }
  | { status: 'closed' };

type Job = (onProgress: (share: number) => void) => Promise<FinishedExport>;

export type FileMaker = ReturnType<typeof createFileMaker>;

/** Holds the file of the latest request only. A request that is overtaken in the queue never runs. */
export function createFileMaker() {
  const store = createStore<Making>(() => ({ status: 'making', progress: 0 }));
  const inTurn = pLimit(1);
  let current = 0;

  function overtake(state: Making): number {
    store.setState(state, true);
    return ++current;
  }

  const discard = (): number => overtake({ status: 'making', progress: 0 });

  return {
    store,
    /** The file is out of date, and a request will follow. */
    discard,
    close: (): void => void overtake({ status: 'closed' }),

    request(job: Job): void {
      const ticket = discard();
      const report = (state: Making) => ticket === current && store.setState(state, true);
      void inTurn(async () => {
        if (ticket !== current) return;
        await job((progress) => {
          // Progress comes from another thread, and may arrive after the file.
          if (store.getState().status === 'making') report({ status: 'making', progress });
        }).then(
          (result) => report({ status: 'ready', result }),
          (error) => report({ status: 'failed', error }),
        );
      });
    },

    /** Waits through any further requests. Null if the file could not be made, or on `close`. */
    latest(): Promise<FinishedExport | null> {
      return new Promise((resolve) => {
        const stop = store.subscribe(check);
        function check(state: Making) {
          if (state.status === 'making') return;
          stop();
          resolve(state.status === 'ready' ? state.result : null);
        }
        check(store.getState());
      });
    },
  };
}
