import en from '@/i18n/locales/en.json';
import type { TLanguage } from '@/lib/constants/languages';

export type TCatalog = typeof en;

// Metro inlines each import at its use, so only the active catalog is evaluated.
export const CATALOG_LOADERS: Record<TLanguage, () => object> = {
  en: () => en,
  de: () => en,
  es: () => en,
  fr: () => en,
  it: () => en,
  'pt-BR': () => en,
  ja: () => en,
  ko: () => en,
  'zh-Hans': () => en
};
