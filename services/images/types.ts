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
  /** No copy will be larger, so the decoder may reduce the picture to this. */
  longSide: number;
  /** Use PNG even when every pixel is opaque. */
  lossless: boolean;
}

/** A decoded picture, from which upright sRGB copies without metadata are made. */
export interface Master extends Size {
  extension: 'jpg' | 'png';
  encode(size: Size): Promise<Uint8Array>;
  close(): void;
}

/** What differs between a phone and a browser. */
export interface Codec {
  open(content: Content): Reader;
  /** Null if the file does not decode. */
  decode(content: Content, conversion: Conversion): Promise<Master | null>;
  /** Makes temporary content out of bytes. */
  hold(bytes: Uint8Array): Promise<Content>;
  /** Deletes temporary content. Never touches a file that is not the app's own. */
  release(content: Content): void;
}
