import type { TLanguage } from '@/lib/constants/languages';
import { foldText } from '@/utils/quickEntry/tokens/normalizeText';
import type { TRoleValues } from '@/utils/quickEntry/tokens/token';
import { COMMON } from '@/utils/quickEntry/vocabulary/common';
import { DE } from '@/utils/quickEntry/vocabulary/de';
import { EN } from '@/utils/quickEntry/vocabulary/en';
import { ES } from '@/utils/quickEntry/vocabulary/es';
import { FR } from '@/utils/quickEntry/vocabulary/fr';
import { IT } from '@/utils/quickEntry/vocabulary/it';
import { JA } from '@/utils/quickEntry/vocabulary/ja';
import { KO } from '@/utils/quickEntry/vocabulary/ko';
import { PT_BR } from '@/utils/quickEntry/vocabulary/ptBR';
import type { TVocabulary, TWordRole } from '@/utils/quickEntry/vocabulary/roles';
import { ZH_HANS } from '@/utils/quickEntry/vocabulary/zhHans';

/** Maps a folded word to its roles. */
export type TLexicon = Map<string, TRoleValues>;

// Metro inlines an import at its use, so only the vocabulary in use is evaluated.
const VOCABULARY_LOADERS: Record<TLanguage, () => TVocabulary> = {
  en: () => EN,
  de: () => DE,
  es: () => ES,
  fr: () => FR,
  it: () => IT,
  'pt-BR': () => PT_BR,
  ja: () => JA,
  ko: () => KO,
  'zh-Hans': () => ZH_HANS
};

const lexiconCache: Partial<Record<TLanguage, TLexicon>> = {};

function listSynonymGroups(words: string | Record<number, string>): [number, string][] {
  return typeof words === 'string'
    ? words.split(/,\s+/).map((synonyms, index) => [index + 1, synonyms])
    : Object.entries(words).map(([value, synonyms]) => [Number(value), synonyms]);
}

function buildLexicon(vocabulary: TVocabulary): TLexicon {
  const lexicon: TLexicon = new Map();
  for (const [role, words] of [...Object.entries(COMMON), ...Object.entries(vocabulary)]) {
    for (const [value, synonyms] of listSynonymGroups(words)) {
      for (const word of foldText(synonyms).split(/\|\s*/)) {
        const roles = lexicon.get(word) ?? {};
        roles[role as TWordRole] = value;
        lexicon.set(word, roles);
      }
    }
  }
  return lexicon;
}

export function getLexicon(language: TLanguage): TLexicon {
  return (lexiconCache[language] ??= buildLexicon(VOCABULARY_LOADERS[language]()));
}
