import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { MODELS } from '@/config/models';
import { createEngine, type EngineHost } from './engine';
import { createTfliteRunner } from './tfliteRunner';

/** Pixel work runs on a worklet runtime, and inference on a native thread. */
export function createEngineHost(): EngineHost {
  const runtime = createWorkletRuntime({ name: 'vision', enableNetworking: false });
  const engine = createEngine(MODELS, createTfliteRunner(), (worklet, ...args) =>
    runOnRuntimeAsync(runtime, worklet, ...args),
  );
  return (job) => job(engine);
}
