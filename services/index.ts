import { randomUUID } from 'expo-crypto';
import type { Services } from '@/domain/ports';
import { destinations } from './destinations';
import { fonts } from './fonts';
import { photos } from './photos';
import { createRenderer } from './rendering';
import { openStorage } from './storage';
import { createVision } from './vision';

export async function openServices(): Promise<Services> {
  return {
    ...(await openStorage()),
    ...createVision(),
    renderer: createRenderer(),
    fonts,
    photos,
    destinations,
    newId: randomUUID,
  };
}
