import { mend } from './mend';
import { paintMask } from './testing/paintMask';

const SIDE = 512;
const ITEM = { x: 120, y: 120, w: 272, h: 272 };
const PATCH = { x: 200, y: 200, w: 80, h: 80 };
const GROUND = 220;

/** A dark item on a pale ground, which the rough model sees whole unless told otherwise. */
function mended(fineBoxes, { patchShade = 40, seen = ITEM } = {}) {
  const shades = paintMask(
    SIDE,
    { x: 0, y: 0, w: SIDE, h: SIDE, value: GROUND },
    { ...ITEM, value: 40 },
    { ...PATCH, value: patchShade },
  );
  const data = Uint8Array.from({ length: 4 * SIDE * SIDE }, (_, i) => shades.data[i >> 2]);
  const rough = paintMask(SIDE / 4, { x: seen.x / 4, y: seen.y / 4, w: seen.w / 4, h: seen.h / 4 });
  const mask = mend(paintMask(SIDE, ...fineBoxes), rough, { ...shades, data });
  return (x, y) => mask.data[y * SIDE + x];
}

describe('holes', () => {
  test("one in the item's own colour is filled, if the fine model has any doubt", () => {
    expect(mended([ITEM, { ...PATCH, value: 12 }])(240, 240)).toBe(255);
    expect(mended([ITEM, { ...PATCH, value: 0 }])(240, 240)).toBe(0);
  });

  test('one that shows the background stays open, even in doubt', () => {
    expect(mended([ITEM, { ...PATCH, value: 45 }], { patchShade: GROUND })(240, 240)).toBe(45);
  });

  test('one into which the item fades is filled, whatever its colour', () => {
    const fade = Array.from({ length: 40 }, (_, step) => {
      const [from, side] = [170 + step, 140 - 2 * step];
      return { x: from, y: from, w: side, h: side, value: 234 - 6 * step };
    });
    expect(mended([ITEM, ...fade], { patchShade: GROUND })(240, 240)).toBe(255);
  });
});

describe('haze', () => {
  const SIDE_PART = { x: 392, y: 130, w: 100, h: 250, value: 128 };

  test('turns clear where the rough model sees the item without it', () => {
    const at = mended([ITEM, SIDE_PART]);
    expect([at(440, 250), at(250, 250)]).toEqual([0, 255]);
  });

  test('turns solid where the rough model has missed the item', () => {
    expect(mended([ITEM, SIDE_PART], { seen: PATCH })(440, 250)).toBe(255);
  });
});

describe('thin parts that the rough model does not see', () => {
  test('a line that leaves the photo goes, and a leg stays', () => {
    const at = mended([ITEM, { x: 392, y: 250, w: 120, h: 6 }, { x: 150, y: 392, w: 6, h: 90 }]);
    expect([at(450, 252), at(152, 450)]).toEqual([0, 255]);
  });

  test('a broad part that leaves the photo stays', () => {
    expect(mended([ITEM, { x: 392, y: 220, w: 120, h: 70 }])(450, 252)).toBe(255);
  });

  test('a faint line goes', () => {
    expect(mended([ITEM, { x: 150, y: 392, w: 4, h: 90, value: 100 }])(152, 450)).toBe(0);
  });
});
