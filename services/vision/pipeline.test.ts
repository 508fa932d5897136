import { readFileSync } from 'node:fs';
import { MODELS } from '@/config/models';
import { Failure } from '@/domain/failure';
import { boxContains, cornersOf, rotatePoint, scaleBox } from '@/domain/geometry';
import { createNodeVision } from './testing/nodeVision';
import { alphaOf, ball, drawPhoto, PHOTO, plate } from './testing/photos';

const coffee = new Uint8Array(readFileSync('tests/fixtures/coffee.png'));
const TWO_BALLS = ball(880, 500, 140, '#1565c0') + ball(340, 450, 230, '#c62828');

function setUp(photo, { models = MODELS, beforeWrite = () => {} } = {}) {
  const written = new Map();
  const files = {
    read: jest.fn(async () => photo),
    async write(path, bytes) {
      beforeWrite(written.size);
      written.set(path, bytes);
    },
    remove: async (path) => void written.delete(path),
  };
  const { segmenter, plateDetector } = createNodeVision(files, models);
  const onRoughMask = jest.fn();
  const segment = async (options = {}) => {
    const { signal } = new AbortController();
    const defaults = { maskFolder: 'masks', lowMemory: false, signal, onRoughMask };
    return (await segmenter.segment('photo', { ...defaults, ...options })).objects;
  };
  const alpha = (object) => alphaOf(written.get(object.maskPath));
  return { segment, plateDetector, onRoughMask, written, files, alpha };
}

function expectBox(bbox, expected, tolerance = 12) {
  for (const [key, value] of Object.entries(scaleBox(bbox, PHOTO))) {
    expect(Math.abs(value - expected[key])).toBeLessThan(tolerance);
  }
}

describe('segmenting', () => {
  test('cuts a cup out of a real photo, after one rough mask', async () => {
    const { segment, onRoughMask, alpha } = setUp(coffee);
    const objects = await segment();

    expect(objects).toHaveLength(1);
    const at = await alpha(objects[0]);
    expect(at(0.48, 0.35)).toBeGreaterThan(230);
    expect([at(0.03, 0.05), at(0.95, 0.1), at(0.95, 0.9)]).toEqual([0, 0, 0]);
    expect(onRoughMask).toHaveBeenCalledTimes(1);
    const [{ data, width, height }] = onRoughMask.mock.calls[0];
    expect(data[Math.floor(height * 0.35) * width + Math.floor(width * 0.48)]).toBeGreaterThan(230);
    expect(data[0]).toBeLessThan(20);
  });

  test('gives separate items a mask and a box each, the largest first', async () => {
    const { segment, alpha } = setUp(await drawPhoto(TWO_BALLS, '#d8d2c4'));
    const objects = await segment();

    expect(objects).toHaveLength(2);
    expectBox(objects[0].bbox, { x: 110, y: 220, w: 460, h: 460 });
    expectBox(objects[1].bbox, { x: 740, y: 360, w: 280, h: 280 });
    const [large, small] = await Promise.all(objects.map(alpha));
    expect(Math.min(large(0.28, 0.5), small(0.73, 0.55))).toBeGreaterThan(230);
    expect([large(0.73, 0.55), small(0.28, 0.5)]).toEqual([0, 0]);
  });

  test('leaves the hole of a ring open', async () => {
    const ring =
      '<circle cx="600" cy="450" r="250" fill="none" stroke="#b8860b" stroke-width="90"/>';
    const { segment, alpha } = setUp(await drawPhoto(ring, '#e6e9ee'));
    const at = await alpha((await segment())[0]);
    expect(at(350 / 1200, 0.5)).toBeGreaterThan(230);
    expect(at(0.5, 0.5)).toBe(0);
  });

  test.each([false, true])('finds nothing on a bare wall (low memory: %s)', async (lowMemory) => {
    const { segment, onRoughMask, written } = setUp(await drawPhoto('', '#c9c4ba'));
    expect(await segment({ lowMemory })).toEqual([]);
    expect(onRoughMask).not.toHaveBeenCalled();
    expect(written.size).toBe(0);
  });

  test.each([
    ['on low memory', { ...MODELS, fine: { ...MODELS.fine, file: 'absent' } }, true],
    ['when the list has no fine model', { ...MODELS, fine: undefined }, false],
  ])('uses the small model alone %s', async (_, models, lowMemory) => {
    const { segment } = setUp(await drawPhoto(ball(600, 450, 250, '#c62828'), '#ddd'), { models });
    const objects = await segment({ lowMemory });
    expect(objects).toHaveLength(1);
    expectBox(objects[0].bbox, { x: 350, y: 200, w: 500, h: 500 }, 20);
  });

  test('names the cause when the file is no image', async () => {
    const { segment } = setUp(new Uint8Array([1, 2, 3]));
    await expect(segment()).rejects.toMatchObject({ code: 'damagedImage' });
  });
});

