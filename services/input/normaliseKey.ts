import type { KeyStroke } from '@/domain/keys';

/** A key event as a platform reports it. */
export interface RawKey extends Omit<KeyStroke, 'key'> {
  /** The key's place, named after a US keyboard: `KeyZ`, `Digit1`, `ArrowLeft`. */
  code: string;
  /** What the layout types there, or a browser's name for the key. May be empty. */
  character: string;
}

const NAMED_KEY =
  /^(Escape|Enter|Tab|Delete|Backspace|Home|End|Page(?:Up|Down)|Arrow[A-Z][a-z]+|Shift|Control|Alt|Meta)(?:Left|Right)?$/;
const VISIBLE_ASCII = /^[!-~]$/;

/** What a US keyboard types without and with Shift. */
const US_SYMBOLS: Record<string, string> = {
  Backquote: '`~',
  Minus: '-_',
  Equal: '=+',
  BracketLeft: '[{',
  BracketRight: ']}',
  Backslash: '\\|',
  Semicolon: ';:',
  Quote: `'"`,
  Comma: ',<',
  Period: '.>',
  Slash: '/?',
  Space: '  ',
};

function keyOf({ code, character, shift, command }: RawKey): string {
  const name = NAMED_KEY.exec(character) ?? NAMED_KEY.exec(code);
  if (name) return name[1];
  if (/^[a-z0-9]$/i.test(character)) return character.toLowerCase();

  const place = /^(?:Key|Digit)(.)$/.exec(code)?.[1].toLowerCase();
  if (!VISIBLE_ASCII.test(character)) return place ?? US_SYMBOLS[code]?.[Number(shift)] ?? code;

  // AZERTY's top row types symbols, but Ctrl with its "-" and AltGr's brackets have no other key.
  const keepsSymbol = '[]\\'.includes(character) || (command && '+-'.includes(character));
  const meansDigit = code.startsWith('Digit') && !shift && !keepsSymbol;
  // Arabic puts ASCII symbols on shifted letters: Shift+Cmd+Z types "~".
  const meansLetter = code.startsWith('Key') && shift && command;
  return place && (meansDigit || meansLetter) ? place : character;
}

/** Goes by what is printed on the key where that is Latin, and by its place elsewhere. */
export function normaliseKey(raw: RawKey): KeyStroke {
  const { phase, command, alt, repeat, typing } = raw;
  const key = keyOf(raw);
  // AZERTY needs Shift to type a digit, so there it is no modifier.
  const shift = raw.shift && !/^\d$/.test(raw.character);
  return { phase, key, command, shift, alt, repeat, typing };
}
