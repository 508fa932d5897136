import { leaveOutOverlays } from '@/domain/edits';
import { exportFileName, mimeTypeOf, type ExportChoices } from '@/domain/exportFile';
import { Failure } from '@/domain/failure';
import { canvasSize } from '@/domain/framing';
import { RANGES } from '@/domain/limits';
import type { ExportedFile, Services } from '@/domain/ports';
import { segmentationState, type Project } from '@/domain/project';
import { awaitsMask, subjectMaskPaths } from '@/domain/subject';
import type { Catalog } from './catalog';
import type { Ledger } from './ledger';

export interface FinishedExport {
  file: ExportedFile;
  enlargement: number;
}

export function createExporter({ renderer }: Services, ledger: Ledger, catalog: Catalog) {
  /** An export never shows the uncut photo or the rough mask of a run that is under way. */
  function settled(id: string): Promise<Project> {
    return new Promise((resolve, reject) => {
      const stop = ledger.store.subscribe(check);
      function check(): void {
        const project = ledger.peek(id);
        if (project && awaitsMask(project)) return;
        stop();
        if (project) resolve(project);
        else reject(new Failure('missingFile'));
      }
      check();
    });
  }

  async function make(
    id: string,
    { format, quality, withOverlays }: ExportChoices,
    onProgress?: (share: number) => void,
  ): Promise<FinishedExport> {
    void ledger.flush();
    const asked = ledger.peek(id) ?? (await ledger.load(id));
    await ledger.whole(id);
    if (awaitsMask(asked)) renderer.warmUp(asked.source);

    const project = await settled(id);
    // The seller expected a cut-out. Asking again, with the failure on screen, gives the whole photo.
    if (awaitsMask(asked) && segmentationState(project) === 'failed') {
      throw new Failure(project.removal.failure === 'storageFull' ? 'storageFull' : 'notCutOut');
    }
    const { source, composition } = project;
    const { presets } = catalog.store.getState();
    const size = canvasSize(composition, source, presets);
    const { bytes, enlargement } = await renderer.render(
      {
        source,
        maskPaths: subjectMaskPaths(project),
        composition: withOverlays ? composition : leaveOutOverlays(composition),
        size,
        format,
        quality,
        draft: false,
      },
      onProgress,
    );
    const marketplace = presets.find((preset) => preset.id === composition.presetId)?.marketplace;
    const name = exportFileName(marketplace ?? '', size, format, new Date());
    return { file: { name, mimeType: mimeTypeOf(format), bytes }, enlargement };
  }

  return {
    settled,
    make,

    /** The best JPEG quality, in steps of five, whose file fits; null if none does. */
    async qualityThatFits(
      id: string,
      choices: ExportChoices,
      maxBytes: number,
    ): Promise<number | null> {
      const STEP = 5;
      let [low, high] = [RANGES.quality.min / STEP, Math.floor(choices.quality / STEP)];
      let best: number | null = null;
      while (low <= high) {
        const middle = Math.ceil((low + high) / 2);
        const { file } = await make(id, { ...choices, format: 'jpeg', quality: middle * STEP });
        if (file.bytes.length <= maxBytes) [best, low] = [middle * STEP, middle + 1];
        else high = middle - 1;
      }
      return best;
    },
  };
}
