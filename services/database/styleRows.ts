// The frame and the watermark, which projects and profiles both have.
import { z } from 'zod';
import { RANGES } from '@/domain/limits';
import {
  ASPECTS,
  CORNER_STYLES,
  WATERMARK_POSITIONS,
  type FrameSettings,
  type Watermark,
} from '@/domain/project';
import { colour, key, path, share, within } from './columns';
import { insert, type Driver, type Row } from './database';

export const framingColumns = z.object({
  preset_id: key.nullable(),
  aspect: z.enum(ASPECTS),
  canvas_color: colour,
  padding_pct: within(RANGES.paddingPct),
  corner_style: z.enum(CORNER_STYLES),
  corner_radius_pct: within(RANGES.cornerRadiusPct),
});
type FramingColumns = z.infer<typeof framingColumns>;

interface Framing {
  presetId: string | null;
  frame: FrameSettings;
}

export function framingToColumns({ presetId, frame }: Framing): FramingColumns {
  return {
    preset_id: presetId,
    aspect: frame.aspect,
    canvas_color: frame.canvasColor,
    padding_pct: frame.paddingPct,
    corner_style: frame.cornerStyle,
    corner_radius_pct: frame.cornerRadiusPct,
  };
}

export function framingFromColumns(row: FramingColumns): Framing {
  return {
    presetId: row.preset_id,
    frame: {
      aspect: row.aspect,
      canvasColor: row.canvas_color,
      paddingPct: row.padding_pct,
      cornerStyle: row.corner_style,
      cornerRadiusPct: row.corner_radius_pct,
    },
  };
}

const watermarkRow = z.object({
  logo_path: path,
  position: z.enum(WATERMARK_POSITIONS),
  opacity: share,
  size_pct: within(RANGES.watermarkSizePct),
  background: z.literal('none').or(colour),
});

export function watermarkFromRow(row: Row | undefined): Watermark | null {
  if (!row) return null;
  const { logo_path, size_pct, ...rest } = watermarkRow.parse(row);
  return { ...rest, logoPath: logo_path, sizePct: size_pct };
}

export async function replaceWatermark(
  sql: Driver,
  owner: 'project_id' | 'profile_id',
  id: string,
  watermark: Watermark | null,
): Promise<void> {
  await sql.query(`DELETE FROM watermarks WHERE ${owner} = ?`, [id]);
  if (!watermark) return;
  const { logoPath, sizePct, ...rest } = watermark;
  const row = watermarkRow.encode({ ...rest, logo_path: logoPath, size_pct: sizePct });
  await insert(sql, 'watermarks', [{ [owner]: id, ...row }]);
}
