import { boxOnCanvas } from '@/domain/framing';
import type { Point } from '@/domain/geometry';
import { sameItem } from '@/domain/items';
import type { Project } from '@/domain/project';
import { canvasToStage } from '@/domain/viewport';
import type { Marks } from '@/render/stage/paintMarks';
import type { EditorState } from '@/stores/editor';
import { brushInUse, brushWidth } from './brush';
import { outlinedShapes } from './handles';
import type { Shown, StageState } from './stageStore';

export function marksFor(
  shown: Shown,
  { hover, guides, pointer }: StageState,
  editing: EditorState,
  project: Project,
): Marks {
  const { scene, projection } = shown;
  const onStage = (point: Point): Point => canvasToStage(projection, point);
  const { placement, size } = scene;

  const outlines = outlinedShapes(shown).flatMap(({ item, points }) => {
    const strong = sameItem(item, editing.selection);
    const handles = strong || sameItem(item, hover?.item ?? null);
    // A blur over removed background is invisible, so its tool always outlines it.
    const marked = handles || item.kind === 'blurRegions';
    return marked ? [{ points: points.map(onStage), handles, strong }] : [];
  });
  const object = project.removal.objects.find(({ id }) => id === editing.highlightedObjectId);
  if (object) {
    const points = boxOnCanvas(placement, object.bbox).map(onStage);
    outlines.push({ points, handles: false, strong: true });
  }

  const shortSide = Math.min(placement.source.width, placement.source.height);
  const radius = (brushWidth(editing) * shortSide * placement.scale * projection.scale) / 2;
  return {
    outlines,
    guides: guides.map(({ axis, at }) =>
      axis === 'x'
        ? [onStage({ x: at, y: 0 }), onStage({ x: at, y: size.height })]
        : [onStage({ x: 0, y: at }), onStage({ x: size.width, y: at })],
    ),
    brush: pointer && brushInUse(editing) ? { centre: pointer, radius } : null,
  };
}
