import { newArrow, newLabel, newWatermark } from '@/domain/defaults';
import { createShelf } from '@/render/shelf';
import type { Rgba } from '@/tests/support/pixels';
import { nodeFonts } from './testing';
import { createStudio, drawing, ground } from './testing/studio';

const MIXED = 'خدش صغير 2cm 小さな傷 흠집 👍';
const label = (text: string, more = {}) => ({
  ...newLabel('a', text, 0),
  color: '#FF0000',
  ...more,
});
const red = ([r, g, b]: Rgba) => r > 200 && g < 128 && b < 128;
const blue = ([r, , b]: Rgba) => b > 200 && r < 128;
const square = (side: number) => ({ size: { width: side, height: side } });

let studio: Awaited<ReturnType<typeof createStudio>>;
beforeAll(async () => {
  studio = await createStudio({ photo: ground('white') });
  await studio.put('logo', drawing({ width: 200, height: 100 }, ground('blue')));
});

test('a label and a logo take the same share of a small and a large canvas', async () => {
  const changes = { labels: [label('Small scratch')], watermark: newWatermark('logo') };
  const shares = async (side: number) => {
    const result = await studio.pixels(changes, square(side));
    return [red, blue].flatMap((ink) => Object.values(result.bounds(ink)).map((px) => px / side));
  };
  const [small, large] = [await shares(800), await shares(2700)];
  small.forEach((share, at) => expect(share).toBeCloseTo(large[at], 2));
  expect(large[6]).toBeCloseTo(0.2, 2);
});

test('a watermark and its plate fade as one', async () => {
  const watermark = { ...newWatermark('logo'), opacity: 0.5, background: '#000000' };
  const result = await studio.pixels({ watermark: { ...watermark, position: 'center' } });
  const [logo, plate] = [result.at(250, 250), result.at(250, 221)];
  expect([logo[0], logo[2], plate[2]].map((level) => Math.round(level / 25.4))).toEqual([5, 10, 5]);
});

test('a mixed-script label has every glyph, joined and in order', async () => {
  const labels = [label(MIXED, { color: '#0000FF' })];
  const result = await studio.pixels({ labels }, square(1000));
  const thumb = result.bounds(([r, g, b]) => r > 200 && g > 150 && b < 90);
  expect(thumb.x + thumb.w).toBeLessThan(result.bounds(blue).x);

  const shelf = createShelf(studio.files, nodeFonts);
  const others = ['שריטה', 'รอยขีด', 'खरोंच', '划痕', 'ص', 'صص'].map((text) =>
    label(text, { id: text }),
  );
  const artwork = await shelf.prepare(studio.job({ labels: [...labels, ...others] }));
  for (const each of [...labels, ...others]) {
    // The wrapper does not expose this call of CanvasKit's.
    expect(artwork.paragraphOf(each, 1000).ref.unresolvedCodepoints()).toEqual([]);
  }
  const [one, two] = others.slice(-2).map((each) => artwork.measureLabel(each, 1000).width);
  expect(two).toBeLessThan(1.9 * one);
  shelf.dispose();
});

test.each(['many words '.repeat(18), 'W'.repeat(200)])('a long label stays whole', async (text) => {
  const at = (x: number, y: number) => studio.pixels({ labels: [label(text, { x, y })] });
  const [centred, cornered] = [await at(0.5, 0.5), await at(1, 1)];
  expect(centred.bounds(red).h).toBeGreaterThan(100);
  expect(cornered.count(red) / centred.count(red)).toBeCloseTo(1, 1);
});

test.each([
  ['single', false],
  ['double', true],
] as const)('a %s arrow has its thickness and its heads', async (head, headAtTail) => {
  const ends = { x1: 0.2, y1: 0.5, x2: 0.8, y2: 0.5 };
  const arrows = [{ ...newArrow('a', 0), ...ends, color: '#FF0000', head }];
  const result = await studio.pixels({ arrows }, square(1000));
  const depthAt = (column: number) => result.count((pixel, x) => x === column && red(pixel));
  expect(depthAt(500)).toBe(10);
  expect([depthAt(240) > 25, depthAt(760) > 25]).toEqual([headAtTail, true]);
  expect(Math.abs(result.bounds(red).w - 600)).toBeLessThanOrEqual(2);
});
