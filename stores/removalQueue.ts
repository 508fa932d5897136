import { createStore } from 'zustand/vanilla';
import { failureCode } from '@/domain/failure';
import { projectFolder } from '@/domain/paths';
import type { Mask, Services } from '@/domain/ports';
import { segmentationState, type Project, type Removal } from '@/domain/project';
import { needsSmallModel } from '@/domain/subject';
import type { Ledger } from './ledger';
import { until } from './until';

/** Bounds the wait for a stage that does not paint, as in a hidden tab. */
const PAINT_MS = 500;
/** Bounds the wait for models that are still loading. */
const HEAD_START_MS = 1500;

interface RemovalState {
  /** The small model's first guess. It is only ever shown, never stored or exported. */
  rough: { projectId: string; mask: Mask } | null;
  /** The project whose first cut-out is on its way to the screen. Other heavy work waits for it. */
  hurrying: string | null;
}

export type RemovalQueue = ReturnType<typeof createRemovalQueue>;

/** Cuts out one pending project at a time. It follows the ledger, so undo and delete need no call. */
export function createRemovalQueue(
  { segmenter, files, projects: rows, newId }: Services,
  ledger: Ledger,
  openProjectId: () => string | null,
) {
  const store = createStore<RemovalState>(() => ({ rough: null, hurrying: null }));
  let current: { id: string; controller: AbortController } | null = null;

  function setRemoval(id: string, fields: Partial<Removal>): void {
    ledger.update(id, (project) => ({
      ...project,
      thumbnailPath: fields.run === 'done' ? null : project.thumbnailPath,
      removal: { ...project.removal, ...fields },
    }));
  }

  function stopHurrying(): void {
    if (store.getState().hurrying) store.setState({ hurrying: null });
  }

  async function giveWay(id: string): Promise<void> {
    if (store.getState().rough && openProjectId() === id) {
      await until(store, ({ hurrying }) => !hurrying, PAINT_MS);
    }
    stopHurrying();
    // The large model may exhaust the memory, and must not take an unstored photo with it.
    await ledger.whole(id);
  }

  async function segment(project: Project, signal: AbortSignal): Promise<Partial<Removal>> {
    // Stored first, or a run that takes the app down would be repeated at every launch.
    await ledger.flush();
    const { objects } = await segmenter.segment(project.source.previewPath, {
      maskFolder: projectFolder(project.id),
      lowMemory: needsSmallModel(project),
      signal,
      onRoughMask(mask) {
        if (!signal.aborted) store.setState({ rough: { projectId: project.id, mask } });
      },
      giveWay: () => giveWay(project.id),
    });
    if (objects.length === 0) return { run: 'failed', failure: 'noSubject' };
    return { run: 'done', objects: objects.map((object) => ({ ...object, id: newId() })) };
  }

  async function discard(id: string, { objects = [] }: Partial<Removal>): Promise<void> {
    // A mask written while its project was being deleted brings the folder back.
    if (!ledger.peek(id)) return files.remove(projectFolder(id));
    for (const { maskPath } of objects) await files.remove(maskPath);
  }

  async function run(project: Project): Promise<void> {
    const { id } = project;
    const controller = new AbortController();
    current = { id, controller };
    store.setState({ hurrying: id });
    setRemoval(id, { run: 'running', failure: null });

    const outcome = await segment(project, controller.signal).catch((error): Partial<Removal> => {
      const full = failureCode(error) === 'storageFull';
      return { run: 'failed', failure: full ? 'storageFull' : 'crashed' };
    });
    const cancelled = controller.signal.aborted;
    setRemoval(id, cancelled ? { run: 'pending' } : { ...outcome, interruptions: 0 });
    store.setState({ rough: null, hurrying: null });
    if (cancelled) await discard(id, outcome).catch(console.error);
    current = null;
    void ledger.flush();
    advance();
  }

  function advance(): void {
    if (current) {
      if (!ledger.peek(current.id)?.composition.removeBackground) current.controller.abort();
      return;
    }
    const waiting = Object.values(ledger.store.getState().projects).filter(
      (project) => project && segmentationState(project) === 'pending',
    );
    const next = waiting.find((project) => project?.id === openProjectId()) ?? waiting.at(0);
    if (next) void run(next);
  }

  ledger.store.subscribe(advance);

  return {
    store,

    /** The stage calls this once the rough cut-out is on screen. */
    roughShown: stopHurrying,

    /** Resolves when the project's first cut-out is on screen, or will not be soon. */
    headStart: (id: string): Promise<void> =>
      until(store, ({ hurrying }) => hurrying !== id, HEAD_START_MS),

    retry(id: string): void {
      if (ledger.peek(id)?.removal.run === 'failed') setRemoval(id, { run: 'pending' });
    },

    /** Pending projects go on. A run that the app did not survive is never repeated unasked. */
    async resume(): Promise<void> {
      for (const id of await rows.unfinishedIds()) {
        const project = await ledger.load(id).catch(() => null);
        if (project?.removal.run !== 'running' || current?.id === id) continue;
        const interruptions = project.removal.interruptions + 1;
        setRemoval(id, { run: 'failed', failure: 'interrupted', interruptions });
      }
      await ledger.flush();
    },
  };
}
