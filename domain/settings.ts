export const FORMATS = ['jpeg', 'png', 'webp'] as const;
export type Format = (typeof FORMATS)[number];

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt', 'zh', 'ja', 'ko', 'it', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface AppSettings {
  defaultFormat: Format;
  defaultQuality: number;
  language: 'system' | Language;
}

export const DEFAULT_SETTINGS: AppSettings = {
  defaultFormat: 'jpeg',
  defaultQuality: 90,
  language: 'system',
};
