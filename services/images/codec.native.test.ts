import { launchImageLibraryAsync } from 'expo-image-picker';
import sharp from 'sharp';
import { files } from '@/services/files';
import { photos } from '@/services/photos';
import { phone } from '@/services/testing/phoneDisk';
import { held } from '@/services/testing/phoneManipulator';
import { flat, noise, pixelAt } from '@/services/testing/pictures';
import { imageStore } from '.';
import { codec } from './codec';

jest.mock('expo-file-system', () => require('@/services/testing/phoneDisk'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image-manipulator', () => require('@/services/testing/phoneManipulator'));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => ({}),
  async runOnRuntimeAsync(_: unknown, worklet: any, ...args: unknown[]) {
    mockRequireWorklet(worklet);
    return worklet(...args);
  },
}));

/** On another runtime, calling a function that is no worklet throws. */
function mockRequireWorklet(worklet: any) {
  expect(worklet.__workletHash).toBeDefined();
  for (const captured of Object.values(worklet.__closure ?? {})) {
    if (typeof captured === 'function') mockRequireWorklet(captured);
  }
}

const images = imageStore(files, codec, () => 'id');
const fromPicker = (bytes: Uint8Array) => ({
  name: 'a.jpg',
  content: phone.put('Caches/ImagePicker/a.jpg', bytes),
});

/** sharp cannot write HEVC, so this is an AVIF under HEIC's brand, which it still reads. */
async function heic(background: string) {
  const bytes = await flat(300, 200, background).avif().toBuffer();
  bytes.write('mif1', 8);
  return bytes;
}

beforeEach(() => phone.reset());

afterEach(() => {
  expect(phone.paths().filter((path) => path.startsWith('Caches'))).toEqual([]);
  expect(held.size).toBe(0);
});

test('the decoded size is stored when the picker reports it swapped', async () => {
  const bytes = await noise(400, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const assets = [{ uri: fromPicker(bytes).content, width: 400, height: 300 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  const source = await images.importPhoto((await photos.pickPhoto())!, 'p');
  expect(source).toMatchObject({ width: 300, height: 400 });
  expect(await sharp(await files.read(source.path)).metadata()).toMatchObject({ width: 300 });
});

test('a Display P3 photo is stored as sRGB numbers', async () => {
  const wanted = [230, 40, 30, 255];
  const bytes = await flat(64, 300, '#E6281E')
    .withIccProfile('p3')
    .jpeg({ quality: 100 })
    .toBuffer();
  const worstError = async (file: Uint8Array) =>
    Math.max(...(await pixelAt(file, 32, 299)).map((level, at) => Math.abs(level - wanted[at])));
  expect(await worstError(bytes)).toBeGreaterThan(15);

  const { path, previewPath } = await images.importPhoto(fromPicker(bytes), 'p');
  expect(await worstError(await files.read(path))).toBeLessThanOrEqual(3);
  expect(await worstError(await files.read(previewPath))).toBeLessThanOrEqual(3);
});

test.each([
  ['an opaque HEIC', 'jpg', () => heic('#336699')],
  ['a see-through HEIC', 'png', () => heic('#33669980')],
  ['a see-through WebP', 'png', () => flat(30, 20, '#33669980').webp().toBuffer()],
])('%s is stored as %s', async (_, extension, make) => {
  const { path } = await images.importPhoto(fromPicker(await make()), 'p');
  expect(path).toBe(`projects/p/source.${extension}`);
  expect((await pixelAt(await files.read(path), 5, 5))[3]).toBe(extension === 'png' ? 128 : 255);
});

test('a thumbnail is reduced', async () => {
  const path = await images.saveThumbnail(await noise(960, 480).png().toBuffer(), 'p');
  expect(await sharp(await files.read(path)).metadata()).toMatchObject({ width: 480, height: 240 });
});

test.each<[string, () => Promise<Uint8Array>, number]>([
  ['notAnImage', async () => Buffer.from('%PDF-1.7'), Infinity],
  ['damagedImage', async () => (await noise(99, 99).webp().toBuffer()).subarray(0, 200), Infinity],
  ['storageFull', () => noise(99, 99).jpeg().toBuffer(), 100],
])('%s leaves no file', async (code, make, freeBytes) => {
  const file = fromPicker(await make());
  phone.freeBytes = freeBytes;
  await expect(images.importPhoto(file, 'p')).rejects.toMatchObject({ code });
  expect(phone.paths()).toEqual([]);
});

test('a folder is refused and left alone', async () => {
  const content = phone.put('Shared/Photos/a.jpg', new Uint8Array(1)).replace('/a.jpg', '');
  await expect(images.importPhoto({ name: 'Photos', content }, 'p')).rejects.toMatchObject({
    code: 'unreadableFile',
  });
  expect(phone.paths()).toEqual(['Shared/Photos/a.jpg']);
});

test('a discarded file is deleted', async () => {
  await images.discard(fromPicker(new Uint8Array(1)));
  expect(phone.paths()).toEqual([]);
});
