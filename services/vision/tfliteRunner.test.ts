import { createTfliteRunner } from './tfliteRunner';

const mockEvents = [];
jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async (asset) => [{ localUri: `file:///${asset}` }] },
}));
// A stand-in that follows the library's types; the library itself runs only on a phone.
jest.mock('react-native-fast-tflite', () => ({
  async loadTensorflowModel({ url }) {
    mockEvents.push(`load ${url}`);
    return {
      inputs: [{ shape: [1, 1, 1, 4] }],
      run: async ([input]) => [input.slice(0, 1)],
      dispose: () => mockEvents.push(`release ${url}`),
    };
  },
}));

const [small, large] = ['small', 'large'].map((file) => ({ file, asset: () => file }));
const ONE_AT_A_TIME = [
  'load file:///small',
  'release file:///small',
  'load file:///large',
  'release file:///large',
];

beforeEach(() => void mockEvents.splice(0));

test('uses the preloaded model, and releases it before the next one loads', async () => {
  const runner = createTfliteRunner();
  await runner.preload([small, large]);
  await runner.preload([small, large]);
  expect([...(await runner.run(small, Uint8Array.of(7, 8, 9, 255)))]).toEqual([7]);
  await runner.run(large, new Uint8Array(4));
  expect(mockEvents).toEqual(ONE_AT_A_TIME);
});

test('releases a preloaded model that the run does not need', async () => {
  const runner = createTfliteRunner();
  await runner.preload([small]);
  await runner.run(large, new Uint8Array(4));
  expect(mockEvents).toEqual(ONE_AT_A_TIME);
});

test('refuses an input of the wrong size', async () => {
  await expect(createTfliteRunner().run(small, new Uint8Array(3))).rejects.toThrow('takes 4');
  expect(mockEvents).toEqual(ONE_AT_A_TIME.slice(0, 2));
});
