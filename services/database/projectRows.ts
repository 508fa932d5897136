// A project as rows, and back.
import { z } from 'zod';
import { RANGES } from '@/domain/limits';
import { REMOVAL_FAILURES, RUN_STATES, segmentationState, type Project } from '@/domain/project';
import { instant, json, key, path, within } from './columns';
import { insert, type Driver } from './database';
import { arrows, blurRegions, detectedObjects, strokes, textOverlays } from './listTables';
import {
  framingColumns,
  framingFromColumns,
  framingToColumns,
  replaceWatermark,
  watermarkFromRow,
} from './styleRows';

export const projectRow = framingColumns.extend({
  id: key,
  created_at: instant,
  updated_at: instant,
  source_image_path: path,
  preview_path: path,
  source_width: z.int().positive(),
  source_height: z.int().positive(),
  thumbnail_path: path.nullable(),
  segmentation_state: z.enum([...RUN_STATES, 'off']),
  removal_run: z.enum(RUN_STATES),
  removal_failure: z.enum(REMOVAL_FAILURES).nullable(),
  removal_interruptions: z.int().nonnegative(),
  dropped_object_ids: json(z.array(key)),
  edge_refine_px: within(RANGES.edgeRefinePx),
  rotation_deg: within(RANGES.rotationDeg),
});

/** Rejects with a `ZodError` when the project is absent or any row of it is damaged. */
export async function selectProject(sql: Driver, id: string): Promise<Project> {
  const row = projectRow.parse((await sql.query('SELECT * FROM projects WHERE id = ?', [id]))[0]);
  const [watermark] = await sql.query('SELECT * FROM watermarks WHERE project_id = ?', [id]);
  return {
    id,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    source: {
      path: row.source_image_path,
      previewPath: row.preview_path,
      width: row.source_width,
      height: row.source_height,
    },
    thumbnailPath: row.thumbnail_path,
    removal: {
      run: row.removal_run,
      failure: row.removal_failure,
      interruptions: row.removal_interruptions,
      objects: (await detectedObjects.load(sql, id)).map(({ kept, ...object }) => object),
    },
    composition: {
      ...framingFromColumns(row),
      removeBackground: row.segmentation_state !== 'off',
      droppedObjectIds: row.dropped_object_ids,
      edgeRefinePx: row.edge_refine_px,
      rotationDeg: row.rotation_deg,
      watermark: watermarkFromRow(watermark),
      strokes: await strokes.load(sql, id),
      labels: await textOverlays.load(sql, id),
      arrows: await arrows.load(sql, id),
      blurRegions: await blurRegions.load(sql, id),
    },
  };
}

export async function insertProject(sql: Driver, project: Project): Promise<void> {
  const { id, source, removal, composition } = project;
  const row = projectRow.encode({
    ...framingToColumns(composition),
    id,
    created_at: project.createdAt,
    updated_at: project.updatedAt,
    source_image_path: source.path,
    preview_path: source.previewPath,
    source_width: source.width,
    source_height: source.height,
    thumbnail_path: project.thumbnailPath,
    segmentation_state: segmentationState(project),
    removal_run: removal.run,
    removal_failure: removal.failure,
    removal_interruptions: removal.interruptions,
    dropped_object_ids: composition.droppedObjectIds,
    edge_refine_px: composition.edgeRefinePx,
    rotation_deg: composition.rotationDeg,
  });
  const objects = removal.objects.map((object) => ({
    ...object,
    kept: !composition.droppedObjectIds.includes(object.id),
  }));
  await insert(sql, 'projects', [row]);
  await detectedObjects.add(sql, id, objects);
  await replaceWatermark(sql, 'project_id', id, composition.watermark);
  await strokes.add(sql, id, composition.strokes);
  await textOverlays.add(sql, id, composition.labels);
  await arrows.add(sql, id, composition.arrows);
  await blurRegions.add(sql, id, composition.blurRegions);
}
