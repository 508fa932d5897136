import { MAX_NAME_LENGTH, type Range } from './limits';
import type { Colour } from './project';

export type InputProblem =
  | { code: 'required' | 'notANumber' | 'ambiguousNumber' | 'notWhole' | 'notAColour' }
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'tooLong'; max: number };

export type Reading<Value> = { value: Value; problem?: never } | { problem: InputProblem };

const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const SPACES_AND_DIRECTION_MARKS = /[\s\u200B-\u200F\u202A-\u202E\u2066-\u2069\u061C]/g;

/** Plain ASCII for the digits, signs and separators of any of the app's languages. */
function westernize(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SPACES_AND_DIRECTION_MARKS, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2212\u2010-\u2014\u30FC]/g, '-')
    .replace(/[,\u060C\u066B\u3002]/g, '.')
    .replace(/['\u2019\u066C]/g, '');
}

export function readNumber(text: string, { min, max, step }: Range): Reading<number> {
  let plain = westernize(text).replace(/(px|pt|°|%|\u066A)$/i, '');
  if (!plain) return { problem: { code: 'required' } };

  if (/^[+-]?[1-9]\d{0,2}\.\d{3}$/.test(plain) && max >= 1000) {
    // "1.200" and "1,200" can only mean 1200 where 1.2 is out of range.
    if (Number(plain) >= min) return { problem: { code: 'ambiguousNumber' } };
    plain = plain.replace('.', '');
  }
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain)) return { problem: { code: 'notANumber' } };

  const value = Number(plain);
  if (value < min || value > max) return { problem: { code: 'outOfRange', min, max } };
  if (step === 1 && !Number.isInteger(value)) return { problem: { code: 'notWhole' } };
  // Adding zero turns −0 into 0.
  return { value: Math.round(value / step) * step + 0 };
}

export function readText(text: string, max = MAX_NAME_LENGTH): Reading<string> {
  const value = text.trim();
  if (!value) return { problem: { code: 'required' } };
  return [...value].length > max ? { problem: { code: 'tooLong', max } } : { value };
}

export function readColour(text: string): Reading<Colour> {
  const digits = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(westernize(text).toUpperCase())?.[1];
  if (!digits) return { problem: { code: 'notAColour' } };
  return { value: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}` };
}
