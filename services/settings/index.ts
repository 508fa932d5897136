import { z } from 'zod';
import { RANGES } from '@/domain/limits';
import type { SettingsStore } from '@/domain/ports';
import { DEFAULT_SETTINGS, FORMATS, LANGUAGES } from '@/domain/settings';

/** The part of AsyncStorage that settings need. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const KEY = 'settings';

const storedSettings = z.object({
  defaultFormat: z.enum(FORMATS).catch(DEFAULT_SETTINGS.defaultFormat),
  defaultQuality: z
    .int()
    .min(RANGES.quality.min)
    .max(RANGES.quality.max)
    .catch(DEFAULT_SETTINGS.defaultQuality),
  language: z.enum(['system', ...LANGUAGES]).catch(DEFAULT_SETTINGS.language),
});

export function settingsStore(store: KeyValueStore): SettingsStore {
  return {
    async load() {
      try {
        return storedSettings.parse(JSON.parse((await store.getItem(KEY)) ?? '{}'));
      } catch {
        return DEFAULT_SETTINGS;
      }
    },
    save: (settings) => store.setItem(KEY, JSON.stringify(settings)),
  };
}
