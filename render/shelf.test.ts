import { newBlurRegion, newLabel } from '@/domain/defaults';
import { WHOLE_PHOTO } from '@/domain/framing';
import { boundsOf } from '@/domain/geometry';
import type { Stroke } from '@/domain/project';
import { Skia } from '@/render/skia';
import { nodeFonts } from '@/services/rendering/testing';
import { createStudio, ground, type Changes } from '@/services/rendering/testing/studio';
import { createShelf, type ArtworkRequest } from './shelf';

const dab = (brush: Stroke['brush'], x: number, width = 0.1): Stroke => ({
  brush,
  width,
  points: [{ x, y: 0.5 }],
});
// The wrapper does not say whether it was disposed of.
const isDisposed = (held) => held.ref.isDeleted();

async function setUp() {
  const masks = [200, 600].map((x) => `<circle cx="${x}" cy="300" r="100"/>`);
  const studio = await createStudio({ photo: ground('blue'), masks });
  const shelf = createShelf(studio.files, nodeFonts);
  const prepare = (changes?: Changes, more?: Partial<ArtworkRequest>) =>
    shelf.prepare({ ...studio.job(changes), ...more });
  return { studio, shelf, prepare };
}

afterEach(() => jest.restoreAllMocks());

test('a drag reads and draws nothing', async () => {
  const { studio, prepare } = await setUp();
  const label = newLabel('a', 'Chip', 0);
  const blurRegions = [newBlurRegion('b', { x: 0.1, y: 0.1, w: 0.2, h: 0.1 }, 'manual')];
  const fixed = { blurRegions, edgeRefinePx: 2, strokes: [dab('erase', 0.2)] };
  const first = await prepare({ ...fixed, labels: [label] });
  const spies = [jest.spyOn(studio.files, 'read'), jest.spyOn(Skia.Surface, 'Make')];
  const moved = { ...label, x: 0.9 };
  const second = await prepare({
    ...fixed,
    labels: [moved],
    rotationDeg: 9,
    frame: { paddingPct: 20 },
  });
  for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  expect(second.paragraphOf(moved, 1000)).toBe(first.paragraphOf(label, 1000));
});

test('only the masks and the edge rebuild the matte', async () => {
  const { prepare } = await setUp();
  const mark = jest.spyOn(performance, 'mark');
  await prepare();
  await prepare({ strokes: [dab('erase', 0.2)], rotationDeg: 5 });
  expect(mark.mock.calls).toEqual([['matte']]);
  await prepare({ edgeRefinePx: 3 });
  await prepare({ edgeRefinePx: 3 }, { maskPaths: ['mask0'] });
  expect(mark).toHaveBeenCalledTimes(3);
});

test('the outline follows strokes unless it is held, and is never empty', async () => {
  const { prepare } = await setUp();
  const { outline } = await prepare();
  const strokes = [dab('erase', 0.75, 0.5)];
  expect((await prepare({ strokes }, { holdOutline: true })).outline).toBe(outline);
  expect(boundsOf(outline).w).toBeCloseTo(0.75, 2);
  expect(boundsOf((await prepare({ strokes })).outline).w).toBeCloseTo(0.25, 2);
  expect((await prepare({ strokes: [dab('erase', 0.5, 3)] })).outline).toEqual(WHOLE_PHOTO);
});

test('a rough mask of any size stands in until there are masks', async () => {
  const { prepare } = await setUp();
  const data = Uint8Array.from({ length: 50 * 50 }, (_, at) => (at % 50 < 25 ? 255 : 0));
  const roughMask = { width: 50, height: 50, data };
  const rough = await prepare({}, { maskPaths: null, roughMask });
  expect(boundsOf(rough.outline).w).toBeCloseTo(0.5, 1);
  expect(boundsOf((await prepare({}, { roughMask })).outline).w).toBeCloseTo(0.75, 2);
});

test('a part is disposed of once it is replaced, but not by a call that fails', async () => {
  const { shelf, prepare } = await setUp();
  const { photo, matte } = await prepare();
  await expect(prepare({}, { maskPaths: ['gone'] })).rejects.toThrow('missingFile');
  expect(isDisposed(matte?.image)).toBe(false);
  await prepare({}, { maskPaths: null });
  expect([matte?.image, photo].map(isDisposed)).toEqual([true, false]);
  shelf.dispose();
  expect(isDisposed(photo)).toBe(true);
});

test('disposing during a call leaves nothing behind', async () => {
  const { shelf, prepare } = await setUp();
  const pending = prepare();
  shelf.dispose();
  expect(isDisposed((await pending).photo)).toBe(true);
  expect(isDisposed((await prepare()).photo)).toBe(false);
});

test('a face is loaded once, however many shelves come and go', async () => {
  const { shelf, prepare } = await setUp();
  const labels = [newLabel('a', 'Chip', 0)];
  await prepare({ labels });
  shelf.dispose();
  const load = jest.spyOn(Skia.Data, 'fromURI');
  await prepare({ labels });
  expect(load).not.toHaveBeenCalled();
});
