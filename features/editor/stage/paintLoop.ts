import { failureCode } from '@/domain/failure';
import { awaitsMask } from '@/domain/subject';
import { FITTED } from '@/domain/viewport';
import { createShelf } from '@/render/shelf';
import type { SkPicture } from '@/render/skia';
import { paintMarks } from '@/render/stage/paintMarks';
import { paintWipe, recordPicture } from '@/render/stage/paintStage';
import type { App } from '@/stores/app';
import { brushInUse } from './brush';
import { composeSheet, type Sheet } from './composeSheet';
import { marksFor } from './marks';
import type { StageStore } from './stageStore';

const WIPE_MS = 600;

export type WipeDirection = 'ltr' | 'rtl' | 'none';

/**
 * Repaints at most once a frame when a store changes, outside React. Each picture goes to `show`,
 * which then owns it. Returns the function that stops the loop.
 */
export function startPaintLoop(
  app: App,
  stage: StageStore,
  wipeDirection: () => WipeDirection,
  show: (picture: SkPicture) => void,
): () => void {
  const { editor, ledger, removal, catalog, services } = app;
  const shelf = createShelf(services.files, services.fonts);
  let last: { sheet: Sheet; waiting: boolean } | null = null;
  let wipe: { before: SkPicture; startedAt: number } | null = null;
  let [stale, busy, stopped] = [false, false, false];

  function endWipe(): void {
    wipe?.before.dispose();
    wipe = null;
  }

  function forget(): void {
    endWipe();
    last?.sheet.picture.dispose();
    last = null;
  }

  async function paint(): Promise<void> {
    const { size, view } = stage.getState();
    const { projectId } = editor.store.getState();
    const project = projectId && ledger.peek(projectId);
    if (!size || !project) return;

    const sheet = await composeSheet(app, shelf, project, size, view);
    if (stopped || editor.store.getState().projectId !== projectId) return sheet.picture.dispose();

    if (last?.waiting && sheet.cutout === 'final' && wipeDirection() !== 'none') {
      endWipe();
      wipe = { before: last.sheet.picture, startedAt: performance.now() };
    } else {
      last?.sheet.picture.dispose();
    }
    last = { sheet, waiting: awaitsMask(project) };

    const { scene, projection, shapes, cutout } = sheet;
    const progress = wipe ? (performance.now() - wipe.startedAt) / WIPE_MS : 1;
    if (progress >= 1) endWipe();
    else invalidate();
    show(
      recordPicture(size, (canvas) => {
        canvas.drawPicture(sheet.picture);
        const { scale, offset } = projection;
        const rect = {
          ...offset,
          width: scene.size.width * scale,
          height: scene.size.height * scale,
        };
        if (wipe) paintWipe(canvas, wipe.before, rect, progress, wipeDirection() === 'rtl');
        paintMarks(canvas, marksFor(sheet, stage.getState(), editor.store.getState(), project));
      }),
    );
    stage.setState({ shown: { scene, projection, shapes }, cutout, failure: null });
    // The view draws the picture in the next frame, which is done when the one after it begins.
    if (cutout === 'rough') requestAnimationFrame(() => requestAnimationFrame(removal.roughShown));
  }

  function invalidate(): void {
    stale = true;
    if (busy || stopped) return;
    busy = true;
    requestAnimationFrame(async () => {
      stale = false;
      try {
        if (!stopped) await paint();
      } catch (error) {
        if (!stopped) stage.setState({ failure: failureCode(error), shown: null });
      }
      busy = false;
      if (stale) invalidate();
    });
  }

  const subscriptions = [
    ledger.store.subscribe(({ projects }, previous) => {
      const id = editor.store.getState().projectId;
      if (id && projects[id] !== previous.projects[id]) invalidate();
    }),
    removal.store.subscribe(({ rough }, previous) => rough !== previous.rough && invalidate()),
    catalog.store.subscribe(invalidate),
    editor.store.subscribe(({ projectId }, previous) => {
      if (projectId !== previous.projectId) {
        forget();
        stage.setState({ view: FITTED, shown: null, cutout: 'none', failure: null, hover: null });
      }
      invalidate();
    }),
    stage.subscribe((now, previous) => {
      const brushMoved = now.pointer !== previous.pointer && brushInUse(editor.store.getState());
      const painted = ['size', 'view', 'hover', 'guides'] as const;
      if (brushMoved || painted.some((key) => now[key] !== previous[key])) invalidate();
    }),
  ];
  invalidate();

  return () => {
    stopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    forget();
    shelf.dispose();
  };
}
