import { DE } from './de';
import { EN } from './en';
import { ES } from './es';
import { FR } from './fr';
import { IT } from './it';
import { JA } from './ja';
import { KO } from './ko';
import { PT_BR } from './ptBR';
import { ZH_HANS } from './zhHans';

// Each row is a line typed on Monday 11 January 2027 at 06:00, then the expected result of
// `describeLine`. Null expects the line to stay unread. All rows are model-written.
export const LINES = {
  en: EN,
  de: DE,
  es: ES,
  fr: FR,
  it: IT,
  'pt-BR': PT_BR,
  ja: JA,
  ko: KO,
  'zh-Hans': ZH_HANS
};
