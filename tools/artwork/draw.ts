// Redraws assets/images. Run it with `npx tsx tools/artwork/draw.ts`.
import sharp from 'sharp';
import { PICTURES } from './pictures';

for (const { name, width, drawing, opaque } of PICTURES) {
  const image = sharp(Buffer.from(drawing)).resize(width);
  void (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(`assets/images/${name}.png`);
}
