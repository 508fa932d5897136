import { getDocumentAsync } from 'expo-document-picker';
import * as Picker from 'expo-image-picker';
import { File, phone } from '@/services/testing/phoneDisk';
import { photos } from '.';

jest.mock('expo-file-system', () => require('@/services/testing/phoneDisk'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.mocked(Picker);
const bytes = Uint8Array.of(1, 2, 3);
const cancelled = { canceled: true, assets: null } as const;
const picked = (uri: string, fileName: string | null) => ({
  canceled: false as const,
  assets: [{ uri, fileName, width: 3024, height: 4032 }],
});

beforeEach(() => {
  jest.resetAllMocks();
  phone.reset();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
});

test('the picker asks for the original and for no permission', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked('file:///a.heic', '写真.HEIC'));
  expect(await photos.pickPhoto()).toEqual({ name: '写真.HEIC', content: 'file:///a.heic' });
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
  );
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a camera photo, which iOS leaves unnamed, takes the name of its file', async () => {
  picker.launchCameraAsync.mockResolvedValue(picked('file:///x/1.jpg', null));
  expect(await photos.takePhoto()).toEqual({ name: '1.jpg', content: 'file:///x/1.jpg' });
});

test('cancelling gives nothing', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(cancelled);
  picker.launchCameraAsync.mockResolvedValue(cancelled);
  jest.mocked(getDocumentAsync).mockResolvedValue(cancelled);
  const results = [await photos.pickPhoto(), await photos.takePhoto(), await photos.pickFile()];
  expect(results).toEqual([null, null, null]);
});

test('a denied camera is named, also on a full disk, and never opened', async () => {
  phone.freeBytes = 0;
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);
  await expect(photos.takePhoto()).rejects.toMatchObject({ code: 'cameraDenied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'cameraDenied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'cameraUnavailable'],
  ['ERR_FAILED_TO_WRITE_FILE', 'storageFull'],
])("on a full disk Android's %s is %s", async (nativeCode, code) => {
  phone.freeBytes = 0;
  picker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));
  await expect(photos.takePhoto()).rejects.toMatchObject({ code });
});

test('a photo taken while Android killed the app is recovered before leftovers go', async () => {
  phone.put('Caches/ImagePicker/abandoned.jpg', bytes);
  const shot = new File(phone.put('Caches/ImagePicker/shot.jpg', bytes));
  picker.getPendingResultAsync.mockImplementation(async () =>
    picked(phone.put('Caches/ImagePicker/copy.jpg', await shot.bytes()), 'shot.jpg'),
  );
  const recovered = await photos.recoverPhoto();
  expect(await new File(recovered!.content as string).bytes()).toEqual(bytes);
  expect(phone.paths()).toEqual(['Caches/ImagePicker/copy.jpg']);
});

test('with nothing to recover, leftovers still go', async () => {
  phone.put('Caches/ImagePicker/abandoned.jpg', bytes);
  picker.getPendingResultAsync.mockResolvedValue(null);
  expect(await photos.recoverPhoto()).toBeNull();
  expect(phone.paths()).toEqual([]);
});
