import { setLogo } from '@/domain/edits';
import { incomingFile } from '@/services/testing';
import { sampleProject } from '@/services/testing/samples';
import { holdTimers, launch, photo, restart, settle, wholeLibrary } from './testing/session';

holdTimers();

test('a refused file leaves nothing behind, and does not stop the others', async () => {
  const app = await launch();
  const files = [await photo(), incomingFile('', 'empty.jpg'), await photo()];
  const { refused } = await app.importer.importFiles(files);
  await settle();
  expect(refused).toEqual([{ name: 'empty.jpg', code: 'emptyFile' }]);
  expect(await wholeLibrary(app)).toHaveLength(2);
  expect(app.library.store.getState().total).toBe(2);
  expect(app.importer.store.getState().waiting).toBe(0);
});

test('more than 200 files are refused at once', async () => {
  const app = await launch();
  const files = Array(201).fill(await photo());
  await expect(app.importer.importFiles(files)).rejects.toThrow('tooManyFiles');
  expect(app.storage.disk.size).toBe(0);
});

test('a copy is whole even when the original is deleted at once', async () => {
  const app = await launch();
  const id = await app.openCutOut();
  app.editor.edit(setLogo(await app.importLogo()));
  await app.editor.close();
  const { composition } = app.project(id);
  const [copy] = await Promise.all([app.library.duplicate(id), app.library.remove(id)]);
  expect(await wholeLibrary(app)).toMatchObject([{ id: copy, composition }]);
});

test('Home loads a page at a time', async () => {
  const first = await launch();
  for (let at = 0; at < 70; at++) await first.storage.projects.save(sampleProject(`p${at}`));
  const { library } = await restart(first);
  expect(library.store.getState().summaries).toHaveLength(60);
  await library.showMore();
  expect(library.store.getState().summaries).toHaveLength(70);
});
