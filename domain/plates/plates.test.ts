import { scaleBox } from '../geometry';
import { paintMask } from '../mask/testing/paintMask';
import { findPlates } from './plates';
import { findWords } from './words';

const PHOTO = { width: 1000, height: 500 };
const word = (x, y, w, h, angleDeg = 0) => ({ centre: { x, y }, w, h, angleDeg, confidence: 0.9 });
const boxes = (...words) =>
  findPlates(words, PHOTO).map(({ bbox }) => Object.values(scaleBox(bbox, PHOTO)).map(Math.round));

describe('words', () => {
  test('grow from the core that the model marks', () => {
    const [found] = findWords(paintMask(100, { x: 20, y: 40, w: 40, h: 10 }));
    expect(found).toEqual({ centre: { x: 40, y: 45 }, w: 52, h: 22, angleDeg: 0, confidence: 1 });
  });

  test('are measured along their tilt', () => {
    const steps = Array.from({ length: 60 }, (_, i) => ({
      x: 10 + i,
      y: 10 + (i >> 1),
      w: 1,
      h: 8,
    }));
    const [found] = findWords(paintMask(100, ...steps));
    expect(Math.abs(found.angleDeg - 26.6)).toBeLessThan(1);
    expect(found.w / found.h).toBeGreaterThan(4);
  });

  test('need confidence and size', () => {
    const faint = { x: 0, y: 0, w: 40, h: 10, value: 120 };
    expect(findWords(paintMask(100, faint, { x: 0, y: 50, w: 40, h: 2 }))).toEqual([]);
  });
});

describe('plates', () => {
  test.each([
    [39, 0],
    [40, 1],
    [120, 1],
    [121, 0],
  ])('text of %d × 20 gives %d', (width, count) => {
    expect(boxes(word(500, 250, width, 20))).toHaveLength(count);
  });

  test('are grown from the text to the rim, within the photo', () => {
    expect(boxes(word(500, 250, 80, 20))).toEqual([[452, 230, 96, 40]]);
    expect(boxes(word(40, 10, 80, 20))).toEqual([[0, 0, 88, 30]]);
  });

  test('join words that are too short alone', () => {
    expect(boxes(word(480, 250, 30, 20), word(520, 250, 30, 20))).toEqual([[457, 230, 86, 40]]);
  });

  test('survive a neighbouring word that makes the line too long', () => {
    expect(boxes(word(500, 250, 80, 20), word(620, 250, 150, 20))).toEqual([[452, 230, 96, 40]]);
  });

  test('take in a second row of any shape', () => {
    expect(boxes(word(500, 250, 60, 20), word(500, 228, 30, 20))).toEqual([[462, 208, 76, 62]]);
  });

  test('that lie apart stay apart', () => {
    expect(boxes(word(200, 100, 80, 20), word(700, 400, 80, 20, 15))).toHaveLength(2);
  });
});
