import * as fc from 'fast-check';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, RANGES, type Range } from '@/domain/limits';
import {
  ARROW_HEADS,
  ASPECTS,
  BRUSHES,
  CORNER_STYLES,
  REMOVAL_FAILURES,
  RUN_STATES,
  TRANSPARENT,
  WATERMARK_POSITIONS,
  type Profile,
  type Project,
} from '@/domain/project';

const record = <T>(model: { [Key in keyof T]: fc.Arbitrary<T[Key]> }) =>
  fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<T>;
const few = <T>(item: fc.Arbitrary<T>) => fc.array(item, { maxLength: 4 });

const id = fc.uuid();
const share = fc.double({ min: 0, max: 1, noNaN: true });
const box = record({ x: share, y: share, w: share, h: share });
const file = (folder: string) => id.map((name) => `${folder}/${name}.png`);
const stepOf = ({ min, max, step }: Range) =>
  fc.integer({ min: min / step, max: max / step }).map((steps) => steps * step);
const colour = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`);
const instant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2099-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const character = fc.oneof(
  fc.constantFrom("'", '"', '\\', '\0', '\n', '?', ';', '👍', 'خ', '傷', '\ud83d'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const text = (maxLength: number) => fc.string({ unit: character, minLength: 1, maxLength });

const style = {
  presetId: fc.option(fc.constant('ebay-square')),
  frame: record({
    aspect: fc.constantFrom(...ASPECTS),
    canvasColor: fc.oneof(colour, fc.constant(TRANSPARENT)),
    paddingPct: stepOf(RANGES.paddingPct),
    cornerStyle: fc.constantFrom(...CORNER_STYLES),
    cornerRadiusPct: stepOf(RANGES.cornerRadiusPct),
  }),
  watermark: fc.option(
    record({
      logoPath: file('logos'),
      position: fc.constantFrom(...WATERMARK_POSITIONS),
      opacity: share,
      sizePct: stepOf(RANGES.watermarkSizePct),
      background: fc.oneof(colour, fc.constant('none')),
    }),
  ),
};

export const arbitraryProfile: fc.Arbitrary<Profile> = record({
  ...style,
  id,
  name: text(MAX_NAME_LENGTH),
  isDefault: fc.boolean(),
});

const composition = (objectIds: string[]) =>
  record({
    ...style,
    removeBackground: fc.boolean(),
    droppedObjectIds: fc.shuffledSubarray(objectIds, {
      maxLength: Math.max(0, objectIds.length - 1),
    }),
    edgeRefinePx: stepOf(RANGES.edgeRefinePx),
    rotationDeg: stepOf(RANGES.rotationDeg),
    strokes: few(
      record({
        brush: fc.constantFrom(...BRUSHES),
        width: fc.double({ min: 0.001, max: 0.5, noNaN: true }),
        points: fc.array(record({ x: share, y: share }), { minLength: 1 }),
      }),
    ),
    labels: few(
      record({
        id,
        text: text(MAX_LABEL_LENGTH),
        color: colour,
        sizePt: stepOf(RANGES.labelSizePt),
        x: share,
        y: share,
      }),
    ),
    arrows: few(
      record({
        id,
        x1: share,
        y1: share,
        x2: share,
        y2: share,
        color: colour,
        thicknessPx: stepOf(RANGES.arrowThicknessPx),
        head: fc.constantFrom(...ARROW_HEADS),
      }),
    ),
    blurRegions: few(
      record({
        id,
        source: fc.constantFrom('auto' as const, 'manual' as const),
        bbox: box,
        enabled: fc.boolean(),
        strength: stepOf(RANGES.blurStrength),
      }),
    ),
  });

const side = fc.integer({ min: 1, max: 6000 });

export const arbitraryProject: fc.Arbitrary<Project> = fc
  .tuple(id, fc.uniqueArray(id, { maxLength: 4 }))
  .chain(([projectId, objectIds]) => {
    const own = file(`projects/${projectId}`);
    const object = (objectId: string) =>
      record({ id: fc.constant(objectId), bbox: box, maskPath: own });
    return record({
      id: fc.constant(projectId),
      createdAt: instant,
      updatedAt: instant,
      source: record({ path: own, previewPath: own, width: side, height: side }),
      thumbnailPath: fc.option(own),
      removal: record({
        run: fc.constantFrom(...RUN_STATES),
        failure: fc.option(fc.constantFrom(...REMOVAL_FAILURES)),
        interruptions: fc.nat(3),
        objects: fc.tuple(...objectIds.map(object)),
      }),
      composition: composition(objectIds),
    });
  });
