import type { Size } from './geometry';
import type { Format } from './settings';

export interface ExportChoices {
  format: Format;
  quality: number;
  /** False leaves the watermark, labels and arrows out of this one file. */
  withOverlays: boolean;
}

export function mimeTypeOf(format: Format): string {
  return `image/${format}`;
}

/** For example `ebay-1600x1600-20270106-143205.jpg`. Only letters and digits of a label get in. */
export function exportFileName(marketplace: string, size: Size, format: Format, at: Date): string {
  const words = marketplace.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['listing'];
  const twoDigits = (parts: number[]): string =>
    parts.map((part) => String(part).padStart(2, '0')).join('');
  const day = twoDigits([at.getFullYear(), at.getMonth() + 1, at.getDate()]);
  const time = twoDigits([at.getHours(), at.getMinutes(), at.getSeconds()]);
  const extension = format === 'jpeg' ? 'jpg' : format;
  return `${words.join('-')}-${size.width}x${size.height}-${day}-${time}.${extension}`;
}
