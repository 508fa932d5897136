import { RANGES } from './limits';
import { readColour, readNumber, readText } from './typedInput';

const { presetSide, rotationDeg, paddingPct, labelSizePt } = RANGES;

test.each([
  '1200',
  ' 1200 px',
  '1,200',
  '1.200',
  '1\u202F200',
  "1'200",
  '١٢٠٠',
  '۱۲۰۰',
  '١٬٢٠٠',
  '１２００',
  '\u200F+1200',
  '1200,0',
])('reads %j as 1200', (text) => expect(readNumber(text, presetSide)).toEqual({ value: 1200 }));

test.each([
  ['−12,5°', rotationDeg, -12.5],
  ['-١٢٫٥', rotationDeg, -12.5],
  ['12.3', rotationDeg, 12.5],
  ['-0.1', rotationDeg, 0],
  ['1.500', rotationDeg, 1.5],
  ['١٠٪', paddingPct, 10],
  ['48 pt', labelSizePt, 48],
])('reads %j', (text, range, value) => expect(readNumber(text, range)).toEqual({ value }));

test.each([
  [' ', 'required'],
  ['50', 'outOfRange'],
  ['8001', 'outOfRange'],
  ['1200.5', 'notWhole'],
  ['200.000', 'ambiguousNumber'],
  ['1e3', 'notANumber'],
  ['0x400', 'notANumber'],
  ['1200x900', 'notANumber'],
  ['Infinity', 'notANumber'],
])('refuses the side %j as %s', (text, code) =>
  expect(readNumber(text, presetSide).problem?.code).toBe(code),
);

test('text is trimmed, and counted in characters', () => {
  expect(readText(` ${'👍'.repeat(40)} `)).toEqual({ value: '👍'.repeat(40) });
  expect(readText('a'.repeat(41)).problem).toEqual({ code: 'tooLong', max: 40 });
  expect(readText(' \n').problem).toEqual({ code: 'required' });
});

test('colours come short or long, in any case', () => {
  for (const text of ['#fa0', 'FFAA00', ' ＃ffaa00 '])
    expect(readColour(text)).toEqual({ value: '#FFAA00' });
  for (const text of ['', 'red', '#ffaa', '#ffaa0080'])
    expect(readColour(text).problem).toBeDefined();
});
