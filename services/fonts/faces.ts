/** The browser has no system fonts for Skia, so each script gets a face. Earlier ones win. */
const SCRIPTS = {
  arabic: /\p{sc=Arabic}/u,
  hebrew: /\p{sc=Hebrew}/u,
  thai: /\p{sc=Thai}/u,
  devanagari: /\p{sc=Devanagari}/u,
  // Kana come before Han, so that Japanese text gets Japanese shapes.
  japanese: /[\p{sc=Hiragana}\p{sc=Katakana}]/u,
  korean: /\p{sc=Hangul}/u,
  chinese: /[\p{sc=Han}\u3000-\u303F\uFF00-\uFFEF]/u,
  emoji: /(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}\u20E3]/u,
};

export type Face = 'latin' | keyof typeof SCRIPTS;

export function facesOf(text: string): Face[] {
  const scripts = Object.keys(SCRIPTS) as (keyof typeof SCRIPTS)[];
  return ['latin', ...scripts.filter((script) => SCRIPTS[script].test(text))];
}
