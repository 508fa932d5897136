import { MARKET_RULES } from '@/config/marketRules';
import { sampleProject } from '@/services/testing/samples';
import { DEFAULT_COMPOSITION } from './defaults';
import { setFrame } from './edits';
import type { ExportChoices } from './exportFile';
import { TRANSPARENT, type Composition } from './project';
import { brokenRules, type MarketRules } from './rules';

const JPEG: ExportChoices = { format: 'jpeg', quality: 90, withOverlays: true };
const { removal } = sampleProject();
const kinds = (rules: MarketRules, composition: Composition, choices: ExportChoices, bytes = 0) =>
  brokenRules(rules, { composition, removal }, choices, bytes).map(({ kind }) => kind);
const clear = setFrame({ canvasColor: TRANSPARENT });

test("a new project meets Amazon's rules", () => {
  expect(kinds(MARKET_RULES['amazon-main']!, DEFAULT_COMPOSITION, JPEG)).toEqual([]);
});

test('a transparent canvas counts as white in a JPEG only', () => {
  const rules: MarketRules = { whiteBackground: true, opaqueOnly: true };
  expect(kinds(rules, clear(DEFAULT_COMPOSITION), JPEG)).toEqual([]);
  expect(kinds(rules, clear(DEFAULT_COMPOSITION), { ...JPEG, format: 'png' })).toEqual([
    'background',
    'transparency',
  ]);
});

test('a photo whose removal failed is not on white, until the seller erases by hand', () => {
  const failed = { ...removal, run: 'failed' as const };
  const broken = (composition: Composition) =>
    brokenRules({ whiteBackground: true }, { composition, removal: failed }, JPEG);
  expect(broken(DEFAULT_COMPOSITION)).toEqual([{ kind: 'background' }]);
  expect(broken({ ...DEFAULT_COMPOSITION, strokes: sampleProject().composition.strokes })).toEqual(
    [],
  );
});

test('a ban on watermarks allows labels, and a size limit is inclusive', () => {
  const labelled = { ...sampleProject().composition, watermark: null };
  expect(kinds({ bans: 'watermark', maxMegabytes: 1 }, labelled, JPEG, 1e6)).toEqual([]);
  expect(kinds({ bans: 'overlays', maxMegabytes: 1 }, labelled, JPEG, 1e6 + 1)).toEqual([
    'overlays',
    'fileSize',
  ]);
});

test.each(Object.entries(MARKET_RULES))("%s's fixes satisfy all its rules", (_, rules = {}) => {
  for (const paddingPct of [0, 40]) {
    let composition = setFrame({ paddingPct })(clear(sampleProject().composition));
    let choices: ExportChoices = { ...JPEG, format: 'webp' };
    for (const { fix } of brokenRules(rules, { composition, removal }, choices)) {
      if (fix && 'edit' in fix) composition = fix.edit(composition);
      if (fix && 'choices' in fix) choices = { ...choices, ...fix.choices };
    }
    expect(kinds(rules, composition, choices)).toEqual([]);
  }
});
