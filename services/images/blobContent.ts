import type { Codec } from './types';

/** Each read of a file is a round trip to another process, and a header takes dozens. */
const HEAD_BYTES = 2 ** 18;

const heads = new WeakMap<Blob, Promise<ArrayBuffer>>();

async function read(blob: Blob, offset: number, length: number): Promise<Uint8Array> {
  const end = offset + length;
  if (end > HEAD_BYTES) return new Uint8Array(await blob.slice(offset, end).arrayBuffer());
  const head = heads.get(blob) ?? blob.slice(0, HEAD_BYTES).arrayBuffer();
  heads.set(blob, head);
  return new Uint8Array((await head).slice(offset, end));
}

/** A codec's handling of content that is a `Blob`, which leaves nothing to delete. */
export const blobContent: Omit<Codec, 'decode'> = {
  open(content) {
    const blob = content as Blob;
    return { size: blob.size, read: (offset, length) => read(blob, offset, length) };
  },
  hold: async (bytes) => new Blob([bytes as BlobPart]),
  release() {},
};
