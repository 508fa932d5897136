import { parse as parseExif } from 'exifr';
import sharp from 'sharp';
import { createTestStorage, incomingFile } from '@/services/testing';
import { flat, noise, pixelAt } from '@/services/testing/pictures';

async function importBytes(bytes: Uint8Array, name?: string) {
  const storage = await createTestStorage();
  const source = await storage.images.importPhoto(incomingFile(bytes, name), 'p');
  return { source, stored: storage.disk.get(source.path)!, disk: storage.disk };
}

const near = (colour: number[]) => colour.map((level) => expect.closeTo(level, -0.8));

test('a large photo is reduced to the limit, with a smaller preview', async () => {
  const { source, disk } = await importBytes(await flat(7000, 350, '#C86432').jpeg().toBuffer());
  expect(source).toEqual({
    path: 'projects/p/source.jpg',
    previewPath: 'projects/p/preview.jpg',
    width: 6000,
    height: 300,
  });
  expect(await sharp(disk.get(source.path)).metadata()).toMatchObject({ width: 6000, height: 300 });
  const preview = disk.get(source.previewPath)!;
  expect(await sharp(preview).metadata()).toMatchObject({ width: 2048, height: 102 });
  expect(await pixelAt(preview, 2047, 101)).toEqual(near([200, 100, 50, 255]));
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %i is turned upright', async (orientation) => {
  const corner = await flat(40, 40, '#000000').png().toBuffer();
  const bytes = await flat(200, 120, '#FFFFFF')
    .composite([{ input: corner, left: 0, top: 0 }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  const wanted = await sharp(bytes).autoOrient().raw().toBuffer({ resolveWithObject: true });
  const { source, stored } = await importBytes(bytes);
  expect(source).toMatchObject({ width: wanted.info.width, height: wanted.info.height });
  const pixels = await sharp(stored).raw().toBuffer();
  expect(pixels.filter((level, at) => Math.abs(level - wanted.data[at]) > 40)).toHaveLength(0);
});

test('no stored file holds the place or the camera', async () => {
  const bytes = await flat(64, 64, '#808080')
    .withExif({
      IFD0: { Make: 'Camera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 3/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  expect(await parseExif(bytes)).toMatchObject({ Make: 'Camera', GPSLatitudeRef: 'N' });
  const { disk } = await importBytes(bytes);
  expect(disk.size).toBe(2);
  for (const file of disk.values()) expect(await parseExif(Buffer.from(file))).toBeUndefined();
});

test('one transparent pixel makes a PNG; an unused alpha channel does not', async () => {
  const raw = { width: 50, height: 300, channels: 4 } as const;
  const pixels = Buffer.alloc(50 * 300 * 4, 255);
  const png = () => sharp(pixels, { raw }).png().toBuffer();
  expect((await importBytes(await png())).source.path).toMatch(/\.jpg$/);

  pixels[pixels.length - 1] = 0;
  const { source, stored } = await importBytes(await png(), '写真.JPG');
  expect(source.path).toMatch(/\.png$/);
  expect((await pixelAt(stored, 49, 299))[3]).toBe(0);
});

test('a motion photo, with a video after the picture, imports', async () => {
  const bytes = Buffer.concat([await noise(64, 48).jpeg().toBuffer(), Buffer.alloc(900_000, 7)]);
  expect((await importBytes(bytes)).source).toMatchObject({ width: 64, height: 48 });
});

/** Puts a comment segment at the start of a JPEG. */
function withSegment(jpeg: Buffer, body: Buffer) {
  const head = Buffer.from([0xff, 0xfe, (body.length + 2) >> 8, (body.length + 2) & 0xff]);
  return Buffer.concat([jpeg.subarray(0, 2), head, body, jpeg.subarray(2)]);
}

test('a photo with a megabyte of metadata before its size imports', async () => {
  let bytes: Buffer = await noise(64, 48).jpeg().toBuffer();
  for (let count = 0; count < 17; count++) bytes = withSegment(bytes, Buffer.alloc(65_000));
  expect((await importBytes(bytes)).source).toMatchObject({ width: 64, height: 48 });
});

const half = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);

test.each<[string, string, () => Promise<Uint8Array | string> | string]>([
  ['an empty file', 'emptyFile', () => ''],
  ['a PDF', 'notAnImage', () => '%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF'],
  ['one byte', 'notAnImage', () => 'x'],
  ['a drawing', 'notAnImage', () => '<svg width="9" height="9"></svg>'],
  ['half a JPEG', 'damagedImage', async () => half(await noise(200, 200).jpeg().toBuffer())],
  [
    'half a JPEG with a whole thumbnail',
    'damagedImage',
    async () =>
      half(
        withSegment(await noise(200, 200).jpeg().toBuffer(), await noise(8, 8).jpeg().toBuffer()),
      ),
  ],
  [
    'a JPEG cut in its header',
    'damagedImage',
    async () => (await noise(9, 9).jpeg().toBuffer()).subarray(0, 30),
  ],
  ['half a PNG', 'damagedImage', async () => half(await noise(200, 200).png().toBuffer())],
  [
    'a header that claims 225 megapixels',
    'tooManyPixels',
    async () => {
      const png = await noise(9, 9).png().toBuffer();
      png.writeUInt32BE(15_000, 16);
      png.writeUInt32BE(15_000, 20);
      return png;
    },
  ],
])('%s is refused as %s and leaves nothing', async (_, code, make) => {
  const { images, disk } = await createTestStorage();
  const file = incomingFile(await make());
  await expect(images.importPhoto(file, 'p')).rejects.toMatchObject({ code });
  await expect(images.importLogo(file)).rejects.toMatchObject({ code });
  expect(disk.size).toBe(0);
});

test('a file over the limit is refused unread', async () => {
  const { images } = await createTestStorage();
  const content = { size: 150_000_001, slice: jest.fn() };
  await expect(images.importPhoto({ name: 'a.jpg', content } as never, 'p')).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(content.slice).not.toHaveBeenCalled();
});

test.each([1, 2])('a full disk at write %i of an import leaves nothing', async (nth) => {
  const { images, disk, faults } = await createTestStorage();
  faults.plan('full', nth);
  const file = incomingFile(await noise(20, 20).jpeg().toBuffer());
  await expect(images.importPhoto(file, 'p')).rejects.toMatchObject({ code: 'storageFull' });
  expect(disk.size).toBe(0);
});

test('a logo is stored without loss, each time under a new name', async () => {
  const { images, disk } = await createTestStorage();
  const bytes = await noise(30, 20).png().toBuffer();
  const path = await images.importLogo(incomingFile(bytes));
  expect(path).toMatch(/^logos\/.+\.png$/);
  expect(await images.importLogo(incomingFile(bytes))).not.toBe(path);
  const stored = await sharp(disk.get(path)).removeAlpha().raw().toBuffer();
  expect(stored.equals(await sharp(bytes).raw().toBuffer())).toBe(true);
});

test('a thumbnail is reduced, keeps its transparency and gets a new name', async () => {
  const { images, disk } = await createTestStorage();
  const png = await flat(960, 720, '#FF000080').png().toBuffer();
  const path = await images.saveThumbnail(png, 'p');
  expect(await images.saveThumbnail(png, 'p')).not.toBe(path);
  expect(await sharp(disk.get(path)).metadata()).toMatchObject({ width: 480, height: 360 });
  expect(await pixelAt(disk.get(path)!, 9, 9)).toEqual(near([255, 0, 0, 128]));
});

test.each([
  [4032, 96, { width: 2016, height: 48 }],
  [3000, 150, { width: 2048, height: 102 }],
])(
  'the preview of %d×%d is its half only if that is near the limit',
  async (width, height, size) => {
    const { images, files } = await createTestStorage();
    const file = incomingFile(await flat(width, height, '#336699').jpeg().toBuffer());
    const { previewPath } = await images.importPhoto(file, 'p');
    expect(await sharp(await files.read(previewPath)).metadata()).toMatchObject(size);
  },
);
