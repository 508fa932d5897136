import { createStore } from 'zustand/vanilla';
import type { SettingsStore } from '@/domain/ports';
import { DEFAULT_SETTINGS, type AppSettings } from '@/domain/settings';

export function createSettings(storage: SettingsStore) {
  const store = createStore<AppSettings>(() => DEFAULT_SETTINGS);
  return {
    store,

    async load(): Promise<void> {
      store.setState(await storage.load());
    },

    /** Takes effect at once, and rejects if it could not be stored. */
    change(fields: Partial<AppSettings>): Promise<void> {
      store.setState(fields);
      return storage.save(store.getState());
    },
  };
}
