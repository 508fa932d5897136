import { toMask, toTensor } from './tensor';

const PIXEL = { width: 1, height: 1, data: Uint8Array.of(100, 50, 25, 255) };

test('normalises in the order of the model’s channels, and pads with 0', () => {
  const input = {
    side: 2,
    channels: 'bgr',
    white: 'brightest',
    mean: [0.5, 0, 0],
    deviation: [1, 2, 1],
  };
  expect([...toTensor(PIXEL, input)]).toEqual([-0.25, 0.25, 1, ...Array(9).fill(0)]);
});

test('a black photo gives finite numbers', () => {
  const black = { ...PIXEL, data: Uint8Array.of(0, 0, 0, 255) };
  const input = {
    side: 1,
    channels: 'rgb',
    white: 'brightest',
    mean: [1, 1, 1],
    deviation: [1, 1, 1],
  };
  expect([...toTensor(black, input)]).toEqual([-1, -1, -1]);
});

test('probabilities keep their scale', () => {
  expect([...toMask(Float32Array.of(0, 0.01, 0.2, 1), 2).data]).toEqual([0, 3, 51, 255]);
});
