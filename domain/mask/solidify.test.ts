import { solidify } from './solidify';
import { paintMask } from './testing/paintMask';

test('fills a see-through patch, but no real hole and no soft edge', () => {
  const fine = paintMask(
    256,
    { x: 40, y: 40, w: 176, h: 176, value: 120 },
    { x: 42, y: 42, w: 172, h: 172 },
    { x: 80, y: 80, w: 30, h: 30, value: 90 },
    { x: 140, y: 140, w: 30, h: 30, value: 5 },
  );
  solidify(fine, paintMask(64, { x: 10, y: 10, w: 44, h: 44 }));
  const at = (x, y) => fine.data[y * 256 + x];
  expect([at(95, 95), at(155, 155), at(40, 128), at(215, 128)]).toEqual([255, 5, 120, 120]);
});

test('changes nothing where the rough model is unsure', () => {
  const fine = paintMask(64, { x: 8, y: 8, w: 48, h: 48, value: 90 });
  const before = fine.data.slice();
  solidify(fine, paintMask(16, { x: 0, y: 0, w: 16, h: 16, value: 150 }));
  expect(fine.data).toEqual(before);
});