describe('a photo with its own transparency', () => {
  test('keeps all of a cut-out, also its black, see-through and tiny parts', async () => {
    const shapes = `<circle cx="400" cy="450" r="250"/><circle cx="1100" cy="90" r="9"/>
      <rect x="640" y="400" width="200" height="100" fill="#09f" opacity=".3"/>`;
    const { segment, alpha } = setUp(await drawPhoto(shapes));
    const objects = await segment();

    expect(objects).toHaveLength(1);
    const at = await alpha(objects[0]);
    expect([at(0.33, 0.5), at(0.65, 0.5), at(1100 / 1200, 0.1)]).toEqual([255, 255, 255]);
    expect(at(0.9, 0.9)).toBe(0);
  });

  test('still removes the background inside rounded corners', async () => {
    const card = '<rect width="1200" height="900" rx="60" fill="#d8d2c4"/>';
    const { segment } = setUp(await drawPhoto(card + ball(600, 450, 250, '#c62828')));
    const objects = await segment();
    expect(objects).toHaveLength(1);
    expectBox(objects[0].bbox, { x: 350, y: 200, w: 500, h: 500 });
  });

  test('finds nothing in a fully clear one', async () => {
    expect(await setUp(await drawPhoto('')).segment()).toEqual([]);
  });
});

describe('a run that does not finish', () => {
  test('stops when cancelled after the rough mask, and the next run works', async () => {
    const { segment, written } = setUp(coffee);
    const controller = new AbortController();
    const cancelled = segment({ signal: controller.signal, onRoughMask: () => controller.abort() });
    await expect(cancelled).rejects.toMatchObject({ name: 'AbortError' });

    const objects = await segment({ lowMemory: true });
    expect([...written.keys()]).toEqual([objects[0].maskPath]);
  });

  test('rejects while it waits in the queue, and never starts', async () => {
    const { segment, files, written } = setUp(coffee);
    const controller = new AbortController();
    const first = segment({ lowMemory: true });
    const second = segment({ signal: controller.signal });
    controller.abort();

    await expect(second).rejects.toMatchObject({ name: 'AbortError' });
    expect(written.size).toBe(0);
    await first;
    expect(files.read).toHaveBeenCalledTimes(1);
  });

  test('takes back its masks when cancelled while writing them', async () => {
    const controller = new AbortController();
    const { segment, written } = setUp(await drawPhoto(TWO_BALLS), {
      beforeWrite: (count) => count === 1 && controller.abort(),
    });
    await expect(segment({ signal: controller.signal })).rejects.toThrow('cancelled');
    expect(written.size).toBe(0);
  });

  test('takes back its masks when the disk fills', async () => {
    const { segment, written } = setUp(await drawPhoto(TWO_BALLS), {
      beforeWrite(count) {
        if (count === 1) throw new Failure('storageFull');
      },
    });
    await expect(segment()).rejects.toMatchObject({ code: 'storageFull' });
    expect(written.size).toBe(0);
  });
});

describe('detecting plates', () => {
  test.each([0, 20])('covers every character of a plate tilted by %d°', async (angle) => {
    const photo = await drawPhoto(plate({ x: 630, y: 555, w: 340, h: 90 }, angle), '#35506b');
    const plates = await setUp(photo).plateDetector.detect('photo');

    expect(plates).toHaveLength(1);
    expect(plates[0].confidence).toBeGreaterThanOrEqual(0.5);
    const region = scaleBox(plates[0].bbox, PHOTO);
    for (const corner of cornersOf({ x: -155, y: -30, w: 310, h: 60 })) {
      const { x, y } = rotatePoint(corner, angle);
      expect(boxContains(region, { x: 800 + x, y: 600 + y })).toBe(true);
    }
    expect(region.w).toBeLessThan(520);
  });

  test('finds none in a photo without text', async () => {
    expect(await setUp(coffee).plateDetector.detect('photo')).toEqual([]);
  });
});
