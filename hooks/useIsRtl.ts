import { useTranslation } from 'react-i18next';
import { i18n, isRightToLeft } from '@/i18n';

export function useLanguage(): string {
  useTranslation();
  return i18n.language;
}

export const useIsRtl = (): boolean => isRightToLeft(useLanguage());
