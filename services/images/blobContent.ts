import type { Codec } from './types';

/** A codec's handling of content that is a `Blob`, which leaves nothing to delete. */
export const blobContent: Omit<Codec, 'convert'> = {
  open(content) {
    const blob = content as Blob;
    return {
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    };
  },
  hold: async (bytes) => new Blob([bytes as BlobPart]),
  release() {},
};
