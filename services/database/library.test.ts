import { cpSync, globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import sharp from 'sharp';
import { createTestStorage } from '@/services/testing';
import { samplePreset, sampleProfile, sampleProject } from '@/services/testing/samples';

const FIXTURE = 'tests/fixtures/library-v1';

describe('the stored library of version 1', () => {
  let folder: string;
  let file: string;
  let sqlite: DatabaseSync;

  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'library-'));
    cpSync(FIXTURE, folder, { recursive: true });
    file = join(folder, 'library.db');
    sqlite = new DatabaseSync(file);
  });

  afterEach(() => {
    sqlite.close();
    rmSync(folder, { recursive: true });
  });

  test('opens whole', async () => {
    const paths = globSync('{projects,logos}/**/*.{jpg,png}', { cwd: folder });
    const disk = new Map(paths.map((path) => [path, readFileSync(join(folder, path))]));
    const { projects, presets, profiles, files } = await createTestStorage({ sqlite, disk });

    expect(await projects.count()).toBe(1);
    expect(await projects.load('mugs')).toEqual(sampleProject());
    expect(await presets.list()).toEqual([samplePreset]);
    expect(await profiles.list()).toEqual([sampleProfile]);
    expect(await projects.referencedPaths()).toEqual(new Set(paths));
    for (const path of paths) {
      expect(await sharp(await files.read(path)).metadata()).toMatchObject({ width: 32 });
    }
  });

  test('is refused, byte for byte untouched, once a newer app has opened it', async () => {
    sqlite.exec('PRAGMA user_version = 999');
    const before = readFileSync(file);
    await expect(createTestStorage({ sqlite })).rejects.toMatchObject({ code: 'newerLibrary' });
    expect(readFileSync(file).equals(before)).toBe(true);
  });
});

test('a migration that fills the disk is undone, and runs at the next launch', async () => {
  const sqlite = new DatabaseSync(':memory:');
  sqlite.exec('PRAGMA max_page_count = 8');
  await expect(createTestStorage({ sqlite })).rejects.toMatchObject({ code: 'storageFull' });
  expect(sqlite.prepare('SELECT name FROM sqlite_schema').all()).toEqual([]);
  sqlite.exec('PRAGMA max_page_count = 1000');
  expect(await (await createTestStorage({ sqlite })).projects.count()).toBe(0);
});

test("SQLite's own full-disk error is named, and the save is rolled back", async () => {
  const { projects, sqlite } = await createTestStorage();
  await projects.save(sampleProject());
  sqlite.exec('PRAGMA max_page_count = 1');
  const grown = sampleProject();
  grown.composition.strokes[0].points = Array(20_000).fill({ x: 0.5, y: 0.5 });

  await expect(projects.save(grown)).rejects.toMatchObject({ code: 'storageFull' });
  expect(await projects.load('mugs')).toEqual(sampleProject());
  sqlite.exec('PRAGMA max_page_count = 1000');
  await projects.save(grown);
  expect(await projects.load('mugs')).toEqual(grown);
});

test('a failed save takes no concurrent save with it, and no read sees half of one', async () => {
  const { projects, faults } = await createTestStorage();
  faults.plan('full', 2);
  const results = await Promise.allSettled([
    projects.save(sampleProject('a')),
    projects.save(sampleProject('b')),
    projects.count(),
    projects.save(sampleProject('c')),
    projects.load('c'),
  ]);
  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'storageFull' } },
    { value: 1 },
    { status: 'fulfilled' },
    { value: sampleProject('c') },
  ]);
});

test('a killed process loses that write and every later one, and none before', async () => {
  const storage = await createTestStorage();
  storage.faults.plan('killed', 3);
  await storage.files.write('logos/a.png', new Uint8Array(1));
  await storage.projects.save(sampleProject());
  await expect(storage.projects.remove('mugs')).rejects.toThrow('killed');
  await expect(storage.files.remove('logos')).rejects.toThrow('killed');

  const { projects, files } = await storage.reopen();
  expect(await projects.load('mugs')).toEqual(sampleProject());
  expect(await files.list('logos')).toEqual(['a.png']);
});
