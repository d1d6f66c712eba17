export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt-BR', 'ja', 'ko', 'zh-Hans'] as const;

/** Each language's name in that language, so these are never translated. */
export const LANGUAGE_NAMES: Record<TLanguage, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文'
};

export type TLanguage = (typeof LANGUAGES)[number];
