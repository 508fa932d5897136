import sharp, { type Sharp } from 'sharp';
import type { Decoded } from '../support/pixels';
import type { TestFile } from './support';

/** In reading order. All differ, so a turned or mirrored picture cannot match. */
export const PATCHES = [
  [200, 60, 50],
  [60, 170, 90],
  [50, 80, 190],
  [230, 200, 70],
];

export const PATCHES_SIZE = { width: 400, height: 240 };

/** Four flat quarters. */
export function drawPatches(colours = PATCHES): Sharp {
  const { width, height } = PATCHES_SIZE;
  const pixels = Array.from({ length: width * height }, (_, at) => {
    const [x, y] = [at % width, Math.floor(at / width)];
    return colours[(y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1)];
  });
  return sharp(Uint8Array.from(pixels.flat()), { raw: { width, height, channels: 3 } });
}

/** With no declared type, as files from other apps often come. */
export async function asFile(name: string, image: Sharp | Buffer): Promise<TestFile> {
  const buffer = Buffer.isBuffer(image) ? image : await image.toBuffer();
  return { name, mimeType: 'application/octet-stream', buffer };
}

/** The worst channel error over the four quarters of a square export of `drawPatches`. */
export function patchError(file: Decoded, colours = PATCHES): number {
  const errors = colours.flatMap((colour, at) => {
    const pixel = file.at(file.width * (at % 2 ? 0.7 : 0.3), file.height * (at < 2 ? 0.4 : 0.6));
    return colour.map((level, channel) => Math.abs(level - pixel[channel]));
  });
  return Math.max(...errors);
}

/** Stores the picture as a camera held that way would, with the tag that turns it upright. */
export async function withOrientation(upright: Sharp, orientation: number): Promise<Sharp> {
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await upright.png().withMetadata({ orientation: inverse }).toBuffer();
  const turned = await sharp(tagged).autoOrient().png().toBuffer();
  return sharp(turned).withMetadata({ orientation }).jpeg({ quality: 95 });
}
