import { hasSubject, isCloseUp } from './subject';
import { paintMask } from './testing/paintMask';

test.each([
  ['a few confident pixels', { w: 4, h: 4 }, false],
  ['a wide haze', { w: 100, h: 100, value: 220 }, false],
  ['a small confident item', { w: 5, h: 5 }, true],
])('%s', (_, box, expected) => {
  const mask = paintMask(100, { x: 0, y: 0, ...box });
  expect(hasSubject(mask, { probability: 0.9, share: 0.002 })).toBe(expected);
});

test('a close-up needs a large rough subject and a trace of it in the fine mask', () => {
  const trace = paintMask(64, { x: 0, y: 0, w: 32, h: 64, value: 40 });
  const large = paintMask(16, { x: 0, y: 0, w: 8, h: 16 });
  expect(isCloseUp(trace, large)).toBe(true);
  expect(isCloseUp(paintMask(64), large)).toBe(false);
  expect(isCloseUp(trace, paintMask(16, { x: 0, y: 0, w: 4, h: 4 }))).toBe(false);
});
