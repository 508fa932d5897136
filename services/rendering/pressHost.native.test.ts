import { runOnRuntimeAsync } from 'react-native-worklets';
import { files } from '@/services/files';
import { decode } from '@/tests/support/pixels';
import { createRenderer } from '.';
import { createStudio, ground } from './testing/studio';

jest.mock('@/services/files', () => ({ files: {} }));
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => ({}),
  // As another runtime would: from the worklet's code and what it captured, with nothing else.
  runOnRuntimeAsync: jest.fn(async (_, worklet, ...args) => {
    const rebuilt = new Function(`return ${worklet.__initData.code}`)();
    return rebuilt.apply({ __closure: worklet.__closure }, args);
  }),
}));

test('a phone decodes, draws and encodes in self-contained worklets', async () => {
  const studio = await createStudio({ photo: ground('blue') });
  Object.assign(files, studio.files);
  const { bytes } = await createRenderer().render(studio.job());
  expect((await decode(bytes)).at(250, 250)).toEqual([0, 0, 255, 255]);
  const names = jest.mocked(runOnRuntimeAsync).mock.calls.map(([, worklet]) => worklet.name);
  expect(names).toEqual(['unpack', 'drawBand', 'encode']);
});
