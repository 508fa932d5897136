/** Stands in for expo-file-system: contents by address. */
export const disk = new Map<string, string>();

export const Paths = { cache: 'file:///cache' };

export class File {
  uri: string;
  parentDirectory = { create() {} };

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get exists() {
    return disk.has(this.uri);
  }

  get contentUri() {
    return this.uri.replace('file://', 'content://app.FileSystemFileProvider');
  }

  async write(content: string, { encoding }: { encoding: BufferEncoding }) {
    disk.set(this.uri, Buffer.from(content, encoding).toString());
  }

  async copy(to: File) {
    // A failed copy leaves a partial file.
    disk.set(to.uri, disk.get(this.uri) ?? '');
    if (!this.exists) throw new Error('Unable to open input stream');
  }

  delete() {
    disk.delete(this.uri);
  }
}
