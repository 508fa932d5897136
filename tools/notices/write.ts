// Writes the notices that Settings shows, from the packages that the three bundles really hold.
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EMBEDDED, standardText, type Work } from './embedded';

const OUTPUT = 'features/settings/notices.json';
const PACKAGE_FOLDER = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

const readJson = <Shape>(path: string): Shape => JSON.parse(readFileSync(path, 'utf8')) as Shape;

function bundledFolders(): string[] {
  const folder = mkdtempSync(join(tmpdir(), 'notices-'));
  try {
    const options = ['--source-maps', '--no-bytecode', '--output-dir', folder];
    execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export', ...options], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    return globSync(join(folder, '**/*.map'))
      .flatMap((path) => readJson<{ sections: { map: { sources: string[] } }[] }>(path).sections)
      .flatMap(({ map }) => map.sources)
      .flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? []);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function describe(folder: string): Work {
  const { name, license, author } = readJson<{
    name: string;
    license: string;
    author?: string | { name: string };
  }>(join(folder, 'package.json'));
  const texts = readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'));
  if (texts.length > 0) return { name, licence: license, text: texts.join('\n\n') };
  const holder = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  const copyright = `Copyright (c) ${holder || `the authors of ${name}`}`;
  return { name, licence: license, text: `${copyright}\n\n${standardText(license)}` };
}

/** Joins hard-wrapped lines, which would be ragged on a phone. */
const reflow = (text: string): string =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

// A dependency can be native code or a runtime alone, and so in no bundle.
const declared = Object.keys(readJson<{ dependencies: object }>('package.json').dependencies);
const folders = new Set([...declared.map((name) => `node_modules/${name}`), ...bundledFolders()]);
const works = [...EMBEDDED, ...[...folders].sort().map(describe)];

const notices = [...Map.groupBy(works, ({ text }) => reflow(text))].map(([text, sharing]) => ({
  works: [...new Set(sharing.map(({ name }) => name))],
  licence: sharing[0].licence,
  text,
}));
writeFileSync(OUTPUT, `${JSON.stringify(notices, null, 2)}\n`);
