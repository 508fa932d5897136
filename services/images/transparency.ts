/** Takes four bytes a pixel, with alpha last. */
export function hasTransparency(pixels: ArrayLike<number>): boolean {
  'worklet';
  for (let alpha = 3; alpha < pixels.length; alpha += 4) if (pixels[alpha] < 255) return true;
  return false;
}
