import { hasSubject } from './subject';
import { paintMask } from './testing/paintMask';

test.each([
  ['a few confident pixels', { w: 4, h: 4 }, false],
  ['a wide haze', { w: 100, h: 100, value: 220 }, false],
  ['a small confident item', { w: 5, h: 5 }, true],
])('%s', (_, box, expected) => {
  const mask = paintMask(100, { x: 0, y: 0, ...box });
  expect(hasSubject(mask, { probability: 0.9, share: 0.002 })).toBe(expected);
});
