import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { Failure } from '@/domain/failure';
import { applyLanguage, describeFailure, formatNumber, i18n } from '.';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

afterEach(() => applyLanguage('en'));

test.each([
  [['pt-BR'], 'pt'],
  [['zh-Hant-TW'], 'zh'],
  [['nl-NL', 'de-DE'], 'de'],
  [['nl-NL'], 'en'],
])('a device set to %j gets %s', async (tags, language) => {
  getLocales.mockReturnValue(tags.map((tag) => ({ languageCode: tag.split('-')[0] })));
  await applyLanguage('system');
  expect(i18n.language).toBe(language);
});

test('only Arabic turns the system views, and numbers follow the language', async () => {
  const force = jest.spyOn(I18nManager, 'forceRTL');
  await applyLanguage('ar');
  await applyLanguage('de');
  expect(force.mock.calls).toEqual([[true], [false]]);
  expect(formatNumber(1200.5)).toBe('1200,5');
});

test("a seller's text is never interpreted", () => {
  i18n.addResource('en', 'translation', 'pair', '{{name}} / {{other}}');
  for (const name of ['{{other}}', '$t(common.back)', '<b>&', "$& $'"]) {
    expect(i18n.t('pair', { name, other: 'x' })).toBe(`${name} / x`);
  }
});

test('a failure names its limit, and an unknown error shows no internals', () => {
  expect(describeFailure(new Failure('fileTooLarge'))).toContain('150 MB');
  expect(describeFailure(new Failure('storageFull'))).toBe('Not enough storage');
  expect(describeFailure(new Error('SQLITE_BUSY'))).toBe(i18n.t('errors.unexpected'));
});
