import { Failure } from '@/domain/failure';
import type { Database } from './database';

/** Migration N is the Nth entry. Released ones never change; a new schema appends another. */
const MIGRATIONS = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    source_image_path TEXT NOT NULL,
    preview_path TEXT NOT NULL,
    source_width INTEGER NOT NULL,
    source_height INTEGER NOT NULL,
    thumbnail_path TEXT,
    segmentation_state TEXT NOT NULL,
    removal_run TEXT NOT NULL,
    removal_failure TEXT,
    removal_interruptions INTEGER NOT NULL,
    dropped_object_ids TEXT NOT NULL,
    edge_refine_px REAL NOT NULL,
    rotation_deg REAL NOT NULL,
    preset_id TEXT,
    aspect TEXT NOT NULL,
    canvas_color TEXT NOT NULL,
    padding_pct REAL NOT NULL,
    corner_style TEXT NOT NULL,
    corner_radius_pct REAL NOT NULL
  );
  CREATE INDEX projects_by_edit ON projects (updated_at, id);
  CREATE INDEX projects_by_run ON projects (removal_run);

  CREATE TABLE detected_objects (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    id TEXT NOT NULL,
    x REAL NOT NULL, y REAL NOT NULL, w REAL NOT NULL, h REAL NOT NULL,
    mask_path TEXT NOT NULL,
    kept INTEGER NOT NULL,
    PRIMARY KEY (project_id, ordinal)
  );

  CREATE TABLE text_overlays (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    id TEXT NOT NULL,
    text TEXT NOT NULL,
    color TEXT NOT NULL,
    size_pt REAL NOT NULL,
    x REAL NOT NULL, y REAL NOT NULL,
    PRIMARY KEY (project_id, ordinal)
  );

  CREATE TABLE arrows (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    id TEXT NOT NULL,
    x1 REAL NOT NULL, y1 REAL NOT NULL, x2 REAL NOT NULL, y2 REAL NOT NULL,
    color TEXT NOT NULL,
    thickness_px REAL NOT NULL,
    head TEXT NOT NULL,
    PRIMARY KEY (project_id, ordinal)
  );

  CREATE TABLE blur_regions (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    id TEXT NOT NULL,
    source TEXT NOT NULL,
    x REAL NOT NULL, y REAL NOT NULL, w REAL NOT NULL, h REAL NOT NULL,
    enabled INTEGER NOT NULL,
    strength INTEGER NOT NULL,
    PRIMARY KEY (project_id, ordinal)
  );

  CREATE TABLE strokes (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    brush TEXT NOT NULL,
    width REAL NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (project_id, ordinal)
  );

  CREATE TABLE presets (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    marketplace TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL
  );

  CREATE TABLE profiles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    is_default INTEGER NOT NULL,
    preset_id TEXT,
    aspect TEXT NOT NULL,
    canvas_color TEXT NOT NULL,
    padding_pct REAL NOT NULL,
    corner_style TEXT NOT NULL,
    corner_radius_pct REAL NOT NULL
  );
  CREATE UNIQUE INDEX one_default_profile ON profiles (is_default) WHERE is_default = 1;

  CREATE TABLE watermarks (
    project_id TEXT UNIQUE REFERENCES projects ON DELETE CASCADE,
    profile_id TEXT UNIQUE REFERENCES profiles ON DELETE CASCADE,
    logo_path TEXT NOT NULL,
    position TEXT NOT NULL,
    opacity REAL NOT NULL,
    size_pct REAL NOT NULL,
    background TEXT NOT NULL,
    CHECK ((project_id IS NULL) <> (profile_id IS NULL))
  );
  `,
];

export async function migrate(database: Database): Promise<void> {
  const [row] = await database.read((sql) => sql.query('PRAGMA user_version'));
  const stored = Number(row.user_version);
  if (stored > MIGRATIONS.length) throw new Failure('newerLibrary');
  for (let done = stored; done < MIGRATIONS.length; done++) {
    await database.write((sql) =>
      sql.exec(`${MIGRATIONS[done]} PRAGMA user_version = ${done + 1}`),
    );
  }
}
