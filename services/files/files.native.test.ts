import { phone } from '@/services/testing/phoneDisk';
import { files } from '.';
import { removeLeftovers, removeTemporary, writeNamedTemporary } from './temporary';

jest.mock('expo-file-system', () => require('@/services/testing/phoneDisk'));
jest.mock('expo-crypto', () => require('node:crypto'));

const bytes = Uint8Array.of(1, 2, 3, 4);

beforeEach(() => phone.reset());

test('files open after the folder has moved between launches', async () => {
  await files.write('projects/a/source.jpg', bytes);
  phone.container = 'file:///data/second/';
  expect(await files.read('projects/a/source.jpg')).toEqual(bytes);
  expect(await files.display('projects/a/source.jpg')).toMatchObject({
    uri: 'file:///data/second/Documents/projects/a/source.jpg',
  });
});

test('lists and removes files and folders, present or not', async () => {
  for (const path of ['projects/a/x', 'projects/ab/x', 'projects/ab/y'])
    await files.write(path, bytes);
  expect(await files.list('projects')).toEqual(['a', 'ab']);
  for (const path of ['projects/a', 'projects/ab/x', 'projects/none']) await files.remove(path);
  expect(phone.paths()).toEqual(['Documents/projects/ab/y']);
  expect(await files.list('projects/a')).toEqual([]);
  await expect(files.read('projects/a/x')).rejects.toMatchObject({ code: 'missingFile' });
  await expect(files.display('projects/a/x')).rejects.toMatchObject({ code: 'missingFile' });
});

test.each(['throws', 'stopsShort'] as const)(
  'a full disk that %s leaves no partial file, and the old content',
  async (whenFull) => {
    await files.write('logos/old', bytes);
    Object.assign(phone, { freeBytes: 2, whenFull });
    for (const path of ['logos/old', 'logos/new']) {
      await expect(files.write(path, new Uint8Array(9))).rejects.toMatchObject({
        code: 'storageFull',
      });
    }
    expect(phone.paths()).toEqual(['Documents/logos/old']);
    expect(await files.read('logos/old')).toEqual(bytes);
  },
);

test("temporary copies go, and nothing that is the seller's", () => {
  const dropped = phone.put('tmp/drop.jpg', bytes).replace('file:///', 'file:///private/');
  for (const path of [
    'Caches/ImagePicker/a.heic',
    'Documents/logos/a.png',
    'CachesOfOthers/a.jpg',
  ]) {
    removeTemporary(phone.put(path, bytes));
  }
  removeTemporary(dropped);
  expect(phone.paths()).toEqual(['CachesOfOthers/a.jpg', 'Documents/logos/a.png']);
});

test('a name cannot lead out of its folder', async () => {
  await writeNamedTemporary('../50/50 傷.jpg', bytes);
  expect(phone.paths()).toEqual([
    expect.stringMatching(/^Caches\/Temporary\/[^/]+\/\.\.-50-50 傷\.jpg$/),
  ]);
});

test('a launch clears leftovers, but not the models or a photo still to be recovered', async () => {
  await writeNamedTemporary('shared.jpg', bytes);
  const kept = ['Caches/ExponentAsset-1.tflite', 'Caches/ImagePicker/camera.jpg'];
  for (const path of [...kept, 'Caches/ImageManipulator/a.jpg', 'Caches/DocumentPicker/a.png']) {
    phone.put(path, bytes);
  }
  removeLeftovers();
  expect(phone.paths()).toEqual(kept);
});
