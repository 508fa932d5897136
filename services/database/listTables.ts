// The tables that each hold one of a project's ordered lists.
import { z } from 'zod';
import { MAX_LABEL_LENGTH, RANGES } from '@/domain/limits';
import {
  ARROW_HEADS,
  BRUSHES,
  type Arrow,
  type BlurRegion,
  type DetectedObject,
  type Stroke,
  type TextOverlay,
} from '@/domain/project';
import { colour, flag, json, key, path, sellerText, share, within } from './columns';
import { insert, type Driver, type Row } from './database';

function listTable<Columns, Item>(
  table: string,
  columns: z.ZodType<Columns, Row>,
  fromColumns: (row: Columns) => Item,
  toColumns: (item: Item) => Columns,
) {
  return {
    async load(sql: Driver, projectId: string): Promise<Item[]> {
      const statement = `SELECT * FROM ${table} WHERE project_id = ? ORDER BY ordinal`;
      const rows = await sql.query(statement, [projectId]);
      return rows.map((row) => fromColumns(columns.parse(row)));
    },
    add(sql: Driver, projectId: string, items: Item[]): Promise<void> {
      const rows = items.map((item, ordinal) => ({
        project_id: projectId,
        ordinal,
        ...columns.encode(toColumns(item)),
      }));
      return insert(sql, table, rows);
    },
  };
}

const box = { x: share, y: share, w: share, h: share };

export const detectedObjects = listTable(
  'detected_objects',
  z.object({ id: key, ...box, mask_path: path, kept: flag }),
  ({ id, mask_path, kept, ...bbox }): DetectedObject & { kept: boolean } => ({
    id,
    bbox,
    maskPath: mask_path,
    kept,
  }),
  ({ id, bbox, maskPath, kept }) => ({ id, ...bbox, mask_path: maskPath, kept }),
);

export const textOverlays = listTable(
  'text_overlays',
  z.object({
    id: key,
    text: sellerText(MAX_LABEL_LENGTH),
    color: colour,
    size_pt: within(RANGES.labelSizePt),
    x: share,
    y: share,
  }),
  ({ size_pt, ...rest }): TextOverlay => ({ ...rest, sizePt: size_pt }),
  ({ sizePt, ...rest }) => ({ ...rest, size_pt: sizePt }),
);

export const arrows = listTable(
  'arrows',
  z.object({
    id: key,
    x1: share,
    y1: share,
    x2: share,
    y2: share,
    color: colour,
    thickness_px: within(RANGES.arrowThicknessPx),
    head: z.enum(ARROW_HEADS),
  }),
  ({ thickness_px, ...rest }): Arrow => ({ ...rest, thicknessPx: thickness_px }),
  ({ thicknessPx, ...rest }) => ({ ...rest, thickness_px: thicknessPx }),
);

export const blurRegions = listTable(
  'blur_regions',
  z.object({
    id: key,
    source: z.enum(['auto', 'manual']),
    ...box,
    enabled: flag,
    strength: within(RANGES.blurStrength),
  }),
  ({ x, y, w, h, ...rest }): BlurRegion => ({ ...rest, bbox: { x, y, w, h } }),
  ({ bbox, ...rest }) => ({ ...rest, ...bbox }),
);

export const strokes = listTable(
  'strokes',
  z.object({
    brush: z.enum(BRUSHES),
    width: z.number().positive(),
    // A stroke may run past the photo's edge.
    points: json(z.array(z.tuple([z.number(), z.number()]))),
  }),
  ({ points, ...rest }): Stroke => ({ ...rest, points: points.map(([x, y]) => ({ x, y })) }),
  ({ points, ...rest }) => ({
    ...rest,
    points: points.map(({ x, y }): [number, number] => [x, y]),
  }),
);
