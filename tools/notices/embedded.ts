import { readFileSync } from 'node:fs';

export interface Work {
  name: string;
  licence: string;
  text: string;
}

export const standardText = (licence: string): string =>
  readFileSync(`tools/notices/texts/${licence}.txt`, 'utf8');

function standard(name: string, licence: string, preface: string): Work {
  return { name, licence, text: `${preface}\n\n${standardText(licence)}` };
}

const CONVERTED = 'Changed for this app: made smaller and converted to TensorFlow Lite.';

/** What ships inside an asset or another package, where no manifest declares it. */
export const EMBEDDED: Work[] = [
  standard(
    'IS-Net',
    'Apache-2.0',
    `By Qin et al. (xuebinqin/DIS). ${CONVERTED} The licence below covers its code; its authors have stated none for the weights.`,
  ),
  standard('U²-Net', 'Apache-2.0', `By Qin et al. (xuebinqin/U-2-Net). ${CONVERTED}`),
  standard('PP-OCRv4', 'Apache-2.0', `By the PaddlePaddle Authors (PaddleOCR). ${CONVERTED}`),
  standard('TensorFlow Lite, LiteRT', 'Apache-2.0', 'By the TensorFlow Authors and Google LLC.'),
  standard('Feather', 'MIT', 'Copyright (c) Cole Bemis'),
  standard('wa-sqlite', 'MIT', 'Copyright (c) 2023 Roy T. Hashimoto'),
  {
    name: 'libheif, libde265',
    licence: 'LGPL-3.0',
    text: [
      'By struktur AG and Dirk Farin. They ship inside heic-to, in the browser app only.',
      readFileSync('node_modules/heic-to/LICENSE', 'utf8'),
      // The LGPL is a set of additions to the GPL, and asks for both texts.
      standardText('GPL-3.0'),
    ].join('\n\n'),
  },
];
