import { randomUUID } from 'expo-crypto';
import { MODELS } from '@/config/models';
import { files } from '@/services/files';
import { createEngineHost } from './engineHost';
import { createPipeline, type Vision } from './pipeline';

export function createVision(): Vision {
  return createPipeline({
    models: MODELS,
    withEngine: createEngineHost(),
    files,
    newId: randomUUID,
  });
}
