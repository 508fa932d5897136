import sharp from 'sharp';
import { TRANSPARENT } from '@/domain/project';
import { FORMATS } from '@/domain/settings';
import { Skia } from '@/render/skia';
import { createStudio, ground } from './testing/studio';

const setting = { photo: ground('#204060'), masks: ['<path d="M90 80 L700 200 L300 520 z"/>'] };
const rounded = { cornerStyle: 'rounded', cornerRadiusPct: 25 } as const;

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each(FORMATS)('a %s has the exact size and no metadata', async (format) => {
  const studio = await createStudio(setting);
  const size = { width: 601, height: 333 };
  const { exif, xmp, iptc, ...header } = await sharp(
    await studio.file({}, { format, size }),
  ).metadata();
  expect(header).toMatchObject({ format, ...size });
  expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
});

test.each(FORMATS)('an 8000×8000 %s completes, with progress and no seam', async (format) => {
  const studio = await createStudio({
    ...setting,
    masks: ['<rect x="380" width="40" height="600"/>'],
  });
  const shares: number[] = [];
  const job = studio.job({}, { format, size: { width: 8000, height: 8000 } });
  const { bytes } = await studio.renderer.render(job, (share) => shares.push(share));
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 8000, height: 8000 });
  const column = sharp(bytes).extract({ left: 4000, top: 700, width: 1, height: 6600 });
  const reds = await column.extractChannel('red').raw().toBuffer();
  expect(reds.filter((level) => Math.abs(level - 32) > 4)).toHaveLength(0);
  expect(shares.length).toBeGreaterThan(8);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

test.each([
  [TRANSPARENT, 'jpeg', [255, 255, 255, 255]],
  [TRANSPARENT, 'png', [0, 0, 0, 0]],
  ['#000000', 'png', [255, 255, 255, 255]],
] as const)('rounded corners of %s as %s', async (canvasColor, format, outside) => {
  const studio = await createStudio(setting);
  const result = await studio.pixels({ frame: { ...rounded, canvasColor } }, { format });
  expect([result.at(0, 0), result.at(499, 499)]).toEqual([outside, outside]);
  expect(result.at(250, 5)).toEqual(canvasColor === TRANSPARENT ? outside : [0, 0, 0, 255]);
});

test('quarter turns are clockwise, and four of them give the same file', async () => {
  const studio = await createStudio({
    photo: `${ground('blue')}<rect width="800" height="200" fill="red"/>`,
  });
  const before = studio.disk.get('photo')?.slice();
  const upright = await studio.file();
  const reds: boolean[][] = [];
  for (const rotationDeg of [90, 180, -90]) {
    const { at } = await studio.pixels({ rotationDeg });
    reds.push([at(380, 250), at(250, 380), at(120, 250)].map(([red]) => red === 255));
  }
  expect(reds).toEqual([
    [true, false, false],
    [false, true, false],
    [false, false, true],
  ]);
  expect(await studio.file({ rotationDeg: 360 })).toEqual(upright);
  expect(studio.disk.get('photo')).toEqual(before);
});

test('the enlargement is output pixels to a pixel of the source', async () => {
  const studio = await createStudio({ photo: ground('blue') });
  const job = studio.job({ frame: { paddingPct: 0 } }, { size: { width: 1600, height: 1600 } });
  expect((await studio.renderer.render(job)).enlargement).toBe(2);
});

test('failures are named, and the jobs queued behind them still run', async () => {
  const studio = await createStudio(setting);
  studio.disk.set('broken', new Uint8Array(20));
  const results = await Promise.allSettled([
    studio.file({}, { maskPaths: ['gone'] }),
    studio.file({}, { maskPaths: ['broken'] }),
    studio.file({}, { size: { width: 30_000, height: 30_000 } }),
    studio.file(),
  ]);
  const codes = results.map((result) => (result.status === 'rejected' ? result.reason.code : 'ok'));
  expect(codes).toEqual(['missingFile', 'damagedImage', 'outOfMemory', 'ok']);
});

test('no memory for the photo is named too', async () => {
  const studio = await createStudio(setting);
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);
  await expect(studio.file()).rejects.toMatchObject({ code: 'outOfMemory' });
});

test('a warmed photo outlasts a thumbnail, and is let go when the renderer idles', async () => {
  const studio = await createStudio(setting);
  studio.disk.set('full', studio.disk.get('photo')!);
  const source = { ...studio.job().source, path: 'full' };
  const read = jest.spyOn(studio.files, 'read');
  const reads = () => read.mock.calls.filter(([path]) => path === 'full').length;
  jest.useFakeTimers();

  studio.renderer.warmUp(source);
  await studio.file({}, { source, draft: true });
  expect(reads()).toBe(1);
  await studio.file({}, { source });
  expect(reads()).toBe(1);
  await jest.runOnlyPendingTimersAsync();
  await studio.file({}, { source });
  expect(reads()).toBe(2);
});
