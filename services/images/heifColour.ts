// libheif hands over a photo's numbers without its colour profile, and iPhones shoot Display P3.
const NCLX_DISPLAY_P3 = 12;
/** The X of Display P3's red, as a profile gives it. sRGB's is 0.436. */
const P3_RED_X = 0.515;

/** Looks at the first colour box, which belongs to the photo itself. */
export function isDisplayP3(head: Uint8Array): boolean {
  const text = new TextDecoder('latin1').decode(head);
  const view = new DataView(head.buffer, head.byteOffset, head.length);
  const box = /colr(nclx|prof|rICC)/.exec(text);
  if (!box) return false;
  const body = box.index + 8;
  if (box[1] === 'nclx') return view.getUint16(body) === NCLX_DISPLAY_P3;
  const redTag = text.indexOf('rXYZ', body);
  if (redTag < 0) return false;
  const red = body + view.getUint32(redTag + 4) + 8;
  return red + 4 <= head.length && Math.abs(view.getInt32(red) / 65536 - P3_RED_X) < 0.01;
}
