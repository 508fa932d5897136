import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTestStorage } from '@/services/testing';
import { settingsStore } from '.';

const loadWith = (getItem: () => Promise<string | null>) =>
  settingsStore({ getItem, setItem: jest.fn() }).load();

test('settings survive a restart', async () => {
  const storage = await createTestStorage();
  const chosen = { defaultFormat: 'webp', defaultQuality: 10, language: 'ar' } as const;
  await storage.settings.save(chosen);
  expect(await (await storage.reopen()).settings.load()).toEqual(chosen);
});

test('each field falls back alone', async () => {
  const stored = JSON.stringify({ defaultQuality: 101, language: 'ja' });
  expect(await loadWith(async () => stored)).toEqual({ ...DEFAULT_SETTINGS, language: 'ja' });
});

test.each([null, '{"lang', 'null', '[]'])('%s gives the defaults', async (stored) => {
  expect(await loadWith(async () => stored)).toEqual(DEFAULT_SETTINGS);
});

test('a failed read gives the defaults', async () => {
  expect(await loadWith(() => Promise.reject(new Error('I/O')))).toEqual(DEFAULT_SETTINGS);
});
