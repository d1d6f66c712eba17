import * as chrono from 'chrono-node';

import { type IGrammar, MASK, WORD_END } from '@/utils/quickEntry/grammar';
import type { TRewriteRule } from '@/utils/quickEntry/mappedText';

// "8.15" at the end of a line.
const DOTTED_TIME_RULE: TRewriteRule = [/(?<= )(\d{1,2})\.([0-5][05]) ?$/g, '$1:$2'];

// "13h" to "23h" are clock times even without a preposition.
const AFTERNOON_HOUR = '(?=1[3-9]|2[0-3])';

// Without a preposition, "1h" to "3h" are lengths.
const NOT_SHORT_LENGTH = '(?:(?<=[àa]s? |de |-)|(?![1-3] ?h))';

/** Rewrites "14h30" and "14h" as clock times where `assertion` matches. Others are lengths. */
function createHourNotationRule(assertion: string): TRewriteRule {
  const pattern = `(?:${assertion})(?<![\\d:])(\\d{1,2}) ?h(?:eures?|oras?)?(?: ?(\\d{2})(?! ?m(?:in\\w*|n)?\\b))?(?!\\d)${WORD_END}`;
  return [new RegExp(pattern, 'gi'), (_, hours, minutes = '00') => `${hours}:${minutes}`];
}

export const ENGLISH: IGrammar = {
  parser: chrono.en.casual,
  rewriteRules: [
    [/\bhalf an hour\b/gi, '30 min'],
    [/\b(?:an|one) hour\b/gi, '1 hour'],
    [/\bhalf past (\d{1,2})/gi, '$1:30'],
    [/\bevery [a-z]+day\b/gi, MASK],
    [/@ ?(?=\d)/g, 'at ']
  ],
  timeWords: 'at|from',
  leadingWords: 'on|by|for|around',
  dayAfterTomorrow: '(?:the )?day after tomorrow',
  hourUnits: 'hours?|hrs?|h',
  minuteUnits: 'minutes?|mins?',
  lengthWords: 'for',
  relativePrefixes: 'in'
};

export const GERMAN: IGrammar = {
  parser: chrono.de.casual,
  rewriteRules: [
    [/\b(?:am|guten|jeden) morgen\b/gi, MASK],
    [/\b(\d{1,2})\.(\d{2})(?= ?(?:uhr|-|bis))/gi, '$1:$2'],
    [/(?<=um |ab |bis |-)(\d{1,2})\.(\d{2})\b/gi, '$1:$2'],
    [/\bhalb (\d{1,2})\b/gi, (_, hour) => `${Number(hour) - 1 || 12}:30`],
    [/\beine halbe stunde\b/gi, '30 min'],
    [/\beiner? stunde\b/gi, '1 h'],
    [/\b(\d{1,2}) uhr (\d{2})\b(?! ?m)/gi, '$1:$2 Uhr'],
    DOTTED_TIME_RULE,
    createHourNotationRule(`(?<=um |ab |bis |-)|${AFTERNOON_HOUR}`)
  ],
  timeWords: 'um|von|ab',
  leadingWords: 'am|gegen',
  hourUnits: 'stunden?|std\\.?|h',
  minuteUnits: 'minuten?|min\\.?',
  lengthWords: 'für',
  relativePrefixes: 'in'
};

export const SPANISH: IGrammar = {
  parser: chrono.es.casual,
  rewriteRules: [
    [/(\d{1,2}) y media\b/gi, '$1:30'],
    [/(\d{1,2}) y cuarto\b/gi, '$1:15'],
    [/\bal? mediodía/gi, 'a las 12:00'],
    DOTTED_TIME_RULE,
    createHourNotationRule(`(?<=las? |-)|${AFTERNOON_HOUR}`),
    [/(?<=\d) de la (?:tarde|noche)\b/gi, 'pm'],
    [/(?<=\d) de la (?:mañana|madrugada)\b/gi, 'am'],
    [/\b(?:la|esta|cada) mañana\b/gi, MASK],
    [/\bde ([\d:]+) a (?=\d)/gi, 'a las $1-'],
    [/\bmedia hora\b/gi, '30 min'],
    [/\buna hora\b/gi, '1 hora']
  ],
  timeWords: 'a las?',
  leadingWords: 'a|el',
  dayAfterTomorrow: 'pasado mañana',
  hourUnits: 'horas?|h',
  minuteUnits: 'minutos?|min',
  lengthWords: 'durante|por',
  relativePrefixes: 'dentro de|en'
};

export const FRENCH: IGrammar = {
  parser: chrono.fr.casual,
  rewriteRules: [
    createHourNotationRule(`(?<!pendant |durant |dans |\\dh |[h:]\\d\\d )${NOT_SHORT_LENGTH}`),
    [/(?<=à )midi\b/gi, '12:00'],
    [/(?<=à )minuit\b/gi, '00:00'],
    [/\bune demi-heure\b/gi, '30 min'],
    [/(?<!à )\bune heure\b/gi, '1 heure']
  ],
  timeWords: 'à',
  leadingWords: 'de|le|vers|a',
  dayAfterTomorrow: 'apr[èe]s[- ]demain',
  hourUnits: 'heures?|h',
  minuteUnits: 'minutes?|min|mn',
  lengthWords: 'pendant|durant',
  relativePrefixes: 'dans'
};

export const ITALIAN: IGrammar = {
  parser: chrono.it.casual,
  rewriteRules: [
    [/(\d{1,2}) e mezz[ao]\b/gi, '$1:30'],
    [/(\d{1,2}) e un quarto\b/gi, '$1:15'],
    [/(?<=\d) (?:del pomeriggio|di sera)\b/gi, 'pm'],
    [/(?<=\d) (?:del mattino|di mattina)\b/gi, 'am'],
    [/(?<!\d )\b(?:alle )?ore (?=\d)/gi, 'alle '],
    [/\bmezz['’]ora\b/gi, '30 min'],
    [/\bun['’]ora\b/gi, '1 ora']
  ],
  timeWords: 'd?alle',
  leadingWords: 'a|il',
  hourUnits: 'or[ae]|h',
  minuteUnits: 'minut[oi]|min',
  lengthWords: 'per',
  relativePrefixes: 'tra|fra'
};

export const PORTUGUESE: IGrammar = {
  parser: chrono.pt.casual,
  rewriteRules: [
    [/(?<![àa]s? )\b(\d{1,2}) horas?\b/gi, '$1 hr'],
    createHourNotationRule(`(?<!por |durante |em |daqui a |\\dh |[h:]\\d\\d )${NOT_SHORT_LENGTH}`),
    [/(\d{1,2}) e meia\b/gi, '$1:30'],
    [/\b(?:ao )?meio[- ]dia\b/gi, '12:00'],
    [/(?<=\d) da (?:tarde|noite)\b/gi, 'pm'],
    [/(?<=\d) da (?:manhã|madrugada)/gi, 'am'],
    [/(?<=\d) (?:[àa]s|até(?: as)?) (?=\d)/gi, '-'],
    [/\bmeia hora\b/gi, '30 min'],
    [/\buma hora\b/gi, '1 hr']
  ],
  timeWords: 'às?|das',
  leadingWords: 'as|n[ao]',
  dayAfterTomorrow: 'depois de amanhã',
  hourUnits: 'hrs?|h',
  minuteUnits: 'minutos?|min',
  lengthWords: 'por|durante',
  relativePrefixes: 'daqui a|em'
};
