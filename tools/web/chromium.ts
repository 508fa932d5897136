import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(): LaunchOptions {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder: string) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);
  if (!executablePath) throw new Error(`No browser on PATH. Install one of: ${NAMES.join(', ')}.`);
  // Machines without a GPU draw WebGL in software.
  return { executablePath, args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}
