import { z } from 'zod';
import { MAX_NAME_LENGTH, RANGES } from '@/domain/limits';
import type { PresetStore } from '@/domain/ports';
import { json, key, sellerText, skippingDamaged, within } from './columns';
import { texts, upsert, type Database } from './database';

const side = within(RANGES.presetSide).int();

const presetRow = z.object({
  id: key,
  name: sellerText(MAX_NAME_LENGTH),
  marketplace: json(z.string()),
  width: side,
  height: side,
});

export function presetStore({ read, write }: Database): PresetStore {
  return {
    list: () =>
      read(async (sql) =>
        skippingDamaged(await sql.query('SELECT * FROM presets ORDER BY rowid'), (row) => ({
          ...presetRow.parse(row),
          builtIn: false,
        })),
      ),

    save: (preset) => write((sql) => upsert(sql, 'presets', presetRow.encode(preset))),

    projectIdsUsing: (id) =>
      read((sql) => texts(sql, 'SELECT id FROM projects WHERE preset_id = ? ORDER BY id', [id])),

    // No foreign key can do this: `preset_id` also names built-in presets, which have no rows.
    remove: (id) =>
      write(async (sql) => {
        const removed = await sql.query('DELETE FROM presets WHERE id = ? RETURNING id', [id]);
        if (removed.length === 0) return;
        for (const table of ['projects', 'profiles']) {
          const detach = `UPDATE ${table} SET preset_id = NULL, aspect = 'free' WHERE preset_id = ?`;
          await sql.query(detach, [id]);
        }
      }),
  };
}
