import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import sharp from 'sharp';
import type { FrameOrder } from '@/app/automation.web';
import { limitSize, scaleBox, type Size } from '@/domain/geometry';
import { LONG_SIDE } from '@/domain/limits';
import { TRANSPARENT } from '@/domain/project';
import { inPhotos } from '@/tools/measure/command';
import type { FramedFile } from '@/tools/measure/frameFiles';
import { compareMasks, coveredShare } from './scores';

const SCORED_SIDE = 1600;
const HIDDEN_SHARE = 0.9;
const EXPORT_SIDE = 1000;

/** A set's result is each figure's mean over its photos. The first one sorts the contact sheet. */
type Figures = Record<string, number>;

interface PhotoSet {
  /** Where its photos are, below its own folder. */
  images: string;
  order: FrameOrder;
  score(file: FramedFile, set: string): Promise<Figures>;
}

const CUT_OUT: FrameOrder = {
  canvas: { width: EXPORT_SIDE, height: EXPORT_SIDE },
  format: 'png',
  frame: { canvasColor: TRANSPARENT },
};

function label<Label>(set: string, file: string, key: string): Label {
  const found = JSON.parse(readFileSync(inPhotos(set, file), 'utf8'))[key];
  if (!found) throw new Error(`${set}/${file} has no entry for ${key}.`);
  return found;
}

function greyAt(path: string, size: Size): Promise<Buffer> {
  return sharp(path)
    .resize({ ...size, fit: 'fill' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

async function scoreMask({ name, maskPath, report }: FramedFile, set: string): Promise<Figures> {
  const truthPath = inPhotos(set, 'masks', `${name}.png`);
  const size = limitSize(await sharp(truthPath).metadata(), SCORED_SIDE);
  const truth = await greyAt(truthPath, size);
  // When removal fails, the whole photo is the subject.
  const found = maskPath ? await greyAt(maskPath, size) : Buffer.alloc(truth.length, 255);
  const { iou, mae } = compareMasks(found, truth);
  return { IoU: iou, MAE: mae, 'one object': Number(report.objects.length === 1) };
}

async function scoreCount({ name, report }: FramedFile, set: string): Promise<Figures> {
  const { count } = label<{ count: number }>(set, 'counts.json', name);
  return { 'right count': Number(report.objects.length === count) };
}

async function scorePlates({ input, report }: FramedFile, set: string): Promise<Figures> {
  const plates = label<number[][]>(set, 'boxes.json', basename(input)).map(([x, y, w, h]) => ({
    x,
    y,
    w,
    h,
  }));
  const { autoOrient } = await sharp(input).metadata();
  const regions = report.regions.map(({ bbox }) => scaleBox(bbox, autoOrient));
  const others = regions.filter((region) =>
    plates.every((plate) => coveredShare(plate, [region]) === 0),
  );
  const hidden = plates.filter((plate) => coveredShare(plate, regions) >= HIDDEN_SHARE);
  return { hidden: hidden.length / plates.length, 'other regions': others.length };
}

/** Whether anything is see-through inside the photo, which an export without padding centres. */
async function hasClearPixels(exportPath: string, source: Size): Promise<boolean> {
  const scale = EXPORT_SIDE / Math.max(source.width, source.height);
  const margin = (side: number) => Math.ceil((EXPORT_SIDE - side * scale) / 2) + 1;
  const [left, top] = [margin(source.width), margin(source.height)];
  const inside = { left, top, width: EXPORT_SIDE - 2 * left, height: EXPORT_SIDE - 2 * top };
  const alpha = await sharp(exportPath)
    .ensureAlpha()
    .extract(inside)
    .extractChannel(3)
    .raw()
    .toBuffer();
  return alpha.some((value) => value < 255);
}

async function scoreFormat(
  { input, report, exportPath }: FramedFile,
  set: string,
): Promise<Figures> {
  const { source } = report;
  if (!source || !exportPath) return { 'right size': 0, 'right transparency': 0, 'no metadata': 0 };
  const expected = label<Size & { hasTransparentPixels: boolean }>(
    set,
    'expected.json',
    basename(input),
  );
  const { width, height } = limitSize(expected, LONG_SIDE.source);
  const { exif, xmp, iptc } = await sharp(exportPath).metadata();
  return {
    'right size': Number(source.width === width && source.height === height),
    'right transparency': Number(
      (await hasClearPixels(exportPath, source)) === expected.hasTransparentPixels,
    ),
    'no metadata': Number(!exif && !xmp && !iptc),
  };
}

const cutOut = (score: PhotoSet['score']): PhotoSet => ({
  images: 'images',
  order: CUT_OUT,
  score,
});
const byEye = cutOut(async ({ report }) => ({ 'cut out': Number(report.state === 'done') }));
const whole = { ...CUT_OUT, keepBackground: true, frame: { ...CUT_OUT.frame, paddingPct: 0 } };

export const SETS: Record<string, PhotoSet> = {
  cutout: cutOut(scoreMask),
  'cutout-extra': cutOut(scoreMask),
  empty: cutOut(async ({ report }) => ({
    'no subject': Number(report.error === 'No subject found'),
  })),
  multi: cutOut(scoreCount),
  phone: byEye,
  listings: byEye,
  plates: { images: '.', order: { ...whole, plates: true }, score: scorePlates },
  formats: { images: '.', order: whole, score: scoreFormat },
};
