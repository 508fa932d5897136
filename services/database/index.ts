import type { Storage } from '@/domain/ports';
import { queuedDatabase, type Driver } from './database';
import { migrate } from './migrations';
import { presetStore } from './presets';
import { profileStore } from './profiles';
import { projectStore } from './projects';

export async function openTables(
  driver: Driver,
): Promise<Pick<Storage, 'projects' | 'presets' | 'profiles'>> {
  await driver.exec('PRAGMA foreign_keys = ON');
  const database = queuedDatabase(driver);
  await migrate(database);
  return {
    projects: projectStore(database),
    presets: presetStore(database),
    profiles: profileStore(database),
  };
}
