import { DEFAULT_COMPOSITION } from '@/domain/defaults';
import { setFrame } from '@/domain/edits';
import { canvasSize, WHOLE_PHOTO } from '@/domain/framing';
import type { Size } from '@/domain/geometry';
import { shapesOf } from '@/domain/hitTest';
import { segmentationState, type Composition, type Project } from '@/domain/project';
import { buildScene } from '@/domain/scene';
import { subjectMaskPaths } from '@/domain/subject';
import { FITTED, projectionOf, type View } from '@/domain/viewport';
import type { Shelf } from '@/render/shelf';
import type { SkPicture } from '@/render/skia';
import { paintSheet, recordPicture } from '@/render/stage/paintStage';
import type { App } from '@/stores/app';
import { brushInUse } from './brush';
import type { Shown, StageState } from './stageStore';

/** The photo as it came, edge to edge. */
const UNTOUCHED: Composition = setFrame({ paddingPct: 0 })({
  ...DEFAULT_COMPOSITION,
  removeBackground: false,
  presetId: null,
});

const PHOTO_ALONE = { matte: null, edgeColours: null, blurPatches: [], outline: WHOLE_PHOTO };

export interface Sheet extends Shown, Pick<StageState, 'cutout'> {
  picture: SkPicture;
}

/** Paints the open project, with any edit in progress, as the stage shows it. */
export async function composeSheet(
  { editor, removal, catalog }: App,
  shelf: Shelf,
  saved: Project,
  stage: Size,
  view: View,
): Promise<Sheet> {
  const editing = editor.store.getState();
  const project = { ...saved, composition: editing.live ?? saved.composition };
  const { rough } = removal.store.getState();
  const running = rough?.projectId === project.id && segmentationState(project) === 'running';
  const roughMask = running ? rough.mask : null;
  const maskPaths = subjectMaskPaths(project);
  const brush = brushInUse(editing);
  const { source } = project;

  const prepared = await shelf.prepare({
    source,
    maskPaths,
    roughMask,
    composition: project.composition,
    draft: true,
    holdOutline: brush !== undefined,
  });
  const { comparing } = editing;
  const composition = comparing ? UNTOUCHED : project.composition;
  const artwork = comparing ? { ...prepared, ...PHOTO_ALONE } : prepared;

  const size = canvasSize(composition, source, catalog.store.getState().presets);
  const scene = buildScene(composition, source, size, artwork);
  const projection = projectionOf(comparing ? FITTED : view, stage, size);
  const options = { ghost: brush === 'restore', unclipped: brush !== undefined };
  return {
    scene,
    projection,
    shapes: shapesOf(scene, editing.tool === 'blur' ? composition.blurRegions : []),
    cutout: maskPaths ? 'final' : roughMask ? 'rough' : 'none',
    picture: recordPicture(stage, (canvas) =>
      paintSheet(canvas, scene, artwork, projection, options),
    ),
  };
}
