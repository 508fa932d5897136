// What a column may hold. A codec checks in both directions, so nothing is saved that would not load.
import { z } from 'zod';
import type { Range } from '@/domain/limits';

// Or Zod tries `new Function` at its first schema, which breaches the content security policy.
z.config({ jitless: true });

export const key = z.string().min(1);
export const instant = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
export const colour = z.string().regex(/^#([\da-f]{6}|0{8})$/i);

/** Always below the document folder. */
export const path = key.refine((text) => text.split('/').every((name) => !/^\.{0,2}$/.test(name)));

export const within = ({ min, max }: Range) => z.number().min(min).max(max);

/** Arithmetic on boxes can land a rounding error outside 0–1. */
const SLACK = 1e-6;
export const share = z
  .number()
  .min(-SLACK)
  .max(1 + SLACK);

export const flag = z.codec(z.literal([0, 1]), z.boolean(), {
  decode: (stored) => stored === 1,
  encode: (value) => (value ? 1 : 0),
});

export function json<Schema extends z.ZodType>(schema: Schema) {
  return z.codec(z.string(), schema, {
    decode(text, { issues }) {
      try {
        return JSON.parse(text) as z.input<Schema>;
      } catch {
        issues.push({ code: 'invalid_format', format: 'json', input: text });
        return z.NEVER;
      }
    },
    encode: (value) => JSON.stringify(value),
  });
}

/** Stored as a JSON string: SQLite's bindings cut text at a NUL and mangle half an emoji. */
export const sellerText = (maxLength: number) =>
  json(z.string().refine((text) => [...text].length <= maxLength));

export function skippingDamaged<Stored, Item>(
  rows: Stored[],
  parse: (row: Stored) => Item,
): Item[] {
  return rows.flatMap((row) => {
    try {
      return [parse(row)];
    } catch (error) {
      if (error instanceof z.ZodError) return [];
      throw error;
    }
  });
}
