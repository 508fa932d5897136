import type { Reader } from './types';

const SCAN = 0xda;
const FRAME_HEADERS = [0xc0, 0xc1, 0xc2];

/** Steps over a JPEG's metadata to the two facts that image-size does not report. */
export async function jpegLayout(reader: Reader): Promise<{ pixelsAt: number; cmyk: boolean }> {
  let cmyk = false;
  for (let offset = 2; ;) {
    const segment = await reader.read(offset, 10);
    const [lead, marker, high, low] = segment;
    if (segment.length < 10 || lead !== 0xff || marker === 0xff || marker === SCAN) {
      return { pixelsAt: offset, cmyk };
    }
    if (FRAME_HEADERS.includes(marker)) cmyk = segment[9] === 4;
    offset += 2 + high * 256 + low;
  }
}
