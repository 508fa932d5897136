import { LANGUAGES } from '@/domain/settings';
import { translations } from '.';

const PLURAL = /_(zero|one|two|few|many|other)$/;
/** Arabic says "none", "one" and "two" with the noun alone. */
const COUNT_IN_WORDS = /^ar:.*_(zero|one|two)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
const english = new Map(flatten(translations.en));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = new Map(flatten(translations[language]));

  test('has the English keys, with each of its own plural forms, and no others', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expected = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? pluralCategories.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect(new Set(texts.keys())).toEqual(new Set(expected));
  });

  test('has the English placeholders, and no blank text', () => {
    for (const [key, text] of texts) {
      const expected = placeholders(english.get(key.replace(PLURAL, '_other')) ?? '').filter(
        (name) => name !== '{{count}}' || !COUNT_IN_WORDS.test(`${language}:${key}`),
      );
      expect([key, placeholders(text)]).toEqual([key, expected]);
      expect([key, text.trim()]).not.toEqual([key, '']);
    }
  });
});
