import { parseArgs } from 'node:util';
import type { FrameOrder } from '@/app/automation.web';
import { BUILT_IN_PRESETS } from '@/config/presets';
import type { Size } from '@/domain/geometry';
import { RANGES } from '@/domain/limits';
import { TRANSPARENT, type Colour, type FrameSettings } from '@/domain/project';
import { FORMATS } from '@/domain/settings';
import { callersPath, numberOption, oneOf, UsageError } from './command';

const USAGE = `Usage: npm run -s frame -- [--preset ID | --size WxH] [--padding PCT] [--canvas '#RRGGBBAA']
  [--format png|jpeg|webp] [--rotate DEG] [--no-removal] [--plates] --out DIR FILE...`;

const TEXT = { type: 'string' } as const;
const FLAG = { type: 'boolean' } as const;
const OPTIONS = {
  preset: TEXT,
  size: TEXT,
  padding: TEXT,
  canvas: TEXT,
  format: TEXT,
  rotate: TEXT,
  out: TEXT,
  'no-removal': FLAG,
  plates: FLAG,
};

const TURNS = { ...RANGES.rotationDeg, min: -720, max: 720 };

function sizeOption(text: string): Size {
  const sides = text.split(/[x×]/i);
  if (sides.length !== 2) throw new UsageError(`--size takes WxH, not "${text}".`);
  const [width, height] = sides.map((side) => numberOption('size', side, RANGES.presetSide));
  return { width, height };
}

/** A canvas is clear at alpha 0, and opaque at any other. */
function canvasOption(text: string): Colour {
  const [, colour, alpha] = /^#?([\dA-F]{6})([\dA-F]{2})?$/.exec(text.toUpperCase()) ?? [];
  if (!colour) throw new UsageError(`--canvas takes #RRGGBB or #RRGGBBAA, not "${text}".`);
  return alpha === '00' ? TRANSPARENT : `#${colour}`;
}

/** `parseArgs` would take the −90 of `--rotate -90` for an option. */
function joinNegatives(args: string[]): string[] {
  const isNegative = (arg = '') => /^-[\d.]/.test(arg);
  return args.flatMap((arg, at) => {
    if (isNegative(arg)) return [];
    return isNegative(args[at + 1]) ? `${arg}=${args[at + 1]}` : arg;
  });
}

export function readFrameOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args: joinNegatives(args),
    options: OPTIONS,
    allowPositionals: true,
  });
  const { preset, size, padding, canvas, format, rotate, out, plates } = values;
  if (!out || positionals.length === 0 || (preset && size)) throw new UsageError(USAGE);

  const frame: Partial<FrameSettings> = {};
  if (padding) frame.paddingPct = numberOption('padding', padding, RANGES.paddingPct);
  if (canvas) frame.canvasColor = canvasOption(canvas);
  const order: FrameOrder = { frame, plates, keepBackground: values['no-removal'] };
  if (preset)
    order.canvas = oneOf(
      'preset',
      preset,
      BUILT_IN_PRESETS.map(({ id }) => id),
    );
  if (size) order.canvas = sizeOption(size);
  if (format) order.format = oneOf('format', format, FORMATS);
  if (rotate) order.rotationDeg = numberOption('rotate', rotate, TURNS);
  return { order, inputs: positionals.map(callersPath), folder: callersPath(out) };
}
