import { findPieces, isolate } from './pieces';
import { paintMask } from './testing/paintMask';

function floodFillAreas({ data, width, height }) {
  const unseen = Array.from(data, (value) => value > 0);
  const fill = (x, y) => {
    if (x < 0 || y < 0 || x >= width || y >= height || !unseen[y * width + x]) return 0;
    unseen[y * width + x] = false;
    let area = 1;
    for (const dx of [-1, 0, 1]) for (const dy of [-1, 0, 1]) area += fill(x + dx, y + dy);
    return area;
  };
  return unseen.map((_, i) => fill(i % width, Math.floor(i / width))).filter(Boolean);
}

test('finds the pieces that a flood fill finds, heaviest first, in every 5×3 mask', () => {
  for (let bits = 0; bits < 2 ** 15; bits++) {
    const data = new Uint8Array(15).map((_, i) => ((bits >> i) & 1) * 255);
    const mask = { width: 5, height: 3, data };
    const areas = findPieces(mask, 0.5).map((piece) => piece.area);
    expect(areas).toEqual(floodFillAreas(mask).sort((a, b) => b - a));
  }
});

test('measures a piece', () => {
  const box = { x: 6, y: 2, w: 4, h: 5 };
  const [piece] = findPieces(paintMask(10, { ...box, value: 51 }), 0.1);
  expect(piece).toMatchObject({ box, area: 20, mass: 4, peak: 0.2 });
});

test('isolating a piece keeps its faint rim and none of its neighbour', () => {
  const rim = { x: 0, y: 0, w: 5, h: 6, value: 20 };
  const item = { x: 0, y: 1, w: 4, h: 4 };
  const mask = paintMask(10, rim, item, { x: 5, y: 1, w: 2, h: 2 }, { x: 9, y: 0, w: 1, h: 6 });
  expect(isolate(mask, findPieces(mask, 0.15)[0].runs)).toEqual(paintMask(10, rim, item));
});
