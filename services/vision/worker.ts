import * as liteRt from '@litertjs/core';
import { expose } from 'comlink';
import { MODELS } from '@/config/models';
import { loadSkia } from '@/render/skia';
import { absolute } from '@/services/workers/absolute';
import { inThisThread } from '@/render/offload';
import { createEngine } from './engine';
import { createLiteRtRunner } from './liteRtRunner';

async function startLiteRt(): Promise<void> {
  // LiteRT's threaded build also needs relaxed SIMD, which Safari lacks.
  const threads = self.crossOriginIsolated && (await liteRt.supportsFeature('relaxedSimd'));
  const Module = {
    locateFile: (name: string) => absolute(`/litert/${name}`),
    mainScriptUrlOrBlob: absolute('/litert/litert_wasm_threaded_internal.js'),
  };
  Object.assign(self, { Module });
  await liteRt.loadLiteRt(absolute('/litert/'), { threads });
}

const runner = createLiteRtRunner(liteRt, (model) => absolute(String(model.asset())));

expose({
  ...createEngine(MODELS, runner, inThisThread),
  async start() {
    await Promise.all([loadSkia(absolute('/canvaskit.wasm')), startLiteRt()]);
  },
});
