import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { asFile, drawPatches, patchError, PATCHES_SIZE, withOrientation } from './formatsSupport';
import { button, expect, exportFile, importPhoto, test, waitForCutout } from './support';
import type { TestFile } from './support';
import { isBlue, isNotWhite, isRed, keepBackground, twoBalls } from './toolsSupport';

/** Exports the whole photo on the default canvas, and returns to Home. */
async function passThrough(page: Page, photo: TestFile) {
  await importPhoto(page, photo);
  await keepBackground(page);
  const file = await exportFile(page, 'PNG');
  await button(page, 'Back').click();
  return file;
}

test('EXIF orientations 1 to 8 give the same upright export', async ({ page }) => {
  for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
    const photo = await asFile('turned.jpg', await withOrientation(drawPatches(), orientation));
    const file = await passThrough(page, photo);
    const { w, h } = file.bounds(isNotWhite);
    expect(patchError(file), `orientation ${orientation}`).toBeLessThanOrEqual(3);
    expect(w / h).toBeCloseTo(PATCHES_SIZE.width / PATCHES_SIZE.height, 1);
  }
});

test('the mask of a turned and mirrored photo lies on its subject', async ({ page }) => {
  const turned = await withOrientation(sharp((await twoBalls()).buffer), 7);
  await importPhoto(page, await asFile('turned.jpg', turned));
  await waitForCutout(page);
  const file = await exportFile(page, 'PNG');
  const [red, blue] = [file.bounds(isRed), file.bounds(isBlue)];
  expect(red.x + red.w).toBeLessThan(blue.x);
  for (const ball of [red, blue]) {
    expect(ball.w / ball.h).toBeCloseTo(1, 0);
    expect(isNotWhite(file.at(ball.x + 10, ball.y + 10))).toBe(false);
  }
});

test('every encoding keeps its colours, whatever the file is called', async ({ page }) => {
  const greys = [40, 90, 150, 210].map((level) => [level, level, level]);
  const heic = readFileSync('tests/fixtures/patches.heic');
  const cases = [
    { name: 'p3.jpg', image: drawPatches().withIccProfile('p3').jpeg({ quality: 100 }) },
    { name: 'صورة 写真.HEIC', image: heic },
    { name: 'heic.jpg', image: heic },
    { name: 'photo.avif', image: drawPatches().avif({ quality: 90, effort: 0 }) },
    { name: 'deep.png', image: drawPatches().toColourspace('rgb16').png() },
    { name: 'gif.png', image: drawPatches().gif() },
    { name: 'grey.jpg', image: drawPatches(greys).toColourspace('b-w').jpeg(), colours: greys },
  ];
  for (const { name, image, colours } of cases) {
    const file = await passThrough(page, await asFile(name, image));
    expect.soft(patchError(file, colours), name).toBeLessThanOrEqual(3);
  }
});

test('a CMYK photo keeps the colours of its profile', async ({ page }) => {
  const cmyk = await drawPatches().withIccProfile('cmyk').jpeg({ quality: 100 }).toBuffer();
  // Ink cannot hold every colour. This is how Little CMS reads the file with the relative
  // colorimetric intent, which Skia uses; the perceptual one darkens the patches by up to 14.
  const printed = [
    [196, 60, 54],
    [62, 159, 89],
    [55, 81, 148],
    [230, 198, 66],
  ];
  const file = await passThrough(page, await asFile('cmyk.jpg', cmyk));
  expect(patchError(file, printed)).toBeLessThanOrEqual(3);
});

for (const deviceScaleFactor of [1, 2, 3]) {
  test.describe(`at screen density ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor, viewport: { width: 390, height: 844 } });

    test('a 1600×1600 preset exports 1600×1600', async ({ page }) => {
      const file = await passThrough(page, await asFile('patches.png', drawPatches().png()));
      expect(file.metadata).toMatchObject({ width: 1600, height: 1600 });
      expect(patchError(file)).toBeLessThanOrEqual(3);
    });
  });
}
