import sharp, { type OverlayOptions } from 'sharp';
import type { FramedFile } from '@/tools/measure/frameFiles';

const CELL = 300;
const CAPTION = 24;
const PAIRS_ACROSS = 3;

export interface Tile {
  file: FramedFile;
  note: string;
}

/** Magenta shows where a cut-out is see-through. Null for a file that sharp cannot read, such as HEIC. */
function fitted(path: string): Promise<Buffer | null> {
  const contain = { fit: 'contain', background: '#ffffff' } as const;
  const image = sharp(path).autoOrient().flatten({ background: '#ff00ff' });
  return image
    .resize(CELL, CELL, contain)
    .png()
    .toBuffer()
    .catch(() => null);
}

function caption(text: string): Buffer {
  const escaped = text.replace(/[<&]/g, (character) => `&#${character.charCodeAt(0)};`);
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${2 * CELL}" height="${CAPTION}">
    <text x="4" y="17" font-family="sans-serif" font-size="14">${escaped}</text></svg>`);
}

/** Each photo beside its export. */
export async function writeContactSheet(tiles: Tile[], path: string): Promise<void> {
  const layers: OverlayOptions[] = [];
  for (const [at, { file, note }] of tiles.entries()) {
    const left = (at % PAIRS_ACROSS) * 2 * CELL;
    const top = Math.floor(at / PAIRS_ACROSS) * (CELL + CAPTION);
    for (const [column, picture] of [file.input, file.exportPath].entries()) {
      const input = picture && (await fitted(picture));
      if (input) layers.push({ input, left: left + column * CELL, top });
    }
    layers.push({ input: caption(`${file.name}: ${note}`), left, top: top + CELL });
  }
  const width = PAIRS_ACROSS * 2 * CELL;
  const height = Math.ceil(tiles.length / PAIRS_ACROSS) * (CELL + CAPTION);
  await sharp({ create: { width, height, channels: 3, background: '#ffffff' } })
    .composite(layers)
    .jpeg({ quality: 90 })
    .toFile(path);
}
