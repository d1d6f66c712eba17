import { DE_FILES } from '@/i18n/locales/de';
import { EN_FILES } from '@/i18n/locales/en';
import { ES_FILES } from '@/i18n/locales/es';
import { FR_FILES } from '@/i18n/locales/fr';
import { IT_FILES } from '@/i18n/locales/it';
import { JA_FILES } from '@/i18n/locales/ja';
import { KO_FILES } from '@/i18n/locales/ko';
import { PT_BR_FILES } from '@/i18n/locales/pt-BR';
import { ZH_HANS_FILES } from '@/i18n/locales/zh-Hans';
import type { TLanguage } from '@/lib/constants/languages';

/** One file of a catalog. Each top-level key belongs to exactly one file. */
export type TCatalogFile = (typeof EN_FILES)[number];

// Metro inlines a named import at its use, so only the catalog in use is evaluated.
const FILE_LOADERS: Record<TLanguage, () => readonly object[]> = {
  en: () => EN_FILES,
  de: () => DE_FILES,
  es: () => ES_FILES,
  fr: () => FR_FILES,
  it: () => IT_FILES,
  'pt-BR': () => PT_BR_FILES,
  ja: () => JA_FILES,
  ko: () => KO_FILES,
  'zh-Hans': () => ZH_HANS_FILES
};

export function loadCatalog(language: TLanguage): object {
  return Object.assign({}, ...FILE_LOADERS[language]());
}
