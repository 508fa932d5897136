import * as fc from 'fast-check';
import { innerBox } from '@/domain/framing';
import { TRANSPARENT } from '@/domain/project';
import type { Decoded, Rgba } from '@/tests/support/pixels';
import { createStudio, ground } from './testing/studio';

const MAGENTA = '#FF00FF';
const clear = { frame: { canvasColor: TRANSPARENT } };
const large = { size: { width: 2000, height: 2000 } };
const disc = (r: number, fill = 'black') => `<circle cx="400" cy="300" r="${r}" fill="${fill}"/>`;
const box = (fill = 'black') => `<rect x="200" y="150" width="400" height="300" fill="${fill}"/>`;
const shows = ([, , , alpha]: Rgba) => alpha > 0;

test.each([0, 5])('a white item on white has no dark rim, at edge %d', async (edgeRefinePx) => {
  const studio = await createStudio({ photo: ground('white'), masks: [disc(200)], softness: 4 });
  const result = await studio.pixels({ edgeRefinePx, rotationDeg: 30 });
  expect(result.count((pixel) => Math.min(...pixel) < 254)).toBe(0);
});

test('a white item on green keeps under half the green that plain masking leaves', async () => {
  // The mask is a little too wide, as a model's often is.
  const photo = ground('#00C000') + disc(200, 'white');
  const studio = await createStudio({ photo, masks: [disc(200.6)], softness: 1 });
  const green = ({ data }: Decoded) =>
    data.reduce((sum, value, at) => (at % 4 === 1 ? sum + value - data[at - 1] : sum), 0);

  const plain = green(await studio.painted({}, large, { edgeColours: null }));
  expect(plain).toBeGreaterThan(100_000);
  expect(green(await studio.pixels({}, large))).toBeLessThan(plain / 2);
});

test('an enlarged slanted edge has no steps', async () => {
  // Without anti-aliasing, and enlarged about eight times.
  const slab = '<path d="M300 200 h60 l100 200 h-160 z" shape-rendering="crispEdges"/>';
  const size = { width: 1024, height: 1024 };
  const studio = await createStudio({ size, photo: ground('black'), masks: [slab] });
  const result = await studio.pixels(clear, large);
  const widths = Array.from({ length: 200 }, (_, row) => {
    let covered = 0;
    for (let x = 0; x < 2000; x++) covered += result.at(x, 900 + row)[3] / 255;
    return covered - row / 2;
  });
  expect(Math.max(...widths) - Math.min(...widths)).toBeLessThan(1);
});

test('the hole of a ring shows the canvas', async () => {
  const ring = '<circle cx="400" cy="300" r="170" fill="none" stroke="black" stroke-width="60"/>';
  const studio = await createStudio({ photo: ground('#204060'), masks: [ring] });
  const result = await studio.pixels({ frame: { canvasColor: MAGENTA } });
  expect(result.at(250, 250)).toEqual([255, 0, 255, 255]);
  expect(result.at(250, 65)).toEqual([32, 64, 96, 255]);
});

test.each([0, 37])('a solid box on magenta has no tint or seam, at %d°', async (rotationDeg) => {
  const unsure = `<g opacity="0.9">${box()}</g>`;
  const studio = await createStudio({ photo: ground('#00C000'), masks: [unsure + disc(80)] });
  const result = await studio.pixels({ rotationDeg, frame: { canvasColor: MAGENTA } });
  const inside = (x: number, y: number) => Math.hypot(x - 250, y - 250) < 120;
  expect(result.count((pixel, x, y) => inside(x, y) && `${pixel}` !== '0,192,0,255')).toBe(0);
});

test.each(['png', 'webp'] as const)('%s hides no removed scene under its alpha', async (format) => {
  const studio = await createStudio({
    photo: ground('red') + disc(206, 'blue'),
    masks: [disc(200)],
  });
  for (const quality of [80, 100]) {
    const result = await studio.pixels({ ...clear, rotationDeg: 20 }, { format, quality });
    expect(result.at(5, 5)[3]).toBe(0);
    expect(result.at(250, 250)[2]).toBeGreaterThan(240);
    expect(result.count(([red, , blue]) => red > 60 && red > blue + 20)).toBe(0);
  }
});

