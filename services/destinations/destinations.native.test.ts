import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { File, phone } from '@/services/testing/phoneDisk';
import { destinations } from '.';

jest.mock('expo-file-system', () => require('@/services/testing/phoneDisk'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const bytes = Uint8Array.of(1, 2, 3);
const jpeg = { name: 'ebay-1600x1600.jpg', mimeType: 'image/jpeg', bytes };
const webp = { name: 'ebay-1600x1600.webp', mimeType: 'image/webp', bytes };
const anchor = { x: 1, y: 2, w: 3, h: 4 };

let library: { name?: string; bytes: Uint8Array }[];

beforeEach(() => {
  jest.useFakeTimers().resetAllMocks();
  phone.reset();
  library = [];
  // The app declares no right to read the library, so only adding can be granted.
  jest
    .mocked(requestPermissionsAsync)
    .mockImplementation(async (writeOnly) => ({ granted: writeOnly }) as never);
  jest.mocked(Asset.create).mockImplementation(async (uri) => {
    if (uri.endsWith('.webp')) throw new Error('PHPhotosErrorDomain error 3302.');
    library.push({ name: new File(uri).name, bytes: await new File(uri).bytes() });
    return {} as never;
  });
});

test('add-only permission saves one image and leaves no copy', async () => {
  await destinations.saveToPhotos(jpeg);
  expect(library).toEqual([{ name: jpeg.name, bytes }]);
  expect(phone.paths()).toEqual([]);
});

test('a denied permission is named, and sharing still works', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
  await expect(destinations.saveToPhotos(jpeg)).rejects.toMatchObject({ code: 'photosDenied' });
  expect(library).toEqual([]);
  await destinations.share(jpeg, anchor);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a refused WebP is named and leaves no copy', async () => {
  await expect(destinations.saveToPhotos(webp)).rejects.toMatchObject({ code: 'formatRefused' });
  expect(phone.paths()).toEqual([]);
});

test.each([
  ['the copy', 1],
  ['the library', 3],
])('a disk too full for %s is not blamed on the format', async (_, freeBytes) => {
  phone.freeBytes = freeBytes;
  await expect(destinations.saveToPhotos(webp)).rejects.toMatchObject({ code: 'storageFull' });
  expect(phone.paths()).toEqual([]);
});

test('a share points at its anchor, and its file outlives the sheet for a while', async () => {
  await destinations.share(jpeg, anchor);
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(options).toEqual({ mimeType: 'image/jpeg', anchor: { x: 1, y: 2, width: 3, height: 4 } });
  expect(await new File(uri).bytes()).toEqual(bytes);
  jest.runAllTimers();
  expect(phone.paths()).toEqual([]);
});

test('a failed share leaves no copy', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Another share is in progress.'));
  await expect(destinations.share(jpeg, anchor)).rejects.toThrow('in progress');
  expect(phone.paths()).toEqual([]);
});

test('two offers of one name are released apart', async () => {
  const [first, second] = [await destinations.offer(jpeg), await destinations.offer(jpeg)];
  first.release();
  expect([first, second].map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
});
