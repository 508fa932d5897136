/** Each is named by the `common.colours` entry with the same key. */
export const SWATCHES = {
  white: '#FFFFFF',
  lightGrey: '#F2F2F2',
  cream: '#FCF9F1',
  paleBlue: '#DCE9F5',
  black: '#000000',
  red: '#E02D2D',
  yellow: '#FFD60A',
  green: '#1E9E4A',
  blue: '#1769E0',
} as const;

export type SwatchName = keyof typeof SWATCHES;

export const CANVAS_SWATCHES: readonly SwatchName[] = [
  'white',
  'lightGrey',
  'cream',
  'paleBlue',
  'black',
];
export const INK_SWATCHES: readonly SwatchName[] = [
  'black',
  'white',
  'red',
  'yellow',
  'green',
  'blue',
];
