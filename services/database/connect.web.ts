import { Failure } from '@/domain/failure';
import type { Driver } from './database';
import { openExpoDriver } from './expoDriver';

/** After a reload the old page lets go of the lock, and its worker of the file, a moment late. */
const HANDOVER_MS = 3000;
const RETRY_MS = 100;

let holdsLock = false;

/** The lock is held until the page closes. */
function takeLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('library', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        holdsLock = true;
        resolve();
        return new Promise(() => {});
      })
      .catch((error: unknown) => reject(new Failure('libraryInUse', error)));
  });
}

export async function connect(): Promise<Driver> {
  if (!holdsLock) await takeLock();
  // Firefox answers only once the seller has, and the app works either way.
  void navigator.storage.persist();
  for (let waited = 0; ; waited += RETRY_MS) {
    try {
      return await openExpoDriver();
    } catch (error) {
      if (waited >= HANDOVER_MS) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}
