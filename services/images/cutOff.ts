// Phones and Skia decode half a JPEG or PNG without complaint and leave the rest blank.
import type { ImageType, Reader } from './types';

const CHUNK_BYTES = 2 ** 18;
const JPEG_END = [0xff, 0xd9];
const JPEG_SCAN = 0xda;
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Searches from the end, where the mark is unless a motion photo's video follows it. */
async function contains(reader: Reader, mark: number[], start: number): Promise<boolean> {
  for (let end = reader.size; end > start; end -= CHUNK_BYTES) {
    const offset = Math.max(start, end - CHUNK_BYTES);
    const bytes = await reader.read(offset, end - offset + mark.length);
    for (let at = bytes.indexOf(mark[0]); at >= 0; at = bytes.indexOf(mark[0], at + 1)) {
      if (mark.every((byte, index) => bytes[at + index] === byte)) return true;
    }
  }
  return false;
}

/** Steps over the metadata, where an embedded thumbnail has an end mark of its own. */
async function jpegPixelsOffset(reader: Reader): Promise<number> {
  for (let offset = 2; ;) {
    const [lead, marker, high, low] = await reader.read(offset, 4);
    if (lead !== 0xff || marker === 0xff || marker === JPEG_SCAN || low === undefined)
      return offset;
    offset += 2 + high * 256 + low;
  }
}

export async function isCutOff(reader: Reader, type: ImageType): Promise<boolean> {
  if (type === 'jpg') return !(await contains(reader, JPEG_END, await jpegPixelsOffset(reader)));
  return type === 'png' && !(await contains(reader, PNG_END, 0));
}
