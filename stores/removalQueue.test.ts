import { setFields } from '@/domain/edits';
import { holdTimers, launch, restart, settle, wholeLibrary } from './testing/session';

holdTimers();

const MASK = { width: 1, height: 1, data: new Uint8Array(1) };
const off = setFields({ removeBackground: false });
const on = setFields({ removeBackground: true });

async function running() {
  const app = await launch();
  const id = await app.importPhoto();
  await app.editor.open(id);
  return { app, id };
}

test('a photo shows its rough mask while it runs, and stores the final one', async () => {
  const { app, id } = await running();
  expect(app.state(id)).toBe('running');
  app.runs[0].onRoughMask(MASK);
  expect(app.removal.store.getState().rough).toEqual({ projectId: id, mask: MASK });
  await app.runs[0].finish();
  expect(app.removal.store.getState().rough).toBeNull();
  expect((await wholeLibrary(app))[0].removal).toMatchObject({ run: 'done', objects: [{}, {}] });
  expect(app.editor.store.getState().history.past).toEqual([]);
});

test('the model starts only once the run is on disk', async () => {
  const app = await launch();
  const stored = () => app.storage.sqlite.prepare('SELECT removal_run FROM projects').all();
  const seen: unknown[] = [];
  jest.spyOn(app.services.segmenter, 'segment').mockImplementation(async () => {
    seen.push(stored()[0].removal_run);
    return { objects: [] };
  });
  await app.importPhoto();
  expect(seen).toEqual(['running']);
});

test('a crash, a full disk and an empty photo each fail with their reason, and retry', async () => {
  const { app, id } = await running();
  const retry = async () => {
    app.removal.retry(id);
    app.removal.retry(id);
    expect(app.state(id)).toBe('running');
    await settle();
  };
  await app.runs[0].crash();
  expect(app.project(id).removal).toMatchObject({ run: 'failed', failure: 'crashed' });
  await retry();
  app.storage.faults.plan('full', 1);
  await app.runs[1].finish();
  expect(app.project(id).removal).toMatchObject({ run: 'failed', failure: 'storageFull' });
  await retry();
  await app.runs[2].finish(0);
  expect(app.project(id).removal).toMatchObject({ run: 'failed', failure: 'noSubject' });
  expect(app.runs).toHaveLength(3);
});

test('cancelling discards whatever comes late, and undoing it runs again', async () => {
  const { app, id } = await running();
  app.editor.edit(off);
  expect(app.runs[0].signal.aborted).toBe(true);
  await app.runs[0].finish();
  app.runs[0].onRoughMask(MASK);
  expect(app.removal.store.getState().rough).toBeNull();
  expect(app.state(id)).toBe('off');
  expect((await wholeLibrary(app))[0].removal.objects).toEqual([]);

  app.editor.undo();
  await settle();
  await app.runs[1].finish();
  expect(app.state(id)).toBe('done');
});

test('toggling during a run ends with one set of masks, which later toggles reuse', async () => {
  const { app, id } = await running();
  for (const edit of [off, on, off, on]) app.editor.edit(edit);
  await app.runs[0].finish(3);
  await app.runs[1].finish(1);
  for (const edit of [off, on]) app.editor.edit(edit);
  await app.editor.close();
  expect(app.state(id)).toBe('done');
  expect(app.runs).toHaveLength(2);
  expect((await wholeLibrary(app))[0].removal.objects).toHaveLength(1);
});

test("a deleted project's late mask lands nowhere", async () => {
  const { app, id } = await running();
  const other = await app.importPhoto();
  await Promise.all([app.library.remove(id), app.library.remove(id)]);
  await app.runs[0].finish(3);
  expect(app.filesOf(id)).toEqual([]);
  expect(app.project(other).removal).toMatchObject({ run: 'running', objects: [] });
  await app.runs[1].finish(1);
  expect(await wholeLibrary(app)).toMatchObject([{ id: other, removal: { objects: [{}] } }]);
});

test('a copy made during a run gets a run and masks of its own', async () => {
  const { app, id } = await running();
  const copy = await app.library.duplicate(id);
  await app.runs[0].finish();
  expect(app.runs[1].imagePath).toContain(copy);
  await app.runs[1].finish();
  await app.library.remove(id);
  expect(await wholeLibrary(app)).toMatchObject([{ id: copy, removal: { run: 'done' } }]);
});

test('the open project goes before those that wait', async () => {
  const { app } = await running();
  await app.importPhoto();
  const last = await app.importPhoto();
  await app.editor.open(last);
  expect(app.runs).toHaveLength(1);
  await app.runs[0].finish();
  expect(app.runs[1].imagePath).toContain(last);
});

test('after a kill the running project fails and the pending one resumes', async () => {
  const { app, id } = await running();
  const waiting = await app.importPhoto();
  const next = await restart(app);
  expect(next.project(id).removal).toMatchObject({ run: 'failed', failure: 'interrupted' });
  expect(next.runs.map(({ maskFolder }) => maskFolder)).toEqual([`projects/${waiting}`]);
});

test('after two kills in a row, Retry uses the small model', async () => {
  let { app, id } = await running();
  for (const lowMemory of [false, true]) {
    app = await restart(app);
    expect(app.runs).toEqual([]);
    app.removal.retry(id);
    await settle();
    expect(app.runs[0].lowMemory).toBe(lowMemory);
  }
  await app.runs[0].finish();
  expect(app.project(id).removal).toMatchObject({ run: 'done', interruptions: 0 });
});