test('only the kept masks show, and the frame fits them', async () => {
  const halves = `${ground('red')}<rect x="400" width="400" height="600" fill="blue"/>`;
  const masks = [200, 600].map((x) => `<circle cx="${x}" cy="300" r="100"/>`);
  const studio = await createStudio({ photo: halves, masks });
  const both = await studio.pixels(clear);
  expect([both.at(100, 250), both.at(250, 250)[3], both.at(400, 250)]).toEqual([
    [255, 0, 0, 255],
    0,
    [0, 0, 255, 255],
  ]);
  const one = await studio.pixels(clear, { maskPaths: ['mask1'] });
  expect(one.count(([red]) => red > 0)).toBe(0);
  expect(one.bounds(shows).h).toBeGreaterThan(425);
  expect((await studio.pixels(clear, { maskPaths: [] })).count(shows)).toBe(0);
});

test("a photo's own transparency is kept as it is", async () => {
  const studio = await createStudio({
    photo: `<g opacity="0.4">${box('blue')}</g>`,
    masks: [box()],
  });
  const result = await studio.pixels(clear);
  expect(result.count(([, , , alpha]) => alpha > 102)).toBe(0);
  expect(result.at(250, 250)).toEqual([0, 0, 255, 102]);
});

test('the edge slider erodes by its pixels and feathers, without moving the subject', async () => {
  const size = { width: 1024, height: 1024 };
  const square = '<rect x="312" y="312" width="400" height="400"/>';
  const studio = await createStudio({ size, photo: ground('black'), masks: [square] });
  const softness: number[] = [];
  for (const edgeRefinePx of [0, 3, 10]) {
    const changes = { edgeRefinePx, frame: { ...clear.frame, paddingPct: 10 } };
    const result = await studio.pixels(changes);
    const { x, w } = result.bounds(([, , , alpha]) => alpha >= 128);
    expect(Math.abs(x - 50 - edgeRefinePx)).toBeLessThanOrEqual(1);
    expect(x + w / 2).toBe(250);
    softness.push(result.count(([, , , alpha], _, y) => y === 250 && alpha > 0 && alpha < 255));
  }
  expect(softness[2]).toBeGreaterThan(softness[0] + 8);
});

test('one-pixel stripes reduce to an even grey', async () => {
  const stripes = Array.from({ length: 2016 }, (_, at) => `M${2 * at} 0h1v600h-1z`).join('');
  const photo = `${ground('white')}<path d="${stripes}"/>`;
  const studio = await createStudio({ size: { width: 4032, height: 600 }, photo });
  const result = await studio.pixels({}, { size: { width: 800, height: 800 } });
  const inside = (x: number, y: number) => Math.abs(x - 400) < 340 && Math.abs(y - 400) < 45;
  expect(result.count(([grey], x, y) => inside(x, y) && Math.abs(grey - 127) > 3)).toBe(0);
});

test('the subject always lies inside the inner box, and spans it one way', async () => {
  const masks = ['<path d="M90 80 L700 200 L300 520 z"/>', disc(90), ground('black')];
  const studio = await createStudio({ photo: ground('black'), masks });
  const side = fc.integer({ min: 100, max: 320 });
  const property = fc.asyncProperty(
    fc.record({ width: side, height: side }),
    fc.integer({ min: -360, max: 360 }).map((halves) => halves / 2),
    fc.integer({ min: 0, max: 80 }).map((halves) => halves / 2),
    fc.constantFrom(null, ['mask0'], ['mask1'], ['mask2'], ['mask0', 'mask1']),
    async (size, rotationDeg, paddingPct, maskPaths) => {
      const changes = { rotationDeg, frame: { ...clear.frame, paddingPct } };
      // Unclipped, so that the fit is on trial and not the clip.
      const result = await studio.painted(changes, { size, maskPaths }, {}, { unclipped: true });
      const [drawn, inner] = [result.bounds(shows), innerBox(size, paddingPct)];
      const across = [drawn.x - inner.x, inner.x + inner.w - drawn.x - drawn.w];
      const down = [drawn.y - inner.y, inner.y + inner.h - drawn.y - drawn.h];
      expect(Math.min(...across, ...down)).toBeGreaterThan(-1.5);
      expect(Math.min(Math.max(...across), Math.max(...down))).toBeLessThan(3);
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: 40 });
});
