import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Storage } from '@/domain/ports';
import { openTables } from './database';
import { connect } from './database/connect';
import { files } from './files';
import { removeLeftovers } from './files/leftovers';
import { imageStore } from './images';
import { codec } from './images/codec';
import { settingsStore } from './settings';

/** Call it at launch, and again only if it failed. */
export async function openStorage(): Promise<Storage> {
  removeLeftovers();
  return {
    ...(await openTables(await connect())),
    files,
    images: imageStore(files, codec, randomUUID),
    settings: settingsStore(AsyncStorage),
  };
}
