import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const WEB_BUILD = 'dist/web';
const STAMP = 'dist/web.stamp';

const INPUTS = [
  '*.{ts,tsx,js,json}',
  '{app,assets,components,config,constants,context,domain,features,hooks,i18n}/**',
  '{patches,public,render,services,stores,tools/web}/**',
];

/** Runtimes that the app loads by address, so Metro never sees them. */
const RUNTIMES = {
  'canvaskit.wasm': 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm',
  litert: 'node_modules/@litertjs/core/wasm',
};

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const path of globSync(INPUTS, { exclude: ['**/*.test.*'] }).sort()) {
    const stats = statSync(path);
    if (stats.isFile()) hash.update(`${path} ${stats.size} ${stats.mtimeMs}\n`);
  }
  return hash.digest('hex');
}

export function buildIfStale(): void {
  const wanted = fingerprint();
  if (existsSync(WEB_BUILD) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return;

  const expo = ['node_modules/expo/bin/cli', 'export', '-p', 'web', '--output-dir', WEB_BUILD];
  execFileSync(process.execPath, expo, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 2, 2],
  });
  for (const [name, source] of Object.entries(RUNTIMES)) {
    cpSync(source, join(WEB_BUILD, name), { recursive: true });
  }
  writeFileSync(STAMP, wanted);
}
