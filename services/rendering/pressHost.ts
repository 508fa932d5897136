import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { files } from '@/services/files';
import { fonts } from '@/services/fonts';
import { createPress, type PressHost } from './press';

/** A picture is recorded here; decoding, drawing and encoding run on a worklet runtime. */
export function createPressHost(): PressHost {
  const runtime = createWorkletRuntime({ name: 'rendering', enableNetworking: false });
  const press = createPress(files, fonts, (worklet, ...args) =>
    runOnRuntimeAsync(runtime, worklet, ...args),
  );
  return (job) => job(press);
}
