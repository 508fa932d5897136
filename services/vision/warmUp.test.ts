import { MODELS } from '@/config/models';
import { createPipeline } from './pipeline';

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A pipeline whose engine only notes what it is asked for. */
function setUp() {
  const calls: string[] = [];
  const engine = {
    preload: async (roles) => void calls.push(`load ${roles}`),
    framePhoto: async () => [{ pixels: {}, coverage: null }],
    predict: async (role) => void calls.push(`run ${role}`),
    hasSubject: async () => true,
    cutoutsOfPredictions: async () => [],
  };
  const { segmenter, plateDetector } = createPipeline({
    models: MODELS,
    withEngine: (job) => job(engine),
    files: { read: async () => new Uint8Array() },
  });
  const segment = (options = {}) =>
    segmenter.segment('photo', {
      signal: new AbortController().signal,
      onRoughMask() {},
      ...options,
    });
  return { calls, segmenter, plateDetector, segment };
}

test('warming up loads the small model, then the large one, and the text model apart', async () => {
  const { calls, segmenter, plateDetector } = setUp();
  segmenter.warmUp();
  await settle();
  plateDetector.warmUp();
  await settle();
  expect(calls).toEqual(['load rough', 'load rough,fine', 'load text']);
});

test('a photo that comes during the warm-up does not wait for the large model', async () => {
  const { calls, segmenter, segment } = setUp();
  segmenter.warmUp();
  await segment();
  expect(calls).toEqual(['load rough', 'run rough', 'run fine']);
});

test('the large model starts only once it is given way', async () => {
  const { calls, segment } = setUp();
  let giveWay;
  const run = segment({ giveWay: () => new Promise((resolve) => (giveWay = resolve)) });
  await settle();
  expect(calls).toEqual(['run rough']);
  giveWay();
  await run;
  expect(calls).toEqual(['run rough', 'run fine']);
});
