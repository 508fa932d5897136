import pLimit from 'p-limit';
import { Failure } from '@/domain/failure';

export type Value = string | number | null;
export type Row = Record<string, Value>;

/** One SQLite connection. Its errors say `Error code N`, as expo-sqlite's do everywhere. */
export interface Driver {
  /** Runs any number of statements that take no values. */
  exec(script: string): Promise<void>;
  query(statement: string, values?: Value[]): Promise<Row[]>;
}

/** Lends the connection to one piece of work at a time, so no query joins another's transaction. */
export interface Database {
  read<T>(work: (sql: Driver) => Promise<T>): Promise<T>;
  /** All or nothing. */
  write(work: (sql: Driver) => Promise<unknown>): Promise<void>;
}

/** In a browser the file system's own error may come through in place of SQLite's code. */
const DISK_FULL = /Error code 13\b|No space available|quota/i;

export function queuedDatabase(driver: Driver): Database {
  const queue = pLimit(1);
  return {
    read: (work) => queue(work, driver),
    write: (work) =>
      queue(async () => {
        try {
          await driver.exec('BEGIN IMMEDIATE');
          await work(driver);
          await driver.exec('COMMIT');
        } catch (error) {
          // After some errors SQLite has rolled back by itself, and refuses to do so again.
          await driver.exec('ROLLBACK').catch(() => {});
          throw DISK_FULL.test(String(error)) ? new Failure('storageFull', error) : error;
        }
      }),
  };
}

/** Keeps a statement well under SQLite's limit of 32,766 values. */
const ROWS_AT_ONCE = 500;

/** The table's and the columns' names come from the code; values are always bound. */
export async function insert(sql: Driver, table: string, rows: Row[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    const batch = rows.slice(start, start + ROWS_AT_ONCE);
    const columns = Object.keys(batch[0]);
    const slots = `(${columns.map(() => '?').join()})`;
    await sql.query(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => slots).join()}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

/** An existing row keeps its rowid, and so its place in a list. */
export async function upsert(sql: Driver, table: string, row: Row): Promise<void> {
  const columns = Object.keys(row);
  await sql.query(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    Object.values(row),
  );
}

/** The first column of a query's rows. */
export async function texts(sql: Driver, statement: string, values?: Value[]): Promise<string[]> {
  return (await sql.query(statement, values)).map((row) => String(Object.values(row)[0]));
}
