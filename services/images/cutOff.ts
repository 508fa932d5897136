// Most decoders take half a file without complaint and leave the rest blank.
import { jpegLayout } from './jpegLayout';
import { isHeif, type ImageType, type Reader } from './types';

const CHUNK_BYTES = 2 ** 18;
const JPEG_END = [0xff, 0xd9];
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

/** A HEIF file is a row of boxes, each of which starts with its length. `mdat` holds the pixels. */
async function heifPixelsFit(reader: Reader): Promise<boolean> {
  for (let offset = 0; offset + 16 <= reader.size;) {
    const head = await reader.read(offset, 16);
    const view = new DataView(head.buffer, head.byteOffset);
    const short = view.getUint32(0);
    const length = short === 1 ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : short;
    // No length means that the box runs to the end of the file.
    if (length < 8) return true;
    offset += length;
    if (String.fromCharCode(...head.subarray(4, 8)) === 'mdat') return offset <= reader.size;
  }
  return false;
}

export async function isCutOff(reader: Reader, type: ImageType): Promise<boolean> {
  // A thumbnail among a JPEG's metadata has an end mark of its own.
  if (type === 'jpg')
    return !(await contains(reader, JPEG_END, (await jpegLayout(reader)).pixelsAt));
  if (type === 'png') return !(await contains(reader, PNG_END, 0));
  return isHeif(type) && !(await heifPixelsFit(reader));
}
