import type * as LiteRt from '@litertjs/core';
import type { Model } from '@/config/models';
import type { ModelRunner } from './engine';

/** Models stay loaded, since WebAssembly never gives memory back. LiteRT must be loaded first. */
export function createLiteRtRunner(
  { loadAndCompile, Tensor }: typeof LiteRt,
  locate: (model: Model) => string | Uint8Array,
): ModelRunner {
  const loaded = new Map<string, LiteRt.CompiledModel>();

  async function load(model: Model): Promise<LiteRt.CompiledModel> {
    const compiled =
      loaded.get(model.file) ?? (await loadAndCompile(locate(model), { accelerator: 'wasm' }));
    loaded.set(model.file, compiled);
    return compiled;
  }

  return {
    async preload(models) {
      for (const model of models) await load(model);
    },
    async run(model, rgba) {
      const compiled = await load(model);
      const tensors = [new Tensor(rgba, [1, model.side, model.side, 4])];
      try {
        const [output] = await compiled.run(tensors);
        tensors.push(output);
        return output.toTypedArray() as Uint8Array;
      } finally {
        tensors.forEach((tensor) => tensor.delete());
      }
    },
  };
}
