import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Failure, type FailureCode } from '@/domain/failure';
import type { IncomingFile, PhotoSources } from '@/domain/ports';
import { namingFullDisk } from '@/services/files/disk';
import { removeTemporary } from '@/services/files/temporary';

/** With these the picker copies the original instead of decoding and encoding it. */
const ORIGINAL: Picker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: Picker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** Android 9 and older also ask for storage as the camera opens. */
const CAMERA_ERRORS: Record<string, FailureCode> = {
  ERR_USER_REJECTED_PERMISSIONS: 'cameraDenied',
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: 'cameraUnavailable',
};

/** The picker's width and height are dropped: some phones report them swapped. */
function incoming({ assets }: Picker.ImagePickerResult): IncomingFile | null {
  const asset = assets?.[0];
  return asset ? { name: asset.fileName ?? Paths.basename(asset.uri), content: asset.uri } : null;
}

async function launchCamera(): Promise<Picker.ImagePickerResult> {
  try {
    return await Picker.launchCameraAsync(ORIGINAL);
  } catch (error) {
    const code = CAMERA_ERRORS[(error as { code: string }).code];
    throw code ? new Failure(code, error) : error;
  }
}

export const photos: PhotoSources = {
  // The system's picker needs no permission.
  pickPhoto: async () =>
    incoming(await namingFullDisk(() => Picker.launchImageLibraryAsync(ORIGINAL))),

  async takePhoto() {
    const { granted } = await Picker.requestCameraPermissionsAsync();
    if (!granted) throw new Failure('cameraDenied');
    return incoming(await namingFullDisk(launchCamera));
  },

  async pickFile() {
    const { assets } = await namingFullDisk(() =>
      getDocumentAsync({ type: 'image/*', copyToCacheDirectory: true }),
    );
    return assets?.[0] ? { name: assets[0].name, content: assets[0].uri } : null;
  },

  // The camera's file lies among the picker's leftovers, so those go only once it has been copied.
  async recoverPhoto() {
    const folder = new Directory(Paths.cache, 'ImagePicker');
    const leftovers = folder.exists ? folder.list() : [];
    const result = await namingFullDisk(Picker.getPendingResultAsync);
    for (const { uri } of leftovers) removeTemporary(uri);
    return result && 'assets' in result ? incoming(result) : null;
  },

  openSystemSettings: openSettings,
};
