import { disableTypes, imageSize, types } from 'image-size';
import { Failure, failureCode } from '@/domain/failure';
import { MAX_FILE_MEGABYTES, MAX_MEGAPIXELS } from '@/domain/limits';
import { isCutOff } from './cutOff';
import { IMAGE_TYPES, type Codec, type Content, type ImageType, type Reader } from './types';

disableTypes(types.filter((type) => !IMAGE_TYPES.some((wanted) => wanted === type)));

/** The second try is for portrait photos, which put megabytes of depth map before their size. */
const HEADER_BYTES = [2 ** 18, 2 ** 24];

async function readHeader(reader: Reader) {
  let cause: unknown;
  for (const length of HEADER_BYTES) {
    const head = await reader.read(0, length);
    try {
      return imageSize(head);
    } catch (error) {
      if (/(unsupported|disabled) file type/.test(String(error))) throw new Failure('notAnImage');
      cause = error;
    }
  }
  throw new Failure('damagedImage', cause);
}

async function check(reader: Reader): Promise<ImageType> {
  if (reader.size === 0) throw new Failure('emptyFile');
  if (reader.size > MAX_FILE_MEGABYTES * 1e6) throw new Failure('fileTooLarge');
  const header = await readHeader(reader);
  const type = header.type as ImageType;
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) throw new Failure('tooManyPixels');
  if (await isCutOff(reader, type)) throw new Failure('damagedImage');
  return type;
}

/** Refuses what should not reach a decoder. The type comes from the bytes, never from the name. */
export async function inspect(codec: Codec, content: Content): Promise<ImageType> {
  try {
    return await check(codec.open(content));
  } catch (error) {
    throw failureCode(error) === 'unexpected' ? new Failure('unreadableFile', error) : error;
  }
}
