import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { LANGUAGES, type AppSettings, type Language } from '@/domain/settings';
import { i18n } from './setup';

export const isRightToLeft = (language: string): boolean => language === 'ar';

/** The first of the device's languages that the app speaks, in any region or script. */
function systemLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((code) => code === languageCode),
  );
  return spoken.find(Boolean) ?? 'en';
}

export async function applyLanguage(setting: AppSettings['language']): Promise<void> {
  const language = setting === 'system' ? systemLanguage() : setting;
  // System views follow at the next launch; `Direction` turns the app's own at once.
  I18nManager.allowRTL(isRightToLeft(language));
  I18nManager.forceRTL(isRightToLeft(language));
  await i18n.changeLanguage(language);
}
