import { i18n } from './setup';

/** Building a formatter is slow on phones, and sliders format on every move. */
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Without thousands separators, so that the result can be typed back into a field. */
export function formatNumber(value: number): string {
  const { language } = i18n;
  const format =
    numberFormats.get(language) ??
    new Intl.NumberFormat(language, { useGrouping: false, maximumFractionDigits: 2 });
  numberFormats.set(language, format);
  return format.format(value);
}

export const formatDate = (date: Date | number | string): string =>
  new Date(date).toLocaleDateString(i18n.language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
