import { compareMasks, coveredShare } from './scores';

test('masks are cut at a half for IoU, and compared whole for error', () => {
  const { iou, mae } = compareMasks(Uint8Array.of(255, 128, 127, 0), Uint8Array.of(255, 0, 255, 0));
  expect(iou).toBeCloseTo(1 / 3);
  expect(mae).toBeCloseTo(256 / 255 / 4);
});

test('overlapping regions count once', () => {
  const regions = [
    { x: 0, y: 0, w: 16, h: 20 },
    { x: 12, y: 0, w: 7, h: 20 },
  ];
  expect(coveredShare({ x: 10, y: 10, w: 10, h: 4 }, regions)).toBe(0.9);
});
