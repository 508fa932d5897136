import { toSquare } from './square';

test('a narrow photo sits at the left of the square, beside clear black', () => {
  const column = { width: 1, height: 2, data: Uint8Array.of(1, 2, 3, 255, 4, 5, 6, 255) };
  expect([...toSquare(column, 2)]).toEqual([1, 2, 3, 255, 0, 0, 0, 0, 4, 5, 6, 255, 0, 0, 0, 0]);
});
