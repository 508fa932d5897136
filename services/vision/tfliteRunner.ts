import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import type { Model } from '@/config/models';
import type { ModelRunner } from './engine';

async function load(model: Model): Promise<TfliteModel> {
  // Android release builds cannot open a bundled asset by its reference, only as a copied file.
  const [{ localUri }] = await Asset.loadAsync(model.asset());
  if (!localUri) throw new Error(`${model.file} is not in the app`);
  // No delegates: the GPU and Core ML ones crash on some devices.
  return loadTensorflowModel({ url: localUri }, []);
}

/** Holds one model at most, and none after a run, to keep the peak of memory low. */
export function createTfliteRunner(): ModelRunner {
  let waiting: { file: string; interpreter: TfliteModel } | null = null;

  async function take(model: Model): Promise<TfliteModel> {
    const preloaded = waiting;
    waiting = null;
    if (preloaded?.file === model.file) return preloaded.interpreter;
    preloaded?.interpreter.dispose();
    return load(model);
  }

  return {
    async preload([first]) {
      waiting = { file: first.file, interpreter: await take(first) };
    },
    async run(model, rgba) {
      const interpreter = await take(model);
      try {
        // An input of the wrong size would be ignored without a word.
        const expected = interpreter.inputs[0].shape.reduce((total, length) => total * length);
        if (rgba.length !== expected) throw new Error(`${model.file} takes ${expected} values`);
        // The buffer outlives the interpreter, which never runs again to overwrite it.
        const [output] = await interpreter.run([rgba.buffer]);
        return new Uint8Array(output);
      } finally {
        interpreter.dispose();
      }
    },
  };
}
