import { newBlurRegion, newLabel } from '@/domain/defaults';
import { addItem } from '@/domain/items';
import { holdTimers, launch, settle } from './testing/session';

holdTimers();

const JPEG = { format: 'jpeg', quality: 90, withOverlays: true } as const;

test('an export waits for the final mask', async () => {
  const app = await launch();
  const id = await app.importPhoto();
  const exported = app.exporter.make(id, JPEG);
  app.runs[0].onRoughMask({ width: 1, height: 1, data: new Uint8Array(1) });
  await settle();
  expect(app.jobs).toEqual([]);
  await app.runs[0].finish();
  expect((await exported).file.name).toMatch(/^ebay-1600x1600-\d{8}-\d{6}\.jpg$/);
  expect(app.jobs[0].maskPaths).toEqual(app.project(id).removal.objects.map((o) => o.maskPath));
});

test('when the awaited run fails, the whole photo is exported only on a second request', async () => {
  const app = await launch();
  const id = await app.importPhoto();
  await Promise.all([expect(app.exporter.make(id, JPEG)).rejects.toThrow(), app.runs[0].crash()]);
  expect(app.jobs).toEqual([]);
  await app.exporter.make(id, JPEG);
  expect(app.jobs[0].maskPaths).toBeNull();
});

test('deleting the project ends the wait', async () => {
  const app = await launch();
  const id = await app.importPhoto();
  const refused = expect(app.exporter.make(id, JPEG)).rejects.toThrow('missingFile');
  await Promise.all([refused, app.library.remove(id)]);
});

test('leaving overlays out keeps the blur, and the project', async () => {
  const app = await launch();
  const id = await app.openCutOut();
  app.editor.edit(addItem('labels', newLabel('a', 'Scratch', 0)));
  app.editor.edit(addItem('blurRegions', newBlurRegion('b', { x: 0, y: 0, w: 1, h: 1 }, 'manual')));
  await app.exporter.make(id, { ...JPEG, withOverlays: false });
  expect(app.jobs[0].composition).toMatchObject({ labels: [], blurRegions: [{ id: 'b' }] });
  expect(app.project(id).composition.labels).toHaveLength(1);
});

// The stand-in's file has 100 bytes for each step of quality.
test.each([
  [99_000, 90],
  [6400, 60],
  [1000, 10],
  [999, null],
])('the best quality within %i bytes is %s', async (maxBytes, quality) => {
  const app = await launch();
  expect(await app.exporter.qualityThatFits(await app.openCutOut(), JPEG, maxBytes)).toBe(quality);
});
