import { expose } from 'comlink';
import { loadSkia } from '@/render/skia';
import { files } from '@/services/files';
import { fonts } from '@/services/fonts';
import { absolute } from '@/services/workers/absolute';
import { inThisThread } from '@/render/offload';
import { createPress } from './press';

expose({
  ...createPress(files, fonts, inThisThread),
  start: () => loadSkia(absolute('/canvaskit.wasm')),
});
