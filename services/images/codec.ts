// The system decodes any format, turns it upright and drops its metadata; Skia makes it sRGB.
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import { namingFullDisk, writeWhole } from '@/services/files/disk';
import { newTemporaryFile, removeTemporary } from '@/services/files/temporary';
import { type Offload } from '@/render/offload';
import { skiaMaster } from './skiaMaster';
import { isHeif, type Codec, type ImageType } from './types';

const PROBE_SIDE = 256;

let runtime: WorkletRuntime | undefined;

const offThread: Offload = (worklet, ...args) =>
  runOnRuntimeAsync((runtime ??= createWorkletRuntime({ name: 'import' })), worklet, ...args);

async function render(source: string | ImageRef, longSide: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source, { maxWidth: longSide, maxHeight: longSide });
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The bytes keep the photo's colour profile, and nothing else of its metadata. */
async function takeBytes(image: ImageRef, format: SaveFormat): Promise<Uint8Array> {
  const { uri } = await namingFullDisk(() => image.saveAsync({ format, compress: 1 }));
  try {
    return await new File(uri).bytes();
  } finally {
    removeTemporary(uri);
  }
}

/** A full-size PNG takes seconds, so the formats that cameras write are first tried small. */
async function mayBeTransparent(image: ImageRef, type: ImageType): Promise<boolean> {
  if (type === 'jpg') return false;
  if (!isHeif(type)) return true;
  const probe = await render(image, PROBE_SIDE);
  const bytes = await takeBytes(probe, SaveFormat.PNG).finally(() => probe.release());
  const master = await skiaMaster(bytes, false, offThread);
  master?.close();
  return master?.extension === 'png';
}

async function uprightBytes(image: ImageRef, type: ImageType): Promise<Uint8Array> {
  return takeBytes(image, (await mayBeTransparent(image, type)) ? SaveFormat.PNG : SaveFormat.JPEG);
}

export const codec: Codec = {
  open(content) {
    const file = new File(content as string);
    if (!file.exists) throw new Error('A folder, or a file that has gone.');
    return {
      size: file.size,
      async read(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return await handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    };
  },

  async decode(content, { type, longSide, lossless }) {
    const image = await render(content as string, longSide).catch(() => null);
    if (!image) return null;
    const bytes = await uprightBytes(image, type).finally(() => image.release());
    return skiaMaster(bytes, lossless, offThread);
  },

  async hold(bytes) {
    const file = newTemporaryFile();
    await writeWhole(file, bytes);
    return file.uri;
  },

  release: (content) => removeTemporary(content as string),
};
