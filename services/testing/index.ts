import { Blob as NodeBlob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import type { IncomingFile, Storage } from '@/domain/ports';
import { openTables } from '@/services/database';
import type { Driver } from '@/services/database/database';
import { imageStore } from '@/services/images';
import { blobContent } from '@/services/images/blobContent';
import { inThisThread } from '@/render/offload';
import { skiaMaster } from '@/services/images/skiaMaster';
import type { Codec } from '@/services/images/types';
import { settingsStore } from '@/services/settings';
import { Faults } from './faults';
import { memoryFiles } from './memoryFiles';
import { nodeDriver } from './nodeDriver';

/** What outlives a run of the app. Tests may look into it, or damage it. */
interface Device {
  sqlite: DatabaseSync;
  disk: Map<string, Uint8Array>;
  keyValues: Map<string, string>;
}

export interface TestStorage extends Storage, Device {
  faults: Faults;
  /** A restart: this storage is killed, and a new one opens on the same data. */
  reopen(): Promise<TestStorage>;
}

/** Node's own `Blob`, since React Native's takes no bytes. */
export function incomingFile(bytes: Uint8Array | string, name = 'photo.jpg'): IncomingFile {
  return { name, content: new NodeBlob([bytes as string]) as Blob };
}

const skiaCodec: Codec = {
  ...blobContent,
  hold: async (bytes) => incomingFile(bytes).content,
  decode: async (content, { lossless }) =>
    skiaMaster(new Uint8Array(await (content as Blob).arrayBuffer()), lossless, inThisThread),
};

export async function createTestStorage(given: Partial<Device> = {}): Promise<TestStorage> {
  const device: Device = {
    // Off, as SQLite has them by default, so that the app must turn them on.
    sqlite: given.sqlite ?? new DatabaseSync(':memory:', { enableForeignKeyConstraints: false }),
    disk: given.disk ?? new Map(),
    keyValues: given.keyValues ?? new Map(),
  };
  const faults = new Faults();
  const files = memoryFiles(device.disk, faults);

  let connection: Driver | null = nodeDriver(device.sqlite);
  const connected = () => {
    if (!connection) throw new Error('This storage was replaced by reopen().');
    return connection;
  };
  const driver: Driver = {
    async exec(script) {
      if (script === 'COMMIT') faults.admit('commit');
      return connected().exec(script);
    },
    query: async (statement, values) => connected().query(statement, values),
  };

  return {
    ...device,
    ...(await openTables(driver)),
    files,
    images: imageStore(files, skiaCodec, randomUUID),
    settings: settingsStore({
      getItem: async (key) => device.keyValues.get(key) ?? null,
      async setItem(key, value) {
        faults.admit('file');
        device.keyValues.set(key, value);
      },
    }),
    faults,
    reopen() {
      faults.killed = true;
      connection = null;
      if (device.sqlite.isTransaction) device.sqlite.exec('ROLLBACK');
      return createTestStorage(device);
    },
  };
}
