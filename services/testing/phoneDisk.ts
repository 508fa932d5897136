// A stand-in for expo-file-system that is as strict as its Swift and Kotlin.
const RESERVE = 50 * 2 ** 20;

export const phone = {
  /** iOS moves the app's container, with its contents, between launches. */
  container: 'file:///data/first/',
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  freeBytes: Infinity,
  /** On a full disk iOS throws an error without a code; Android may write less and say nothing. */
  whenFull: 'throws' as 'throws' | 'stopsShort',

  reset() {
    Object.assign(this, { container: 'file:///data/first/', freeBytes: Infinity });
    this.files.clear();
    this.folders.clear();
  },

  /** Puts a file there as another native module would, and returns its address. */
  put(path: string, bytes: Uint8Array): string {
    const file = new File(this.container, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    this.files.set(keyOf(file.uri), bytes);
    return file.uri;
  },

  paths(): string[] {
    return [...this.files.keys()].sort();
  },
};

type Part = string | { uri: string };

function join(...parts: Part[]): string {
  const [first, ...rest] = parts.map((part) => (typeof part === 'string' ? part : part.uri));
  return rest.reduce((uri, name) => `${uri.replace(/\/$/, '')}/${encodeURI(name)}`, first);
}

const keyOf = (uri: string) =>
  decodeURI(uri.replace('file:///private/', 'file:///').replace(phone.container, '')).replace(
    /\/$/,
    '',
  );

const parentOf = (key: string) => key.split('/').slice(0, -1).join('/');

abstract class Entry {
  abstract uri: string;
  abstract exists: boolean;

  protected get key() {
    return keyOf(this.uri);
  }

  get name() {
    return Paths.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(this.uri.replace(/[^/]+\/?$/, ''));
  }

  delete() {
    if (!this.exists) throw new Error('path does not exist');
    for (const entries of [phone.files, phone.folders]) {
      for (const key of entries.keys())
        if (`${key}/`.startsWith(`${this.key}/`)) entries.delete(key);
    }
  }
}

export class Directory extends Entry {
  uri: string;

  constructor(...parts: Part[]) {
    super();
    this.uri = join(...parts).replace(/\/?$/, '/');
  }

  get exists() {
    return phone.folders.has(this.key);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('already exists');
    if (!intermediates && !this.parentDirectory.exists) throw new Error('no such folder');
    for (let key = this.key; key; key = parentOf(key)) phone.folders.add(key);
  }

  list() {
    if (!this.exists) throw new Error('no such folder');
    const inside = (keys: Iterable<string>) =>
      [...keys].filter((key) => parentOf(key) === this.key);
    return [
      ...inside(phone.folders).map((key) => new Directory(phone.container, key)),
      ...inside(phone.files.keys()).map((key) => new File(phone.container, key)),
    ];
  }
}

export class File extends Entry {
  uri: string;

  constructor(...parts: Part[]) {
    super();
    this.uri = join(...parts);
  }

  get exists() {
    return phone.files.has(this.key);
  }

  get size() {
    return phone.files.get(this.key)?.length ?? 0;
  }

  async bytes() {
    const bytes = phone.files.get(this.key);
    if (!bytes) throw new Error('no such file');
    return new Uint8Array(bytes);
  }

  async write(bytes: Uint8Array) {
    if (!this.parentDirectory.exists) throw new Error('no such folder');
    const written = bytes.slice(0, phone.freeBytes);
    phone.files.set(this.key, written);
    if (written.length < bytes.length && phone.whenFull === 'throws') {
      throw new Error('Die Datei konnte nicht gesichert werden.');
    }
  }

  /** Afterwards this object names the target. */
  async move(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('already exists');
    phone.files.set(target.key, await this.bytes());
    this.delete();
    this.uri = target.uri;
  }

  open() {
    const whole = this.bytes();
    return {
      offset: 0,
      async readBytes(length: number) {
        return (await whole).slice(this.offset, (this.offset += length));
      },
      close() {},
    };
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  join,
  basename: (uri: string) => keyOf(uri).split('/').pop(),
  get document() {
    return new Directory(phone.container, 'Documents');
  },
  get cache() {
    return new Directory(phone.container, 'Caches');
  },
  get availableDiskSpace() {
    return phone.freeBytes + RESERVE;
  },
};
