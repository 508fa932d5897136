import { boundsOf } from './geometry';
import { outlineOf } from './outline';
import { cellsOf } from './outlineCells';

const ALPHAS = { ' ': 0, '.': 40, '+': 128, '#': 255 };

function image(...rows: string[]) {
  const data = Uint8Array.from([...rows.join('')].flatMap((sign) => [0, 0, 0, ALPHAS[sign]]));
  return { width: rows[0].length, height: rows.length, data };
}

test('an outline is the hull of what is solid, without the haze', () => {
  const outline = outlineOf(image('.   ', ' #  ', ' ## ', '   .'));
  expect(boundsOf(outline)).toEqual({ x: 0.25, y: 0.25, w: 0.5, h: 0.5 });
  expect(outline).toContainEqual({ x: 0.5, y: 0.25 });
  expect(outline).not.toContainEqual({ x: 0.75, y: 0.25 });
});

test('haze alone has no outline', () => {
  expect(outlineOf(image('..', ' .'))).toEqual([]);
});

test.each([
  ['####    ', 'sssrr   '],
  ['   +    ', '  rrr   '],
  ['####+###', 'sssrrrss'],
  ['        ', '        '],
])('the cells of "%s" are "%s"', (row, expected) => {
  const { solid, rim } = cellsOf(image(row));
  const kinds = [...row].map((_, at) => {
    const holds = ({ x, w }) => x < (at + 0.5) / 8 && (at + 0.5) / 8 < x + w;
    return `${solid.some(holds) ? 's' : ''}${rim.some(holds) ? 'r' : ''}` || ' ';
  });
  expect(kinds.join('')).toBe(expected);
});

test('a single pixel is found wherever it is in a row of any length', () => {
  for (let width = 1; width <= 13; width++) {
    for (let at = 0; at < width; at++) {
      const row = '#'.padStart(at + 1, '.').padEnd(width, '.');
      const { x, w } = boundsOf(outlineOf(image(row, ' '.repeat(width))));
      expect([x, w].map((share) => Math.round(share * width))).toEqual([at, 1]);
    }
  }
});
