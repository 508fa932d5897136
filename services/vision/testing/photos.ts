import sharp from 'sharp';
import type { Box } from '@/domain/geometry';

export const PHOTO = { width: 1200, height: 900 };

/** A photo from SVG shapes. Without a ground it is a PNG with transparency. */
export async function drawPhoto(shapes: string, ground?: string): Promise<Uint8Array> {
  const { width, height } = PHOTO;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  const encoded = ground ? image.flatten({ background: ground }).jpeg() : image.png();
  return new Uint8Array(await encoded.toBuffer());
}

/** A lit ball. */
export function ball(x: number, y: number, radius: number, colour: string): string {
  const id = `ball-${x}-${y}`;
  return `<radialGradient id="${id}" cx=".35" cy=".3" r=".8"><stop stop-color="#fff"/>
    <stop offset=".35" stop-color="${colour}"/><stop offset="1" stop-color="#111"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

// Strokes in a 6×10 cell, so that no font is needed.
const GLYPHS = [
  'M0 0V10M6 0L0 6M2 4L6 10',
  'M0 10L3 0L6 10M1 7H5',
  'M5 10V0L0 7H6',
  'M0 0H6L2 10',
  'M0 2Q3 -2 6 2Q6 5 0 10H6',
  'M6 0H0V10H6M0 5H5',
  'M0 0V10M6 0V10M0 5H6',
];

/** A number plate that fills the box, turned about its centre. */
export function plate({ x, y, w, h }: Box, angleDeg: number): string {
  const text = GLYPHS.map((d, i) => `<path transform="translate(${4 + i * 9} 4)" d="${d}"/>`);
  return `<g transform="rotate(${angleDeg} ${x + w / 2} ${y + h / 2}) translate(${x} ${y})
    scale(${w / 68} ${h / 18})"><rect width="68" height="18" rx="1" fill="#f4f4ee"/>
    <g fill="none" stroke="#111" stroke-width="1.5">${text.join('')}</g></g>`;
}

/** Reads a mask file's alpha at 0–1 positions, with a decoder that is not the app's. */
export async function alphaOf(png: Uint8Array): Promise<(x: number, y: number) => number> {
  const { data, info } = await sharp(png)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (x, y) => data[Math.floor(y * info.height) * info.width + Math.floor(x * info.width)];
}
