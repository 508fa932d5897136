import { setFrame, type Edit } from './edits';
import type { ExportChoices } from './exportFile';
import { TRANSPARENT, WHITE, type Project } from './project';
import type { Format } from './settings';

/** What a marketplace asks of an image. A missing field means that no rule is known. */
export interface MarketRules {
  whiteBackground?: true;
  /** The share of the frame that the item spans, in percent. */
  fill?: { min: number; max?: number };
  bans?: 'overlays' | 'watermark';
  formats?: readonly Format[];
  opaqueOnly?: true;
  maxMegabytes?: number;
}

type RuleKind =
  | 'background'
  | 'tooSmall'
  | 'tooTight'
  | 'overlays'
  | 'watermark'
  | 'format'
  | 'transparency'
  | 'fileSize';

/** A fix changes the project, or the choices for an export, or searches for a quality that fits. */
export type RuleFix = { edit: Edit } | { choices: Partial<ExportChoices> } | { maxBytes: number };

export interface BrokenRule {
  kind: RuleKind;
  /** The figure that the sentence names. */
  limit?: number;
  /** Missing when no single tap can meet the rule. */
  fix?: RuleFix;
}

export const BYTES_PER_MEGABYTE = 1_000_000;

const makeWhite = setFrame({ canvasColor: WHITE });
const fillTo = (fill: number): RuleFix => ({ edit: setFrame({ paddingPct: (100 - fill) / 2 }) });

/** `bytes` is the file's size, where it has been made. */
export function brokenRules(
  rules: MarketRules,
  { composition, removal }: Pick<Project, 'composition' | 'removal'>,
  choices: ExportChoices,
  bytes = 0,
): BrokenRule[] {
  const { frame, watermark, labels, arrows } = composition;
  const transparent = frame.canvasColor === TRANSPARENT;
  const white = frame.canvasColor === WHITE || (transparent && choices.format === 'jpeg');
  const fill = 100 - 2 * frame.paddingPct;
  const broken: BrokenRule[] = [];

  const uncut = removal.run === 'failed' && composition.strokes.length === 0;
  if (rules.whiteBackground && uncut) {
    broken.push({ kind: 'background' });
  } else if (rules.whiteBackground && !(white && composition.removeBackground)) {
    const edit: Edit = (current) => ({ ...makeWhite(current), removeBackground: true });
    broken.push({ kind: 'background', fix: { edit } });
  }
  if (rules.opaqueOnly && transparent && !white) {
    broken.push({ kind: 'transparency', fix: { edit: makeWhite } });
  }
  if (rules.fill && fill < rules.fill.min) {
    broken.push({ kind: 'tooSmall', limit: rules.fill.min, fix: fillTo(rules.fill.min) });
  }
  if (rules.fill?.max && fill > rules.fill.max) {
    broken.push({ kind: 'tooTight', limit: rules.fill.max, fix: fillTo(rules.fill.max) });
  }
  const annotated = labels.length + arrows.length > 0;
  const banned = watermark !== null || (rules.bans === 'overlays' && annotated);
  if (rules.bans && banned && choices.withOverlays) {
    broken.push({ kind: rules.bans, fix: { choices: { withOverlays: false } } });
  }
  if (rules.formats && !rules.formats.includes(choices.format)) {
    broken.push({ kind: 'format', fix: { choices: { format: 'jpeg' } } });
  }
  const maxBytes = (rules.maxMegabytes ?? Infinity) * BYTES_PER_MEGABYTE;
  if (bytes > maxBytes) {
    broken.push({ kind: 'fileSize', limit: rules.maxMegabytes, fix: { maxBytes } });
  }
  return broken;
}
