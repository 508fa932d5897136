import { DEFAULT_COMPOSITION } from '@/domain/defaults';
import { rotateBy, setAspect, setFields, setLogo } from '@/domain/edits';
import { holdTimers, launch, restart, settle, wholeLibrary } from './testing/session';

holdTimers();

const BANNER = { name: 'Banner', marketplace: 'Shop', width: 1200, height: 300 };
const FREE = { presetId: null, frame: { aspect: 'free' } };

async function onCustomPreset() {
  const app = await launch();
  const presetId = await app.catalog.savePreset(BANNER);
  const id = await app.openCutOut();
  app.editor.edit(setAspect('4:3'));
  app.editor.edit(setFields({ presetId }));
  return { app, id, presetId };
}

test('deleting a preset frees projects, loaded or not, and profiles', async () => {
  const { app, id, presetId } = await onCustomPreset();
  await app.catalog.addProfile('Shop', app.project(id).composition);
  await app.library.duplicate(id);
  await app.editor.close();
  await app.thumbnails.ensure(id);

  const next = await restart(app);
  await next.ledger.load(id);
  expect(await next.catalog.projectsUsing(presetId)).toHaveLength(2);
  await next.catalog.removePreset(presetId);
  await next.ledger.flush();
  const freed = { composition: FREE, thumbnailPath: null };
  expect(await wholeLibrary(next)).toMatchObject([freed, freed]);
  expect(next.catalog.store.getState().profiles).toMatchObject([FREE]);
});

test('neither undo nor redo brings a deleted preset back', async () => {
  const { app, presetId } = await onCustomPreset();
  app.editor.edit(rotateBy(10));
  app.editor.edit(rotateBy(10));
  app.editor.undo();
  await app.catalog.removePreset(presetId);
  for (const step of ['undo', 'redo', 'redo'] as const) {
    app.editor[step]();
    expect(app.editor.composition()).toMatchObject(FREE);
  }
});

test('a preset that cannot be deleted stays in use', async () => {
  const { app, id, presetId } = await onCustomPreset();
  await app.ledger.flush();
  app.storage.faults.diskFull = true;
  await expect(app.catalog.removePreset(presetId)).rejects.toThrow('storageFull');
  expect(app.project(id).composition.presetId).toBe(presetId);
});

test('built-in presets can be neither changed nor deleted', async () => {
  const { catalog } = await launch();
  await expect(catalog.removePreset('ebay-square')).rejects.toThrow('built in');
  await expect(catalog.savePreset(BANNER, 'ebay-square')).rejects.toThrow('built in');
});

test('a thumbnail is drawn again when its preset changes meanwhile', async () => {
  const { app, id, presetId } = await onCustomPreset();
  const { render } = app.services.renderer;
  jest.spyOn(app.services.renderer, 'render').mockImplementationOnce(async (job) => {
    await app.catalog.savePreset({ ...BANNER, height: 1200 }, presetId);
    return render(job);
  });
  await app.thumbnails.ensure(id);
  expect(app.jobs.map(({ size }) => size.height)).toEqual([120, 480]);
  await wholeLibrary(app);
});

test("a profile's logo outlives its project, and goes with its last user", async () => {
  const app = await launch();
  const id = await app.openCutOut();
  const logoPath = await app.importLogo();
  app.editor.edit(setLogo(logoPath));
  await app.catalog.addProfile('Brand', app.project(id).composition);
  await app.editor.close();
  await app.library.remove(id);
  expect([...app.storage.disk.keys()]).toEqual([logoPath]);
  await app.catalog.removeProfile(app.catalog.store.getState().profiles[0].id);
  expect(app.storage.disk.size).toBe(0);
});

test('a replaced logo stays for undo until the editor closes', async () => {
  const app = await launch();
  await app.openCutOut();
  const first = await app.importLogo();
  app.editor.edit(setLogo(first));
  app.editor.edit(setLogo(await app.importLogo()));
  await app.sweep();
  expect(app.storage.disk.has(first)).toBe(true);
  await app.editor.close();
  await settle();
  expect(app.storage.disk.has(first)).toBe(false);
});

test('the one default profile applies to new imports only', async () => {
  const app = await launch();
  const before = await app.importPhoto();
  for (const presetId of ['etsy-square', 'amazon-main']) {
    await app.catalog.addProfile(presetId, { ...DEFAULT_COMPOSITION, presetId });
  }
  for (const profile of app.catalog.store.getState().profiles) {
    await app.catalog.saveProfile({ ...profile, isDefault: true });
  }
  expect(app.catalog.store.getState().profiles.map((p) => p.isDefault)).toEqual([false, true]);
  expect(app.project(await app.importPhoto()).composition.presetId).toBe('amazon-main');
  expect(app.project(before).composition.presetId).toBe('ebay-square');
});
