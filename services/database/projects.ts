import { z } from 'zod';
import { Failure } from '@/domain/failure';
import type { ProjectStore } from '@/domain/ports';
import { texts, type Database, type Driver } from './database';
import { insertProject, projectRow, selectProject } from './projectRows';

const { shape } = projectRow;

/** Never fails, so that a damaged project keeps a card from which it can be deleted. */
const summaryRow = z.object({
  id: z.coerce.string(),
  updatedAt: shape.updated_at.catch(new Date(0).toISOString()),
  thumbnailPath: shape.thumbnail_path.catch(null),
  presetId: shape.preset_id.catch(null),
  aspect: shape.aspect.catch('free'),
  state: shape.segmentation_state.catch('failed'),
});

const NEWEST = `
  SELECT id, updated_at AS updatedAt, thumbnail_path AS thumbnailPath, preset_id AS presetId,
    aspect, segmentation_state AS state
  FROM projects ORDER BY updated_at DESC, id DESC LIMIT ?`;

const UNFINISHED = `
  SELECT id FROM projects WHERE removal_run IN ('pending', 'running') ORDER BY created_at, id`;

const PATHS = `
  SELECT path FROM (
    SELECT id AS project_id, source_image_path AS path FROM projects
    UNION ALL SELECT id, preview_path FROM projects
    UNION ALL SELECT id, thumbnail_path FROM projects
    UNION ALL SELECT project_id, mask_path FROM detected_objects
    UNION ALL SELECT project_id, logo_path FROM watermarks
  ) WHERE path IS NOT NULL`;

/** The project's other rows go with it, through their foreign keys. */
const deleteProject = (sql: Driver, id: string) =>
  sql.query('DELETE FROM projects WHERE id = ?', [id]);

export function projectStore({ read, write }: Database): ProjectStore {
  return {
    count: () =>
      read(async (sql) => Number((await sql.query('SELECT count(*) AS n FROM projects'))[0].n)),

    list: (limit) =>
      read(async (sql) => (await sql.query(NEWEST, [limit])).map((row) => summaryRow.parse(row))),

    load: (id) =>
      read((sql) => selectProject(sql, id)).catch((error: unknown) => {
        throw error instanceof z.ZodError ? new Failure('damagedProject', error) : error;
      }),

    save: (project) =>
      write(async (sql) => {
        await deleteProject(sql, project.id);
        await insertProject(sql, project);
      }),

    remove: (id) => write((sql) => deleteProject(sql, id)),

    unfinishedIds: () => read((sql) => texts(sql, UNFINISHED)),

    referencedPaths: (projectId) =>
      read(async (sql) => {
        const paths =
          projectId === undefined
            ? texts(sql, PATHS)
            : texts(sql, `${PATHS} AND project_id = ?`, [projectId]);
        return new Set(await paths);
      }),

    logoPaths: () =>
      read(async (sql) => new Set(await texts(sql, 'SELECT DISTINCT logo_path FROM watermarks'))),
  };
}
