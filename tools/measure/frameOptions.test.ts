import { refuseOverwrites } from './frameFiles';
import { readFrameOptions } from './frameOptions';

jest.mock('./browser', () => ({}));

const read = (options: string) => readFrameOptions(`${options} --out /out /in/a.jpg`.split(' '));

test('options become an order', () => {
  expect(read('--size 800x600 --padding 0 --canvas #ffffff00 --rotate -90 --no-removal')).toEqual({
    inputs: ['/in/a.jpg'],
    folder: '/out',
    order: {
      canvas: { width: 800, height: 600 },
      frame: { paddingPct: 0, canvasColor: '#00000000' },
      rotationDeg: -90,
      keepBackground: true,
    },
  });
});

test.each([
  ['--size 50x50', '100 to 8000'],
  ['--padding -1', '0 to 40'],
  ['--preset nowhere', 'ebay-square'],
  ['--format gif', 'webp'],
  ['--canvas red', '#RRGGBB'],
  ['--preset ebay-square --size 800x800', 'Usage'],
])('%s is refused', (options, hint) => expect(() => read(options)).toThrow(hint));

test('no output may land on an input or on another output', () => {
  expect(() => refuseOverwrites(['/in/a.jpg'], '/in')).toThrow('/in/a.jpg');
  expect(() => refuseOverwrites(['/in/a.jpg', '/in/a.heic'], '/out')).toThrow('/out/a.json');
  expect(() => refuseOverwrites(['/in/a.jpg', '/in/b.jpg'], '/out')).not.toThrow();
});
