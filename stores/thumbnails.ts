import pLimit from 'p-limit';
import { canvasSize } from '@/domain/framing';
import { limitSize } from '@/domain/geometry';
import { LONG_SIDE, RANGES } from '@/domain/limits';
import { projectFolder } from '@/domain/paths';
import type { Services } from '@/domain/ports';
import { subjectMaskPaths } from '@/domain/subject';
import type { Catalog } from './catalog';
import type { Ledger } from './ledger';

/**
 * An edit clears a project's thumbnail, and Home asks for the missing ones. So a stored thumbnail
 * is never stale, even after a kill, and none is drawn while the seller edits.
 */
export function createThumbnails(
  { renderer, images, files }: Services,
  ledger: Ledger,
  catalog: Catalog,
) {
  const inTurn = pLimit(1);

  async function draw(id: string): Promise<void> {
    const project = await ledger.load(id);
    if (project.thumbnailPath) return;
    const { source, composition } = project;
    const { presets } = catalog.store.getState();
    const canvas = canvasSize(composition, source, presets);
    const { bytes } = await renderer.render({
      source,
      maskPaths: subjectMaskPaths(project),
      composition,
      size: limitSize(canvas, LONG_SIDE.thumbnail),
      format: 'png',
      quality: RANGES.quality.max,
      draft: true,
    });
    const thumbnailPath = await images.saveThumbnail(bytes, id);

    const latest = ledger.peek(id);
    if (!latest) return files.remove(projectFolder(id));
    const stale =
      latest.composition !== composition ||
      latest.removal.objects !== project.removal.objects ||
      catalog.store.getState().presets !== presets;
    if (stale) {
      await files.remove(thumbnailPath);
      return draw(id);
    }
    ledger.update(id, (current) => ({ ...current, thumbnailPath }));
    await ledger.flush();
  }

  return {
    /** Draws the project's thumbnail if it has none. */
    ensure: (id: string): Promise<void> => inTurn(() => draw(id)),
  };
}
