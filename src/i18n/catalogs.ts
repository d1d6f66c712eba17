import de from '@/i18n/locales/de.json';
import en from '@/i18n/locales/en.json';
import es from '@/i18n/locales/es.json';
import fr from '@/i18n/locales/fr.json';
import it from '@/i18n/locales/it.json';
import ja from '@/i18n/locales/ja.json';
import ko from '@/i18n/locales/ko.json';
import ptBR from '@/i18n/locales/pt-BR.json';
import zhHans from '@/i18n/locales/zh-Hans.json';
import type { TLanguage } from '@/lib/constants/languages';

export type TCatalog = typeof en;

// Metro inlines an import at its use, so only the catalog in use is evaluated.
const CATALOG_LOADERS: Record<TLanguage, () => object> = {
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
  return CATALOG_LOADERS[language]();
}
