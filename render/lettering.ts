import { Failure } from '@/domain/failure';
import type { TextOverlay } from '@/domain/project';
import { FontWeight, Skia, TextAlign, TextDirection } from '@/render/skia';
import type { SkParagraph, SkTypeface } from '@/render/skia';
import { scoped } from './scope';

const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Never let go: Skia's browser build keeps every face that a paragraph used, so a reload leaks. */
const loadedFaces = new Map<string, SkTypeface>();

export async function loadFace(address: string): Promise<SkTypeface> {
  const known = loadedFaces.get(address);
  if (known) return known;
  const data = await Skia.Data.fromURI(address);
  const face = scoped((own) => Skia.Typeface.MakeFreeTypeFaceFromData(own(data)));
  if (!face) throw new Failure('missingFile');
  loadedFaces.set(address, face);
  return face;
}

/** The first letter decides, whatever the language of the interface. */
function directionOf(text: string): TextDirection {
  const letter = FIRST_LETTER.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT.test(letter) ? TextDirection.RTL : TextDirection.LTR;
}

/** In overlay units. Each character comes from the first face that has it, else from the system. */
export function typeset({ text, color, sizePt }: TextOverlay, faces: SkTypeface[]): SkParagraph {
  return scoped((own) => {
    const provider = own(Skia.TypefaceFontProvider.Make());
    const fontFamilies = faces.map((_, at) => `face${at}`);
    faces.forEach((face, at) => provider.registerFont(face, fontFamilies[at]));
    const style = { textAlign: TextAlign.Center, textDirection: directionOf(text) };
    return Skia.ParagraphBuilder.Make(style, provider)
      .pushStyle({
        color: Skia.Color(color),
        fontFamilies,
        fontSize: sizePt,
        fontStyle: { weight: FontWeight.SemiBold },
      })
      .addText(text)
      .build();
  });
}
