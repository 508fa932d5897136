import type { Size } from '@/domain/geometry';
import type { IncomingFile } from '@/domain/ports';

export const IMAGE_TYPES = [
  'jpg',
  'png',
  'webp',
  'gif',
  'heic',
  'heif',
  'avif',
  'bmp',
  'tiff',
] as const;
export type ImageType = (typeof IMAGE_TYPES)[number];

export const isHeif = (type: ImageType) => type === 'heic' || type === 'heif';

export const JPEG_QUALITY = 95;

export type Content = IncomingFile['content'];

/** Reads parts of a file, so that a large one is never held whole. */
export interface Reader {
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface Conversion {
  type: ImageType;
  /** One copy is made for each, never enlarged. The largest comes first. */
  longSides: number[];
  /** Use PNG even when every pixel is opaque. */
  lossless: boolean;
}

export interface EncodedImage extends Size {
  extension: 'jpg' | 'png';
  bytes: Uint8Array;
}

/** What differs between a phone and a browser. */
export interface Codec {
  open(content: Content): Reader;
  /** Decodes once, into upright sRGB copies without metadata. Null if the file does not decode. */
  convert(content: Content, conversion: Conversion): Promise<EncodedImage[] | null>;
  /** Makes temporary content out of bytes. */
  hold(bytes: Uint8Array): Promise<Content>;
  /** Deletes temporary content. Never touches a file that is not the app's own. */
  release(content: Content): void;
}
