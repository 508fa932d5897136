import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { ProfileStore } from '@/domain/ports';
import { flag, key, sellerText, skippingDamaged } from './columns';
import { upsert, type Database } from './database';
import {
  framingColumns,
  framingFromColumns,
  framingToColumns,
  replaceWatermark,
  watermarkFromRow,
} from './styleRows';

const profileRow = framingColumns.extend({
  id: key,
  name: sellerText(MAX_NAME_LENGTH),
  is_default: flag,
});

const ALL = `
  SELECT profiles.*, watermarks.* FROM profiles
  LEFT JOIN watermarks ON profile_id = id ORDER BY profiles.rowid`;

export function profileStore({ read, write }: Database): ProfileStore {
  return {
    list: () =>
      read(async (sql) =>
        skippingDamaged(await sql.query(ALL), (stored) => {
          const row = profileRow.parse(stored);
          return {
            ...framingFromColumns(row),
            id: row.id,
            name: row.name,
            isDefault: row.is_default,
            watermark: watermarkFromRow(stored.profile_id === null ? undefined : stored),
          };
        }),
      ),

    save: (profile) =>
      write(async (sql) => {
        const { id, name, isDefault, watermark } = profile;
        const columns = { ...framingToColumns(profile), id, name, is_default: isDefault };
        if (isDefault) await sql.query('UPDATE profiles SET is_default = 0 WHERE is_default = 1');
        await upsert(sql, 'profiles', profileRow.encode(columns));
        await replaceWatermark(sql, 'profile_id', id, watermark);
      }),

    remove: (id) => write((sql) => sql.query('DELETE FROM profiles WHERE id = ?', [id])),
  };
}
