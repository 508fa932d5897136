import { newBlurRegion } from '@/domain/defaults';
import { TRANSPARENT, type Stroke } from '@/domain/project';
import type { Decoded } from '@/tests/support/pixels';
import { createStudio, ground } from './testing/studio';

/** A white plate with black bars for characters, tilted by 20°, on mid grey. */
const bars = Array.from({ length: 7 }, (_, at) => `M${312 + 26 * at} 284h12v32h-12z`).join('');
const plate = `<rect x="300" y="275" width="200" height="50" fill="white"/><path d="${bars}"/>`;
const photo = `${ground('#808080')}<g transform="rotate(20 400 300)">${plate}</g>`;
const region = newBlurRegion('plate', { x: 0.37, y: 0.4, w: 0.26, h: 0.2 }, 'auto');
const corner = '<rect x="100" y="100" width="120" height="400"/>';
const across = [0.2, 0.8].map((x) => ({ x, y: 0.5 }));
const restore: Stroke = { brush: 'restore', width: 0.3, points: across };
const clear = { canvasColor: TRANSPARENT };

const characters = (result: Decoded) => result.count(([grey, , , a]) => a > 40 && grey < 90);

test.each([1, 25, 50])('a tilted plate stays covered at 37°, strength %d', async (strength) => {
  const studio = await createStudio({ photo });
  const turned = (enabled: boolean) =>
    studio.pixels({ rotationDeg: 37, blurRegions: [{ ...region, strength, enabled }] });
  expect(characters(await turned(false))).toBeGreaterThan(300);
  expect(characters(await turned(true))).toBe(0);
});

test('restoring never reveals what is under a blur', async () => {
  const studio = await createStudio({ photo, masks: [corner] });
  const restored = { strokes: [restore], frame: clear };
  expect(characters(await studio.pixels(restored))).toBeGreaterThan(300);
  const result = await studio.pixels({ ...restored, blurRegions: [region] });
  expect(result.at(250, 250)[3]).toBe(255);
  expect(characters(result)).toBe(0);
});

test('the removed part shows faintly, with its blur', async () => {
  const studio = await createStudio({ photo, masks: [corner] });
  const ghost = (blurRegions: (typeof region)[]) =>
    studio.painted({ frame: clear, blurRegions }, {}, {}, { ghost: true, unclipped: true });
  expect(characters(await ghost([]))).toBeGreaterThan(300);
  const result = await ghost([region]);
  expect(result.at(450, 250)[3]).toBeCloseTo(77, -1);
  expect(characters(result)).toBe(0);
});

test('a blur adds nothing outside the subject', async () => {
  const studio = await createStudio({ photo, masks: ['<circle cx="400" cy="300" r="50"/>'] });
  const result = await studio.pixels({ frame: clear, blurRegions: [region] });
  expect([result.at(45, 45)[3], result.at(250, 250)[3]]).toEqual([0, 255]);
});

test('strokes apply in order, also with no mask, and rest while removal is off', async () => {
  const studio = await createStudio({ photo: ground('blue') });
  const erase: Stroke = { ...restore, brush: 'erase' };
  const tap: Stroke = { brush: 'restore', width: 0.1, points: [{ x: 0.5, y: 0.5 }] };
  const changes = { frame: clear, strokes: [erase, tap] };
  const result = await studio.pixels(changes);
  expect([result.at(180, 250)[3], result.at(250, 250)]).toEqual([0, [0, 0, 255, 255]]);
  const off = await studio.pixels({ ...changes, removeBackground: false });
  expect(off.at(180, 250)[3]).toBe(255);
});

test('restoring stops at the border of the photo', async () => {
  const studio = await createStudio({ photo: ground('blue') });
  const beyond: Stroke = { ...restore, points: [-0.5, 1.5].map((y) => ({ x: 0.5, y })) };
  const turned = { frame: clear, rotationDeg: 30 };
  const plain = await studio.pixels(turned);
  const result = await studio.pixels({ ...turned, strokes: [beyond] });
  expect(result.count(([, , , alpha], x, y) => alpha > 0 && plain.at(x, y)[3] === 0)).toBe(0);
});
