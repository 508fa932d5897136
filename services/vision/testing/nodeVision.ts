import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type * as LiteRt from '@litertjs/core';
import { ModuleKind, ScriptTarget, transpile } from 'typescript';
import { MODELS, type Model, type ModelList } from '@/config/models';
import type { FileStore } from '@/domain/ports';
import { inThisThread } from '@/render/offload';
import { createEngine, type ModelRunner } from '../engine';
import { createLiteRtRunner } from '../liteRtRunner';
import { createPipeline, type Vision } from '../pipeline';

const ROOT = join(__dirname, '../../..');
const RUNTIME = join(ROOT, 'node_modules/@litertjs/core/wasm/litert_wasm_internal');

// LiteRT.js warns that Node has no WebGPU.
const quietConsole = { ...console, warn() {} };

export function readModel(model: Model): Uint8Array {
  return new Uint8Array(readFileSync(join(ROOT, 'assets/models', model.file)));
}

/** LiteRT.js is an ES module written for a worker, so it gets a worker's `self` and `importScripts`. */
async function startLiteRt(): Promise<ModelRunner> {
  const self = {
    Module: { locateFile: () => `${RUNTIME}.wasm`, printErr() {} },
    ModuleFactory: undefined as unknown,
  };
  const evaluate = (script: string, scope: object) =>
    new Function(...Object.keys(scope), script)(...Object.values(scope));
  const importScripts = (path: string) => {
    const script = `${readFileSync(path, 'utf8')}; return ModuleFactory;`;
    self.ModuleFactory = evaluate(script, { require, __dirname });
  };
  const load = (name: string): object => {
    const source = readFileSync(join(ROOT, 'node_modules', name, 'dist/index.js'), 'utf8');
    const script = transpile(source, { module: ModuleKind.CommonJS, target: ScriptTarget.ESNext });
    const exports = {};
    evaluate(script, { exports, require: load, self, importScripts, console: quietConsole });
    return exports;
  };
  const liteRt = load('@litertjs/core') as typeof LiteRt;
  await liteRt.loadLiteRt(`${RUNTIME}.js`);
  return createLiteRtRunner(liteRt, readModel);
}

let runner: Promise<ModelRunner> | undefined;

/** The app's pipeline on the real models, in this process. Skia must be loaded. */
export function createNodeVision(
  files: Pick<FileStore, 'read' | 'write' | 'remove'>,
  models: ModelList = MODELS,
): Vision {
  return createPipeline({
    models,
    files,
    newId: randomUUID,
    withEngine: async (job) =>
      job(createEngine(models, await (runner ??= startLiteRt()), inThisThread)),
  });
}
