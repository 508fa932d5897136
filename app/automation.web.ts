// What tools/measure calls in the page. It is loaded only when the address has `?measure`.
import { addPlates, rotateBy, setFields, setFrame } from '@/domain/edits';
import { WHOLE_PHOTO } from '@/domain/framing';
import { Failure } from '@/domain/failure';
import type { Box, Size } from '@/domain/geometry';
import { DEFAULT_COMPOSITION } from '@/domain/defaults';
import { segmentationState, TRANSPARENT } from '@/domain/project';
import type { FrameSettings, Project, SegmentationState } from '@/domain/project';
import { buildScene } from '@/domain/scene';
import { DEFAULT_SETTINGS, type Format } from '@/domain/settings';
import { subjectMaskPaths } from '@/domain/subject';
import { describeFailure } from '@/i18n';
import { drawnImage, pixelsOf } from '@/render/drawing';
import { paintScene } from '@/render/paintScene';
import { scoped } from '@/render/scope';
import { createShelf } from '@/render/shelf';
import type { App } from '@/stores/app';
import type { Launcher } from './launcher';

export interface FrameOrder {
  /** A preset's id, or a size; without it, a new project's. */
  canvas?: string | Size;
  frame?: Partial<FrameSettings>;
  format?: Format;
  rotationDeg?: number;
  keepBackground?: boolean;
  plates?: boolean;
}

export interface FrameReport {
  state: SegmentationState;
  error: string | null;
  source: Size | null;
  objects: { bbox: Box }[];
  regions: { bbox: Box }[];
}

export interface Framed {
  report: FrameReport;
  exported?: { name: string; bytes: Uint8Array };
  /** One byte for each pixel of the source. */
  matte?: Uint8Array;
}

declare global {
  interface Window {
    automation: ReturnType<typeof automate>;
  }
}

/** The export's own alpha, painted with the whole photo filling the canvas. */
async function matteOf({ services }: App, project: Project): Promise<Uint8Array> {
  const { source } = project;
  const composition = setFrame({ canvasColor: TRANSPARENT, paddingPct: 0 })(DEFAULT_COMPOSITION);
  const shelf = createShelf(services.files, services.fonts);
  try {
    const maskPaths = subjectMaskPaths(project);
    const artwork = await shelf.prepare({ source, maskPaths, composition, draft: false });
    const scene = buildScene(composition, source, source, { ...artwork, outline: WHOLE_PHOTO });
    const { data } = scoped((own) =>
      pixelsOf(own(drawnImage(source, (canvas) => paintScene(canvas, scene, artwork)))),
    );
    return new Uint8Array(data.length / 4).map((_, at) => data[4 * at + 3]);
  } finally {
    shelf.dispose();
  }
}

function automate(app: App) {
  const { catalog, editor, exporter, importer, ledger, library, services } = app;

  async function arrange(id: string, order: FrameOrder): Promise<void> {
    const { canvas, frame = {}, rotationDeg = 0, keepBackground, plates } = order;
    await editor.open(id);
    editor.edit(setFields({ removeBackground: !keepBackground }));
    editor.edit(setFrame(frame));
    editor.edit(rotateBy(rotationDeg));
    if (canvas) {
      const presetId =
        typeof canvas === 'string'
          ? canvas
          : await catalog.savePreset({ ...canvas, name: 'Size', marketplace: '' }, 'measured');
      editor.edit(setFields({ presetId }));
    }
    if (plates) {
      const { source } = await ledger.load(id);
      const boxes = (await services.plateDetector.detect(source.previewPath)).map((p) => p.bbox);
      editor.edit(addPlates(boxes, services.newId));
    }
  }

  async function deliver(id: string, format = DEFAULT_SETTINGS.defaultFormat): Promise<Framed> {
    const project = await exporter.settled(id);
    const { source, removal, composition } = project;
    const state = segmentationState(project);
    const quality = DEFAULT_SETTINGS.defaultQuality;
    const { file } = await exporter.make(id, { format, quality, withOverlays: true });
    return {
      report: {
        state,
        error: removal.failure === 'noSubject' ? 'No subject found' : removal.failure,
        source: { width: source.width, height: source.height },
        objects: removal.objects.map(({ bbox }) => ({ bbox })),
        regions: composition.blurRegions.map(({ bbox }) => ({ bbox })),
      },
      exported: file,
      matte: state === 'done' ? await matteOf(app, project) : undefined,
    };
  }

  return {
    app,

    /** Takes one file from import to export, and leaves no project behind. */
    async frame(content: File, order: FrameOrder): Promise<Framed> {
      const { projectIds, refused } = await importer.importFiles([{ name: content.name, content }]);
      const [id] = projectIds;
      if (!id) {
        const error = describeFailure(new Failure(refused[0].code));
        return { report: { state: 'failed', error, source: null, objects: [], regions: [] } };
      }
      try {
        await arrange(id, order);
        return await deliver(id, order.format);
      } finally {
        await editor.close();
        await library.remove(id);
      }
    },
  };
}

export function exposeWhenLaunched({ store }: Launcher): void {
  function expose(): void {
    const { app } = store.getState();
    if (app) window.automation = automate(app);
  }
  expose();
  store.subscribe(expose);
}
