import type { DatabaseSync } from 'node:sqlite';
import type { Driver, Row } from '@/services/database/database';

async function wordedAsExpo<T>(work: () => T): Promise<T> {
  try {
    return work();
  } catch (cause) {
    const { errcode, message } = cause as Error & { errcode: number };
    throw new Error(`Error code ${errcode & 0xff}: ${message}`, { cause });
  }
}

export function nodeDriver(connection: DatabaseSync): Driver {
  return {
    exec: (script) => wordedAsExpo(() => connection.exec(script)),
    query: (statement, values = []) =>
      wordedAsExpo(() =>
        connection
          .prepare(statement)
          .all(...values)
          .map((row) => ({ ...row }) as Row),
      ),
  };
}
