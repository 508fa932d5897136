import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from '@playwright/test';
import { openAutomated, withBrowser } from './browser';
import { COUNT, markdownTable, numberOption, oneOf, photosIn, runCommand } from './command';
import { writeContactSheet } from './eval/contactSheet';
import { mean } from './eval/scores';
import { SETS } from './eval/sets';
import { frameFiles } from './frameFiles';

const OUT = 'out/eval';

const describe = (figures: Record<string, number>): string =>
  Object.entries(figures)
    .map(([name, value]) => `${name} ${Number(value.toFixed(4))}`)
    .join(', ');

async function evaluate(page: Page, set: string, inputs: string[]): Promise<string[]> {
  const { order, score } = SETS[set];
  const scored = [];
  for (const file of await frameFiles(page, inputs, order, join(OUT, set))) {
    const figures = await score(file, set);
    scored.push({ file, figures, note: describe(figures) });
  }
  const names = Object.keys(scored[0].figures);
  scored.sort((a, b) => a.figures[names[0]] - b.figures[names[0]]);
  await writeContactSheet(scored, join(OUT, `${set}.jpg`));
  const rows = scored.map(({ file, note }) => [file.name, note]);
  writeFileSync(join(OUT, `${set}.md`), `${markdownTable([['Photo', 'Figures'], ...rows])}\n`);

  const all = scored.map(({ figures }) => figures);
  const means = names.map((name) => [name, mean(all.map((figures) => figures[name]))]);
  return [set, String(inputs.length), describe(Object.fromEntries(means))];
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { limit: { type: 'string' } },
    allowPositionals: true,
  });
  const limit = values.limit ? numberOption('limit', values.limit, COUNT) : Infinity;
  const known = Object.keys(SETS);
  const sets = (positionals.length > 0 ? positionals : known)
    .map((set) => ({
      set,
      inputs: photosIn(oneOf('set', set, known), SETS[set].images).slice(0, limit),
    }))
    .filter(({ inputs }) => inputs.length > 0);

  const rows = [['Set', 'Photos', 'Means']];
  await withBrowser(async (bench) => {
    const page = await openAutomated(bench);
    for (const { set, inputs } of sets) rows.push(await evaluate(page, set, inputs));
  });
  writeFileSync(join(OUT, 'scores.md'), `${markdownTable(rows)}\n`);
  console.log(`${markdownTable(rows)}\n\nEach set's table and contact sheet are in ${OUT}.`);
});
