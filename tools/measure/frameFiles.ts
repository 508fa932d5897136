import { mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { extname, join, parse } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Framed, FrameOrder, FrameReport } from '@/app/automation.web';
import { frameInPage } from './browser';
import { UsageError } from './command';

export interface FramedFile {
  input: string;
  name: string;
  report: FrameReport;
  exportPath?: string;
  maskPath?: string;
}

const ENDINGS = ['.json', '.mask.png', '.png', '.jpg', '.webp'];

const NOT_A_FILE: Framed = {
  report: { state: 'failed', error: 'This is not a file.', source: null, objects: [], regions: [] },
};

const outputsOf = (input: string, folder: string) =>
  ENDINGS.map((ending) => join(folder, parse(input).name + ending));

export function refuseOverwrites(inputs: string[], folder: string): void {
  const taken = new Set(inputs);
  for (const output of inputs.flatMap((input) => outputsOf(input, folder))) {
    if (taken.has(output)) {
      throw new UsageError(
        `${output} would be overwritten. Give each file its own stem, and --out a folder apart.`,
      );
    }
    taken.add(output);
  }
}

async function frameFile(
  page: Page,
  input: string,
  order: FrameOrder,
  folder: string,
): Promise<FramedFile> {
  const isFile = statSync(input, { throwIfNoEntry: false })?.isFile();
  const { report, exported, matte } = isFile ? await frameInPage(page, input, order) : NOT_A_FILE;
  const { name } = parse(input);
  const stem = join(folder, name);
  const framed: FramedFile = { input, name, report };

  // An earlier run's files must not pass for this one's.
  for (const output of outputsOf(input, folder)) rmSync(output, { force: true });
  if (exported) {
    framed.exportPath = stem + extname(exported.name);
    writeFileSync(framed.exportPath, exported.bytes);
  }
  if (matte && report.source) {
    framed.maskPath = `${stem}.mask.png`;
    const raw = { ...report.source, channels: 1 } as const;
    await sharp(matte, { raw }).toColourspace('b-w').png().toFile(framed.maskPath);
  }
  writeFileSync(`${stem}.json`, `${JSON.stringify(report, null, 2)}\n`);
  console.error(`${name}: ${report.error ?? report.state}`);
  return framed;
}

export async function frameFiles(
  page: Page,
  inputs: string[],
  order: FrameOrder,
  folder: string,
): Promise<FramedFile[]> {
  mkdirSync(folder, { recursive: true });
  const framed = [];
  for (const input of inputs) framed.push(await frameFile(page, input, order, folder));
  return framed;
}
