// Covers what a pointer does on the canvas: hit tests, moves, snapping and handles.
import * as fc from 'fast-check';
import { createTestStorage } from '@/services/testing';
import { arbitraryProject } from '@/services/testing/arbitraries';
import { DEFAULT_COMPOSITION, newArrow, newBlurRegion, newLabel } from './defaults';
import { dragShape, drawBlurRegion, type Drag } from './dragging';
import { WHOLE_PHOTO } from './framing';
import type { Point } from './geometry';
import { hitTest, shapesOf } from './hitTest';
import { duplicateItem } from './moving';
import type { Composition } from './project';
import { buildScene } from './scene';

const SQUARE = { width: 1000, height: 1000 };
const sceneOf = (composition: Composition, source = SQUARE, size = SQUARE) =>
  buildScene(composition, source, size, {
    outline: WHOLE_PHOTO,
    logoSize: null,
    measureLabel: ({ sizePt }) => ({ width: 4 * sizePt, height: 2 * sizePt }),
  });

// The photo lies from 100 to 900, the blur from 180 to 340, the label from (600, 650) to (800, 750).
const START: Composition = {
  ...DEFAULT_COMPOSITION,
  frame: { ...DEFAULT_COMPOSITION.frame, paddingPct: 10 },
  blurRegions: [newBlurRegion('blur', { x: 0.1, y: 0.1, w: 0.2, h: 0.2 }, 'manual')],
  arrows: [{ ...newArrow('arrow', 0), x1: 0.3, y1: 0.3, x2: 0.7, y2: 0.3 }],
  labels: [{ ...newLabel('label', 'Chip', 0), sizePt: 50, x: 0.7, y: 0.7 }],
};
const scene = sceneOf(START);
const shapes = shapesOf(scene, START.blurRegions);
const [blur, arrow, label] = shapes;
const at = (x: number, y: number): Point => ({ x, y });
const near = (values: Record<string, number>) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value)]));

function drag(
  shape: typeof blur,
  handle: number | null,
  from: Point,
  to: Point,
  constrained = false,
) {
  const { edit, guides } = dragShape(shape, handle, {
    scene,
    from,
    to,
    constrained,
    snapReach: 10,
  });
  return { ...edit(START), guides };
}

test("the pointer meets what is on top, but the selection's handles first", () => {
  const meet = (point: Point, selection = label.item) => hitTest(shapes, point, 30, selection);
  expect(meet(at(220, 240))).toEqual({ item: blur.item, handle: null });
  expect(meet(at(338, 325))).toEqual({ item: arrow.item, handle: null });
  expect(meet(at(338, 325), blur.item)).toEqual({ item: blur.item, handle: 2 });
  expect(meet(at(710, 310))).toEqual({ item: arrow.item, handle: 1 });
  expect(meet(at(50, 950))).toBeNull();
});

test('a finger wider than a label still takes its body', () => {
  expect(hitTest(shapes, at(700, 700), 200, label.item)).toEqual({
    item: label.item,
    handle: null,
  });
});

test('a label snaps to the centre line and to the padding', () => {
  const { labels, guides } = drag(label, null, at(700, 700), at(506, 845));
  expect(labels[0]).toMatchObject(near({ x: 0.5, y: 0.85 }));
  expect(guides).toEqual([
    { axis: 'x', at: 500 },
    { axis: 'y', at: 900 },
  ]);
});

test('Shift holds a move to one axis, and an arrow to 45° even at the edge', () => {
  expect(drag(label, null, at(700, 700), at(300, 740), true).labels[0]).toMatchObject(
    near({ x: 0.3, y: 0.7 }),
  );
  expect(drag(arrow, 1, at(700, 300), at(900, -250), true).arrows[0]).toMatchObject(
    near({ x2: 0.6, y2: 0 }),
  );
});

test('things stop at the edge with their shape intact', () => {
  const away = [at(0, 0), at(5000, -5000)] as const;
  expect(drag(label, null, ...away).labels[0]).toMatchObject(near({ x: 0.9, y: 0.05 }));
  expect(drag(arrow, null, ...away).arrows[0]).toMatchObject(
    near({ x1: 0.6, x2: 1, y1: 0, y2: 0 }),
  );
  expect(drag(blur, null, ...away).blurRegions[0].bbox).toEqual(
    near({ x: 0.8, y: 0, w: 0.2, h: 0.2 }),
  );
});

test('corners resize a label and a blur', () => {
  expect(drag(label, 2, at(800, 750), at(900, 800)).labels[0].sizePt).toBe(100);
  expect(drag(blur, 2, at(340, 340), at(500, 100)).blurRegions[0].bbox).toEqual(
    near({ x: 0.1, y: 0, w: 0.4, h: 0.1 }),
  );
});

test('a drawn region is in the turned photo, and a tap draws none', () => {
  const turned = sceneOf({ ...START, rotationDeg: 90 });
  const draw = (to: Point) =>
    drawBlurRegion('new', {
      scene: turned,
      from: at(100, 100),
      to,
      constrained: false,
      snapReach: 0,
    })(START).blurRegions;
  expect(draw(at(500, 300))[1].bbox).toEqual(near({ x: 0, y: 0.5, w: 0.25, h: 0.5 }));
  expect(draw(at(101, 101))).toHaveLength(1);
});

test('a copy lands a step towards the middle', () => {
  const { labels } = duplicateItem(scene, label.item, at(700, 700), 'copy')(START);
  expect(labels).toMatchObject([START.labels[0], { id: 'copy', ...near({ x: 0.66, y: 0.66 }) }]);
});

test('whatever is dragged, however far, can be saved', async () => {
  const { projects } = await createTestStorage();
  const side = fc.integer({ min: 100, max: 8000 });
  const coordinate = fc.oneof(
    fc.double({ min: -2e4, max: 2e4, noNaN: true }),
    fc.integer({ min: -2e4, max: 2e4 }),
  );
  const gesture = fc.tuple(
    fc.nat(),
    fc.nat(5),
    fc.record({ x: coordinate, y: coordinate }),
    fc.boolean(),
  );
  const size = fc.record({ width: side, height: side });
  const property = fc.asyncProperty(
    arbitraryProject,
    size,
    fc.array(gesture, { maxLength: 20 }),
    async (project, canvas, gestures) => {
      let composition = { ...project.composition, blurRegions: START.blurRegions };
      for (const [pick, grip, to, constrained] of gestures) {
        const now = sceneOf(composition, project.source, canvas);
        const all = shapesOf(now, composition.blurRegions);
        const shape = all[pick % all.length];
        const handle = grip < shape.points.length ? grip : null;
        const move: Drag = {
          scene: now,
          from: shape.points[handle ?? 0],
          to,
          constrained,
          snapReach: 10,
        };
        const edit =
          grip === 5 ? drawBlurRegion(`drawn${pick}`, move) : dragShape(shape, handle, move).edit;
        composition = edit(composition);
      }
      await expect(projects.save({ ...project, composition })).resolves.toBeUndefined();
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 300 });
});
