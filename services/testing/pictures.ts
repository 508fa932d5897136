import sharp from 'sharp';

export const flat = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 4, background } });

/** The same for every run, and too busy to compress well. */
export function noise(width: number, height: number) {
  const pixels = Uint8Array.from({ length: width * height * 3 }, (_, at) => Math.sin(at) * 1e7);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** The stored numbers, with no colour profile applied. */
export async function pixelAt(file: Uint8Array, left: number, top: number): Promise<number[]> {
  const pixel = sharp(file, { ignoreIcc: true }).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.ensureAlpha().raw().toBuffer())];
}
