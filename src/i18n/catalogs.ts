import * as de from '@/i18n/locales/de';
import * as en from '@/i18n/locales/en';
import * as es from '@/i18n/locales/es';
import * as fr from '@/i18n/locales/fr';
import * as it from '@/i18n/locales/it';
import * as ja from '@/i18n/locales/ja';
import * as ko from '@/i18n/locales/ko';
import * as ptBR from '@/i18n/locales/pt-BR';
import * as zhHans from '@/i18n/locales/zh-Hans';
import type { TLanguage } from '@/lib/constants/languages';

/** One file of a catalog. Each top-level key belongs to exactly one file. */
export type TCatalogFile = (typeof en)[keyof typeof en];

// Metro inlines an import at its use, so only the catalog in use is evaluated.
const FILE_LOADERS: Record<TLanguage, () => object> = {
  en: () => en,
  de: () => de,
  es: () => es,
  fr: () => fr,
  it: () => it,
  'pt-BR': () => ptBR,
  ja: () => ja,
  ko: () => ko,
  'zh-Hans': () => zhHans
};

export function loadCatalog(language: TLanguage): object {
  return Object.assign({}, ...Object.values(FILE_LOADERS[language]()));
}
