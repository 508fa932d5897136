import { openDatabaseAsync } from 'expo-sqlite';
import type { Driver, Row } from './database';

export async function openExpoDriver(): Promise<Driver> {
  const connection = await openDatabaseAsync('library.db');
  return {
    exec: (script) => connection.execAsync(script),
    query: (statement, values = []) => connection.getAllAsync<Row>(statement, values),
  };
}
