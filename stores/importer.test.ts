import { rotateBy, setFields } from '@/domain/edits';
import { holdTimers, launch, photo, restart, settle, wholeLibrary } from './testing/session';
import type { Session } from './testing/session';

holdTimers();

const MASK = { width: 1, height: 1, data: new Uint8Array(1) };

async function pass(ms: number) {
  await jest.advanceTimersByTimeAsync(ms);
  await settle();
}

/** Imports as the interface does one photo, up to where the editor opens. */
async function showEarly(app: Session) {
  let id = '';
  let ended = false;
  const outcome = app.importer
    .importFiles([await photo()], (shown) => void app.editor.open((id = shown)))
    .finally(() => (ended = true));
  while (!id && !ended) await pass(0);
  await settle();
  return { id, outcome };
}

test('the editor and the small model get a photo before its source and row are stored', async () => {
  const app = await launch();
  const { id } = await showEarly(app);
  expect(app.editor.store.getState()).toMatchObject({ projectId: id, failure: null });
  expect(app.filesOf(id)).toEqual([app.runs[0].imagePath]);
  expect(await app.storage.projects.count()).toBe(0);

  await app.sweep();
  expect(app.filesOf(id)).toHaveLength(1);
});

test('the rough cut-out is painted, then the photo stored, then the large model run', async () => {
  const app = await launch();
  const { id } = await showEarly(app);
  app.editor.edit(rotateBy(90));
  app.runs[0].onRoughMask(MASK);
  const rowAtLargeModel = app.runs[0].giveWay!().then(() => app.storage.projects.load(id));
  await pass(400);
  expect(app.filesOf(id)).toHaveLength(1);

  app.removal.roughShown();
  expect(await rowAtLargeModel).toMatchObject({
    removal: { run: 'running' },
    composition: { rotationDeg: 90 },
  });
  expect(await wholeLibrary(app)).toHaveLength(1);
});

test('a stage that never paints holds up the large model for half a second', async () => {
  const app = await launch();
  await showEarly(app);
  app.runs[0].onRoughMask(MASK);
  const going = jest.fn();
  void app.runs[0].giveWay!().then(going);
  await pass(500);
  expect(going).toHaveBeenCalled();
});

test('a model that never answers does not keep the photo from being stored', async () => {
  const app = await launch();
  const { id, outcome } = await showEarly(app);
  await pass(1500);
  expect(await outcome).toEqual({ projectIds: [id], refused: [] });
  expect(await wholeLibrary(app)).toHaveLength(1);
});

test('an export waits for the source', async () => {
  const app = await launch();
  const { id } = await showEarly(app);
  app.editor.edit(setFields({ removeBackground: false }));
  const made = app.exporter.make(id, { format: 'jpeg', quality: 90, withOverlays: true });
  await settle();
  expect(app.jobs).toEqual([]);
  await pass(1500);
  await made;
  expect(app.filesOf(id)).toContain(app.jobs[0].source.path);
});

test('a shown photo whose source does not fit is refused, and its run stopped', async () => {
  const app = await launch();
  const { id, outcome } = await showEarly(app);
  app.storage.faults.diskFull = true;
  await app.runs[0].giveWay!();
  expect((await outcome).refused).toMatchObject([{ code: 'storageFull' }]);
  expect(app.ledger.peek(id)).toBeUndefined();
  expect(app.runs[0].signal.aborted).toBe(true);
  expect(app.filesOf(id)).toEqual([]);
});

test.each([
  ['full', true],
  ['full', false],
  ['killed', true],
  ['killed', false],
] as const)('%s at each write leaves it whole or gone (masks first: %s)', async (fault, early) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  for (let nth = 1; ; nth++) {
    const app = await launch();
    app.storage.faults.plan(fault, nth);
    const { outcome } = await showEarly(app);
    if (!early) await app.runs[0]?.giveWay?.();
    await app.runs[0]?.finish();
    await outcome;
    await settle();
    const { struck } = app.storage.faults;

    const next = await restart(app);
    await next.sweep();
    const projects = await wholeLibrary(next);
    if (struck) continue;
    expect(projects).toMatchObject([{ removal: { run: 'done' } }]);
    return expect(nth).toBeGreaterThan(4);
  }
});
