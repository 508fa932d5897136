import * as fc from 'fast-check';
import { newLabel } from '@/domain/defaults';
import {
  applyProfile,
  rotateBy,
  setAspect,
  setFields,
  setFrame,
  toggleObject,
} from '@/domain/edits';
import { addItem } from '@/domain/items';
import { ASPECTS } from '@/domain/project';
import { arbitraryProfile, arbitraryProject } from '@/services/testing/arbitraries';
import { holdTimers, launch, restart } from './testing/session';

holdTimers();

async function editing() {
  const app = await launch();
  const id = await app.openCutOut();
  return { app, id, editor: app.editor, angle: () => app.editor.composition()?.rotationDeg };
}

test('history holds 50 steps, and a new edit ends redo', async () => {
  const { editor, angle } = await editing();
  for (let step = 0; step < 60; step++) editor.edit(rotateBy(1));
  for (let step = 0; step < 60; step++) editor.undo();
  expect(angle()).toBe(10);
  editor.redo();
  editor.edit(rotateBy(20));
  editor.redo();
  expect(angle()).toBe(31);
});

test('a burst is one step, until it is ended or undone', async () => {
  const { editor, angle } = await editing();
  const burst = () => [1, 2, 3].forEach(() => editor.edit(rotateBy(1), 'key'));
  burst();
  editor.endBurst();
  burst();
  editor.undo();
  expect(angle()).toBe(3);
  burst();
  editor.undo();
  expect(angle()).toBe(3);
});

test('a preview, and an edit that changes nothing, leave no trace', async () => {
  const { app, id, editor } = await editing();
  const before = app.project(id);
  editor.preview(rotateBy(5));
  expect(editor.store.getState().live?.rotationDeg).toBe(5);
  editor.edit(setFrame({}));
  expect(editor.store.getState()).toMatchObject({ live: null, history: { past: [] } });
  expect(app.project(id)).toBe(before);
});

test('the last kept object cannot be dropped', async () => {
  const { app, id, editor } = await editing();
  const { objects } = app.project(id).removal;
  objects.forEach((object) => editor.edit(toggleObject(object.id)));
  expect(editor.composition()?.droppedObjectIds).toEqual([objects[0].id]);
});

test('selecting opens the tool, and undoing the item deselects it', async () => {
  const { editor } = await editing();
  editor.edit(addItem('labels', newLabel('a', 'Scratch', 0)));
  editor.select({ kind: 'labels', id: 'a' });
  editor.undo();
  expect(editor.store.getState()).toMatchObject({ tool: 'text', selection: null });
});

const anyEdit = fc.oneof(
  fc.integer({ min: -720, max: 720 }).map((halves) => rotateBy(halves / 2)),
  fc.constantFrom(...ASPECTS).map(setAspect),
  arbitraryProfile.map(applyProfile),
  arbitraryProject.chain(({ composition: { droppedObjectIds, ...fields } }) =>
    fc.constantFrom(...Object.entries(fields)).map(([key, value]) => setFields({ [key]: value })),
  ),
);
const anyStep = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(anyEdit, fc.constantFrom(undefined, 'one', 'other')) },
  { weight: 1, arbitrary: fc.constantFrom('undo' as const, 'redo' as const) },
);

test('any sequence of edits undoes to its start, and survives a restart', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStep, { maxLength: 50, size: 'max' }),
    async (steps) => {
      const { app, id, editor } = await editing();
      const start = editor.composition();
      for (const step of steps) {
        if (typeof step === 'string') editor[step]();
        else editor.edit(...step);
      }
      const end = editor.composition();

      const depth = editor.store.getState().history.past.length;
      for (let step = 0; step < depth; step++) editor.undo();
      expect(editor.composition()).toEqual(start);
      for (let step = 0; step < depth; step++) editor.redo();
      await editor.close();
      expect((await (await restart(app)).ledger.load(id)).composition).toEqual(end);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 30 });
});
