import { facesOf } from './faces';

test.each([
  ['Größe 42, Nike® #1', ['latin']],
  ['خدش 2cm', ['latin', 'arabic']],
  ['小さな傷', ['latin', 'japanese', 'chinese']],
  ['划痕', ['latin', 'chinese']],
  ['흠집 👍', ['latin', 'korean', 'emoji']],
])('"%s" loads only the faces that it needs', (text, faces) => {
  expect(facesOf(text)).toEqual(faces);
});
