import { I18n } from 'i18n-js';
import { de, en, es, fr, it, ja, ko, pt, zh } from 'make-plural';

import { loadCatalog, type TCatalogFile } from '@/i18n/catalogs';
import type { TLanguage } from '@/lib/constants/languages';
import { memoizeByKey } from '@/lib/memoize';

type TKeyPaths<TNode> = TNode extends object
  ? {
      [TKey in keyof TNode & string]: TNode[TKey] extends string | { other: string }
        ? TKey
        : `${TKey}.${TKeyPaths<TNode[TKey]>}`;
    }[keyof TNode & string]
  : never;

export type TTextKey = TKeyPaths<TCatalogFile>;

/** A `count` parameter selects the plural form. */
export type TGetText = (key: TTextKey, parameters?: Record<string, string | number>) => string;

const MAX_CACHED_COUNTS = 64;
const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

const PLURAL_RULES: Record<TLanguage, (count: number) => string> = {
  en,
  de,
  es,
  fr,
  it,
  'pt-BR': pt,
  ja,
  ko,
  'zh-Hans': zh
};

export function createTranslator(language: TLanguage): TGetText {
  const i18n = new I18n({ [language]: loadCatalog(language) }, { locale: language });
  i18n.pluralization.register(language, (_, count) => [PLURAL_RULES[language](count), 'other']);

  // The default substitutes one placeholder at a time, which also expands "%{time}" in a title.
  i18n.interpolate = (_, message) => message;
  const getMessageReader = memoizeByKey(MAX_CACHED_COUNTS, (count?: string | number) =>
    memoizeByKey(Infinity, (key: TTextKey) =>
      i18n.t(key, count === undefined ? undefined : { count: Number(count) })
    )
  );

  return (key, parameters) => {
    const message = getMessageReader(parameters?.count)(key);
    if (!parameters) return message;
    return message.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) =>
      String(parameters[name] ?? placeholder)
    );
  };
}
