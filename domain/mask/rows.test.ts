import { findPieces } from './pieces';
import { partRows } from './rows';
import { paintMask } from './testing/paintMask';

const LEFT = { x: 10, y: 10, w: 20, h: 40 };
const RIGHT = { x: 50, y: 10, w: 30, h: 40 };
const MAT = { x: 5, y: 50, w: 80, h: 4, value: 120 };

function partedBoxes(...boxes) {
  const mask = paintMask(100, ...boxes);
  return partRows(findPieces(mask, 0.15), mask).map((piece) => piece.box);
}

test('parts items on a doubtful mat, and shares the mat out', () => {
  expect(partedBoxes(LEFT, RIGHT, MAT)).toEqual([
    { x: 40, y: 10, w: 45, h: 44 },
    { x: 5, y: 10, w: 35, h: 44 },
  ]);
});

test.each([
  ['a confident link', [LEFT, RIGHT, { ...MAT, value: 255 }]],
  ['a mostly doubtful item', [{ x: 0, y: 0, w: 100, h: 80, value: 150 }, LEFT, RIGHT]],
  ['parts above one another', [LEFT, MAT, { ...LEFT, y: 54 }]],
  ['a small part', [RIGHT, MAT, { x: 10, y: 40, w: 10, h: 10 }]],
])('leaves %s whole', (_, boxes) => {
  expect(partedBoxes(...boxes)).toHaveLength(1);
});
