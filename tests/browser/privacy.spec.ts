import sharp from 'sharp';
import { asFile } from './formatsSupport';
import { projectFiles, projectPaths } from './privacySupport';
import { button, expect, exportFile, importPhoto, test, tiles, waitForCutout } from './support';
import { oneBall } from './toolsSupport';

const SECRET = 'TelltaleCamera';

async function taggedPhoto() {
  const image = sharp((await oneBall()).buffer)
    .withExif({
      IFD0: { Make: SECRET },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`);
  return asFile(`${SECRET}.jpg`, image.jpeg());
}

async function tracesIn(bytes: Buffer): Promise<string[]> {
  const { exif, xmp } = await sharp(bytes).metadata();
  const traces = { exif, xmp, text: bytes.includes(SECRET) };
  return Object.entries(traces).flatMap(([kind, found]) => (found ? [kind] : []));
}

test('no export or stored file holds place or camera, and Delete leaves no file', async ({
  page,
}) => {
  const photo = await taggedPhoto();
  expect(await tracesIn(photo.buffer)).toEqual(['exif', 'xmp', 'text']);
  await importPhoto(page, photo);
  await waitForCutout(page);
  for (const format of ['JPEG', 'PNG', 'WebP'] as const) {
    const { name, bytes } = await exportFile(page, format);
    expect(await tracesIn(bytes), format).toEqual([]);
    expect(name).not.toContain(SECRET);
  }

  await button(page, 'Back').click();
  await expect(async () => {
    const stored = await projectFiles(page);
    // The source, the preview, a mask and the thumbnail.
    expect(stored.size).toBeGreaterThanOrEqual(4);
    expect([...stored.keys()].join()).toContain('/thumbnail-');
    for (const [path, bytes] of stored) expect(await tracesIn(bytes), path).toEqual([]);
  }).toPass({ timeout: 30_000 });

  await tiles(page).click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(tiles(page)).toHaveCount(0);
  await expect.poll(() => projectPaths(page)).toEqual([]);
});
