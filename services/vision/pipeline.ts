import pLimit from 'p-limit';
import type { ModelList } from '@/config/models';
import { findPlates } from '@/domain/plates/plates';
import type { FileStore, SegmentOptions, Services } from '@/domain/ports';
import { throwIfAborted, unlessAborted } from './abort';
import type { Cutout } from './cutouts';
import type { Engine, EngineHost } from './engine';

export type Vision = Pick<Services, 'segmenter' | 'plateDetector'>;

interface Parts {
  models: ModelList;
  withEngine: EngineHost;
  files: Pick<FileStore, 'read' | 'write' | 'remove'>;
  newId(): string;
}

async function cutOut(
  engine: Engine,
  models: ModelList,
  file: Uint8Array,
  { lowMemory, signal, onRoughMask, giveWay }: SegmentOptions,
): Promise<Cutout[]> {
  const fineModel = lowMemory ? undefined : models.fine;
  const used = fineModel ? [fineModel, models.rough] : [models.rough];
  const frames = used.map(({ side }) => ({ side, fit: 'stretch' as const }));
  const [large, small = large] = await engine.framePhoto(file, frames);
  const { coverage } = large;
  const own = coverage && (await engine.cutoutsOfCoverage(coverage));
  if (own) return own;

  throwIfAborted(signal);
  const rough = await engine.predict('rough', small.pixels);
  const worthShowing = await engine.hasSubject(rough, models.rough.subject);
  throwIfAborted(signal);
  if (worthShowing) onRoughMask(rough);
  await giveWay?.();
  throwIfAborted(signal);

  const fine = fineModel ? await engine.predict('fine', large.pixels) : null;
  throwIfAborted(signal);
  return engine.cutoutsOfPredictions({
    rough,
    fine,
    photo: large.pixels,
    coverage,
    subject: used[0].subject,
  });
}

export function createPipeline({ models, withEngine, files, newId }: Parts): Vision {
  // The model runtimes have no lock, and two runs at once would double the memory.
  const queue = pLimit(1);
  let jobs = 0;
  const enqueue: EngineHost = (job) => {
    jobs++;
    return queue(() => withEngine(job)).finally(() => jobs--);
  };
  // A model that cannot load fails the run that needs it, where the seller can retry.
  const preload = (roles: (keyof ModelList)[]) =>
    enqueue((engine) => engine.preload(roles)).catch(() => {});

  /** Writes every mask or none. */
  async function store(cutouts: Cutout[], { maskFolder, signal }: SegmentOptions) {
    const objects = cutouts.map(({ bbox }) => ({ bbox, maskPath: `${maskFolder}/${newId()}.png` }));
    try {
      for (const [index, { png }] of cutouts.entries()) {
        await files.write(objects[index].maskPath, png);
        throwIfAborted(signal);
      }
      return objects;
    } catch (error) {
      await Promise.allSettled(objects.map(({ maskPath }) => files.remove(maskPath)));
      throw error;
    }
  }

  return {
    segmenter: {
      warmUp() {
        // A photo that has come meanwhile does not wait for the large model to load.
        void preload(['rough']).then(() => {
          if (jobs === 0) void preload(['rough', 'fine']);
        });
      },
      async segment(imagePath, options) {
        const run = enqueue(async (engine) => {
          throwIfAborted(options.signal);
          return cutOut(engine, models, await files.read(imagePath), options);
        });
        return { objects: await store(await unlessAborted(options.signal, run), options) };
      },
    },
    plateDetector: {
      warmUp: () => void preload(['text']),
      detect: (imagePath) =>
        enqueue(async (engine) => {
          const frame = { side: models.text.side, fit: 'contain' as const };
          const [{ pixels }] = await engine.framePhoto(await files.read(imagePath), [frame]);
          return findPlates(await engine.findWords(await engine.predict('text', pixels)), pixels);
        }),
    },
  };
}
