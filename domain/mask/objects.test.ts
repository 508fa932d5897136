import { crediblePieces, groupObjects, VISIBLE } from './objects';
import { findPieces } from './pieces';
import { paintMask } from './testing/paintMask';

const ITEM = { x: 0, y: 0, w: 50, h: 50 };
const EVERYWHERE = paintMask(25, { x: 0, y: 0, w: 25, h: 25 });
const NOWHERE = paintMask(25);
const square = (side, value = 255) => ({ x: 60, y: 60, w: side, h: side, value });
const objectsOf = (mask) => groupObjects(findPieces(mask, VISIBLE), mask);

test.each([
  ['drops a speck', square(5), EVERYWHERE, 1],
  ['drops haze', square(30, 150), EVERYWHERE, 1],
  ['drops a small piece that the rough model does not see', square(15), NOWHERE, 1],
  ['keeps a small item that both models see', square(15), EVERYWHERE, 2],
  ['keeps a large item that only the fine model sees', square(35), NOWHERE, 2],
])('%s', (_, second, rough, count) => {
  expect(crediblePieces(paintMask(100, ITEM, second), rough)).toHaveLength(count);
});

test('gives boxes from 0 to 1, the largest object first', () => {
  const objects = objectsOf(paintMask(100, { ...ITEM, w: 10 }, square(40)));
  expect(objects.map((object) => object.bbox)).toEqual([
    { x: 0.6, y: 0.6, w: 0.4, h: 0.4 },
    { x: 0, y: 0, w: 0.1, h: 0.5 },
  ]);
});

test('a loose part inside an item belongs to it', () => {
  const hole = { x: 10, y: 10, w: 30, h: 30, value: 0 };
  expect(objectsOf(paintMask(100, ITEM, hole, { x: 20, y: 20, w: 10, h: 10 }))).toHaveLength(1);
});

test('a hundred beads make twelve objects, and none is lost', () => {
  const beads = Array.from({ length: 100 }, (_, i) => ({
    x: (i % 10) * 10,
    y: Math.floor(i / 10) * 10,
    w: 5,
    h: 5,
  }));
  const objects = objectsOf(paintMask(100, ...beads));
  expect(objects).toHaveLength(12);
  expect(objects.flatMap((object) => object.runs)).toHaveLength(500);
});
