import { randomUUID } from 'node:crypto';
import type { RenderJob, SegmentOptions, Services } from '@/domain/ports';
import { segmentationState, type Project } from '@/domain/project';
import { launchApp } from '@/stores/app';
import { createTestStorage, incomingFile, type TestStorage } from '@/services/testing';
import { flat } from '@/services/testing/pictures';

/** A call to the segmenter. It ignores its signal, as the slowest possible model would. */
interface Run extends SegmentOptions {
  imagePath: string;
  finish(objectCount?: number): Promise<void>;
  crash(): Promise<void>;
}

export type Session = Awaited<ReturnType<typeof launch>>;

/** Saves wait on timers, which the tests advance. Everything else runs as usual. */
export function holdTimers(): void {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
}

/** Lets the work that is under way come to rest. */
export const settle = () => new Promise<void>((resolve) => setImmediate(resolve));

const picture = () => flat(32, 24, '#3366cc').png().toBuffer();
export const photo = async (name?: string) => incomingFile(await picture(), name);

/** The app on in-memory storage, with a segmenter that answers when the test says so. */
export async function launch(given?: TestStorage) {
  const storage = given ?? (await createTestStorage());
  const runs: Run[] = [];
  const jobs: RenderJob[] = [];
  const png = await picture();

  async function writeMasks(folder: string, count: number) {
    const objects = Array.from({ length: count }, () => ({
      bbox: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 },
      maskPath: `${folder}/${randomUUID()}.png`,
    }));
    for (const { maskPath } of objects) await storage.files.write(maskPath, png);
    return { objects };
  }

  const standIns: Pick<Services, 'segmenter' | 'renderer' | 'newId'> = {
    newId: randomUUID,
    segmenter: {
      warmUp() {},
      segment: (imagePath, options) =>
        new Promise((resolve, reject) => {
          runs.push({
            ...options,
            imagePath,
            finish(objectCount = 2) {
              resolve(writeMasks(options.maskFolder, objectCount));
              return settle();
            },
            crash() {
              reject(new Error('The model crashed.'));
              return settle();
            },
          });
        }),
    },
    renderer: {
      warmUp() {},
      async render(job) {
        jobs.push(job);
        return { bytes: job.draft ? png : new Uint8Array(job.quality * 100), enlargement: 1 };
      },
    },
  };
  const app = await launchApp({ ...storage, ...standIns } as Services & TestStorage);
  await settle();

  const project = (id: string) => app.ledger.peek(id) as Project;

  async function importPhoto(): Promise<string> {
    const { projectIds } = await app.importer.importFiles([await photo()]);
    await settle();
    return projectIds[0];
  }

  return {
    ...app,
    storage,
    runs,
    jobs,
    project,
    importPhoto,
    state: (id: string) => segmentationState(project(id)),
    importLogo: async () => storage.images.importLogo(await photo()),
    filesOf: (id: string) => [...storage.disk.keys()].filter((path) => path.includes(id)),

    /** A project with two objects, open in the editor. */
    async openCutOut(): Promise<string> {
      const id = await importPhoto();
      await runs.at(-1)?.finish();
      await app.editor.open(id);
      return id;
    },
  };
}

/** Kills the app and launches it again on the same data. */
export async function restart({ storage }: Session): Promise<Session> {
  await settle();
  return launch(await storage.reopen());
}

/** Loads every project, after checking that rows and files name each other exactly. */
export async function wholeLibrary({ storage }: Session): Promise<Project[]> {
  const { projects, disk, sqlite } = storage;
  expect(new Set(disk.keys())).toEqual(await projects.referencedPaths());
  expect(sqlite.prepare('PRAGMA foreign_key_check').all()).toEqual([]);
  return Promise.all((await projects.list(1000)).map(({ id }) => projects.load(id)));
}
