import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { chooseAction, Row } from '@/components';
import { useApp } from '@/context/AppContext';
import { showFailure } from '@/context/showFailure';
import { LANGUAGES, type AppSettings, type Language } from '@/domain/settings';

/** Never translated, so that a seller can find their own from within any other. */
const NATIVE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
  it: 'Italiano',
  ar: 'العربية',
};

export function LanguageRow() {
  const { t } = useTranslation();
  const { settings } = useApp();
  const current = useStore(settings.store, ({ language }) => language);
  const nameOf = (language: AppSettings['language']) =>
    language === 'system' ? t('settings.systemLanguage') : NATIVE_NAMES[language];

  async function choose() {
    const language = await chooseAction({
      title: t('settings.language'),
      actions: (['system', ...LANGUAGES] as const).map((id) => ({
        id,
        label: nameOf(id),
        selected: id === current,
      })),
    });
    if (language) await settings.change({ language }).catch(showFailure);
  }

  return (
    <Row
      icon="globe"
      testID="language"
      title={t('settings.language')}
      caption={nameOf(current)}
      onPress={choose}
    />
  );
}
