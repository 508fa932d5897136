import { rotateBy, setLogo } from '@/domain/edits';
import { failureCode } from '@/domain/failure';
import type { Project } from '@/domain/project';
import { holdTimers, launch, photo, restart, settle, wholeLibrary } from './testing/session';
import type { Session } from './testing/session';

holdTimers();

interface Scenario {
  prepare?(app: Session, id: string): Promise<unknown>;
  act(app: Session, id: string): Promise<unknown>;
  /** What the library may hold afterwards. The last is the result without a fault. */
  outcomes: string[];
}

const summary = (projects: Project[]) =>
  projects
    .map(({ removal, composition: { rotationDeg, watermark }, thumbnailPath }) =>
      [
        removal.run,
        removal.objects.length,
        rotationDeg,
        watermark && 'logo',
        thumbnailPath && 'tile',
      ]
        .filter((part) => part !== null)
        .join(' '),
    )
    .sort()
    .join(' + ');

const OLD = 'done 2 0 logo tile';

const SCENARIOS: Record<string, Scenario> = {
  import: {
    async act(app) {
      const { refused } = await app.importer.importFiles([await photo()]);
      if (!app.storage.faults.killed)
        refused.forEach(({ code }) => expect(code).toBe('storageFull'));
    },
    outcomes: [OLD, `${OLD} + running 0 0`, `${OLD} + failed 0 0`],
  },
  removal: {
    prepare: (app) => app.importPhoto(),
    act: (app) => app.runs[1].finish(),
    outcomes: [`${OLD} + failed 0 0`, `done 2 0 + ${OLD}`],
  },
  edit: {
    prepare: (app, id) => app.editor.open(id),
    async act(app) {
      app.editor.edit(setLogo(await app.importLogo()));
      app.editor.edit(rotateBy(90));
      await app.editor.close();
    },
    outcomes: [OLD, 'done 2 90 logo'],
  },
  duplicate: {
    act: (app, id) => app.library.duplicate(id),
    outcomes: [OLD, `done 2 0 logo + ${OLD}`],
  },
  delete: { act: (app, id) => app.library.remove(id), outcomes: [OLD, ''] },
  thumbnail: {
    async prepare(app, id) {
      await app.editor.open(id);
      app.editor.edit(rotateBy(90));
      await app.editor.close();
    },
    act: (app, id) => app.thumbnails.ensure(id),
    outcomes: ['done 2 90 logo', 'done 2 90 logo tile'],
  },
};

async function withOneProject() {
  const app = await launch();
  const id = await app.openCutOut();
  app.editor.edit(setLogo(await app.importLogo()));
  await app.editor.close();
  await app.thumbnails.ensure(id);
  return { app, id };
}

describe.each(['full', 'killed'] as const)('%s at each write', (fault) => {
  test.each(Object.keys(SCENARIOS))('of %s leaves every project whole', async (name) => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { prepare, act, outcomes } = SCENARIOS[name];
    for (let nth = 1; ; nth++) {
      const { app, id } = await withOneProject();
      await prepare?.(app, id);
      await settle();
      app.storage.faults.plan(fault, nth);
      await act(app, id).catch((error) => {
        if (fault === 'full') expect(failureCode(error)).toBe('storageFull');
      });
      await settle();
      const { struck } = app.storage.faults;

      const next = await restart(app);
      // Home loads projects for their tiles before the sweep comes round.
      await Promise.all(next.library.store.getState().summaries.map((s) => next.ledger.load(s.id)));
      await next.sweep();
      const found = summary(await wholeLibrary(next));
      expect(struck ? outcomes : outcomes.slice(-1)).toContain(found);
      if (!struck) return expect(nth).toBeGreaterThan(1);
    }
  });
});

test('an edit is saved within a second', async () => {
  const app = await launch();
  const id = await app.openCutOut();
  app.editor.edit(rotateBy(90));
  await jest.advanceTimersByTimeAsync(1000);
  expect((await app.storage.projects.load(id)).composition.rotationDeg).toBe(90);
});

test('a failed save is shown, keeps the edit and its logo, and is retried', async () => {
  const app = await launch();
  await app.openCutOut();
  const logoPath = await app.importLogo();
  app.storage.faults.diskFull = true;
  app.editor.edit(setLogo(logoPath));
  await app.editor.close();
  await app.sweep();
  expect(app.ledger.store.getState().saveFailure).toBe('storageFull');

  app.storage.faults.clear();
  await jest.advanceTimersByTimeAsync(5000);
  expect(app.ledger.store.getState().saveFailure).toBeNull();
  expect((await wholeLibrary(app))[0].composition.watermark?.logoPath).toBe(logoPath);
});

test('the app launches on a full disk, and says so', async () => {
  const { app } = await withOneProject();
  const running = await app.importPhoto();
  const storage = await app.storage.reopen();
  storage.faults.diskFull = true;
  const next = await launch(storage);
  await next.sweep();
  expect(next.library.store.getState().total).toBe(2);
  expect(next.state(running)).toBe('failed');
  expect(next.ledger.store.getState().saveFailure).toBe('storageFull');
});

test('the sweep removes what a kill left beside a project that is not opened', async () => {
  const { app, id } = await withOneProject();
  app.storage.disk.set(`projects/${id}/stray.png`, new Uint8Array(1));
  const next = await restart(app);
  await next.sweep();
  expect(summary(await wholeLibrary(next))).toBe(OLD);
});

test('a damaged project keeps its files, harms no other, and can be deleted', async () => {
  const { app, id } = await withOneProject();
  const damaged = await app.importPhoto();
  app.storage.sqlite
    .prepare("UPDATE projects SET source_image_path = '' WHERE id = ?")
    .run(damaged);

  const next = await restart(app);
  await next.sweep();
  expect(next.library.store.getState().summaries).toHaveLength(2);
  expect(next.filesOf(damaged)).toHaveLength(2);
  await next.editor.open(damaged);
  expect(next.editor.store.getState().failure).toBe('damagedProject');
  await next.editor.open(id);
  expect(next.editor.store.getState().failure).toBeNull();
  await next.library.remove(damaged);
  expect(summary(await wholeLibrary(next))).toBe(OLD);
});
