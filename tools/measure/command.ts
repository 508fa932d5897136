import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { readNumber } from '@/domain/typedInput';
import type { Range } from '@/domain/limits';

/** A mistake of the caller's, reported without a stack. */
export class UsageError extends Error {}

export function runCommand(main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    const misuse = error instanceof UsageError || error.code?.startsWith('ERR_PARSE_ARGS');
    console.error(misuse ? error.message : error);
    process.exit(misuse ? 2 : 1);
  });
}

/** npm moves to the project's root, and leaves the caller's folder in INIT_CWD. */
export const callersPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

export function numberOption(name: string, text: string, range: Range): number {
  const reading = readNumber(text, range);
  if (!reading.problem) return reading.value;
  const kind = range.step === 1 ? 'a whole number' : 'a number';
  throw new UsageError(`--${name} takes ${kind} from ${range.min} to ${range.max}, not "${text}".`);
}

export const COUNT: Range = { min: 1, max: 999, step: 1 };

export function oneOf<Name extends string>(
  what: string,
  text: string,
  names: readonly Name[],
): Name {
  const name = names.find((candidate) => candidate === text);
  if (!name) throw new UsageError(`There is no ${what} "${text}". Use: ${names.join(', ')}.`);
  return name;
}

/** A path inside the photo folder, which must be there. */
export function inPhotos(...names: string[]): string {
  const folder = process.env.PHOTOS;
  const path = join(folder ? callersPath(folder) : resolve('../shared/photos'), ...names);
  if (existsSync(path)) return path;
  throw new UsageError(
    `${path} is missing. Set PHOTOS to a folder laid out as docs/measurements.md describes.`,
  );
}

export function photosIn(...names: string[]): string[] {
  const folder = inPhotos(...names);
  return readdirSync(folder)
    .filter((name) => !name.startsWith('.') && !name.endsWith('.json'))
    .sort()
    .map((name) => join(folder, name));
}

export function markdownTable([head, ...rows]: string[][]): string {
  const widths = head.map((_, at) => Math.max(3, ...[head, ...rows].map((row) => row[at].length)));
  return [head, widths.map((width) => '-'.repeat(width)), ...rows]
    .map((row) => `| ${row.map((cell, at) => cell.padEnd(widths[at])).join(' | ')} |`)
    .join('\n');
}
