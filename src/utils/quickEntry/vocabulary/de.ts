import { EDayPart } from '@/lib/enums/EDayPart';
import { EPeriod } from '@/lib/enums/EPeriod';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

const ONES = ['ein', 'zwei', 'drei', 'vier', 'fünf', 'sechs', 'sieben', 'acht', 'neun'];

// The first to the thirty-first.
const ORDINAL_STEMS = [
  ...'erst zweit dritt viert fünft sechst siebt acht neunt zehnt elft zwölft'.split(' '),
  ...'drei vier fünf sech sieb acht neun'.split(' ').map((ones) => `${ones}zehnt`),
  'zwanzigst',
  ...ONES.map((ones) => `${ones}undzwanzigst`),
  'dreißigst',
  'einunddreißigst'
];

export const DE: TVocabulary = {
  number: `eins|ein, zwei|zwo, drei, vier, fünf|fuenf, sechs, sieben, acht, neun, zehn, elf,
    zwölf|zwoelf, dreizehn, vierzehn, fünfzehn|fuenfzehn, sechzehn, siebzehn, achtzehn, neunzehn`,
  tens: ', zwanzig, dreißig|dreissig, vierzig, fünfzig|fuenfzig, sechzig, siebzig, achtzig, neunzig',
  numberJoiner: 'und',
  amount: { 1: 'eine|einer', 1.5: 'anderthalb' },
  fraction: { 15: 'viertel', 30: 'halb|halbe|halben', 45: 'dreiviertel|drei viertel' },
  ordinal: ORDINAL_STEMS.map((stem) => `${stem}e|${stem}en|${stem}er`).join(', '),
  ordinalMark: '.',
  label: `seite|seiten|s.|kapitel|aufgabe|aufgaben|übungen|folien|folge|folgen|staffel|teil|raum|
    zimmer|gleis|nummer|nr|nr.|version|größe|klasse`,

  namedTime: { 720: 'mittag', 1440: 'mitternacht' },
  hourMark: 'uhr',
  hourOffset: { [-45]: 'viertel', [-30]: 'halb', [-15]: 'dreiviertel|drei viertel' },
  minutesPast: 'nach',
  minutesTo: 'vor',
  dayPart: {
    [EDayPart.AM]: 'morgens|am morgen|früh|frueh|in der früh|in der frühe|frühmorgens',
    [EDayPart.MORNING]: 'vormittags|am vormittag',
    [EDayPart.MIDDAY]: 'mittags|am mittag',
    [EDayPart.AFTERNOON]: 'nachmittags|am nachmittag',
    [EDayPart.EVENING]: 'abends|am abend',
    [EDayPart.NIGHT]: 'nachts|in der nacht'
  },
  dayPartNoun: {
    [EDayPart.AM]: 'morgen',
    [EDayPart.MORNING]: 'vormittag',
    [EDayPart.MIDDAY]: 'mittag',
    [EDayPart.AFTERNOON]: 'nachmittag',
    [EDayPart.EVENING]: 'abend',
    [EDayPart.NIGHT]: 'nacht'
  },
  todayPart: { [EDayPart.NIGHT]: 'diese nacht|heut nacht' },

  at: {
    [EPlacement.NOWHERE]: 'für|fuer|nach',
    [EPlacement.BEFORE_BREAK]: 'ab',
    [EPlacement.AT_EDGE]: 'gegen|so gegen',
    [EPlacement.ANYWHERE]: 'um'
  },
  approximately:
    'etwa|in etwa|so etwa|ungefähr|so ungefähr|so circa|circa|zirka|ca|ca.|genau|exakt|pünktlich',
  from: 'von',
  to: 'bis|bis um|aber vor',
  between: 'zwischen|zw.',
  until: 'bis|bis um|bis zum|vor|spätestens|bis spätestens|spätestens um',
  timeSuffix: 'pünktlich|ungefähr|circa|in etwa',
  eveningActivity: 'abendessen|abendbrot|bett|schlafen',

  hourUnit: 'stunde|stunden|std',
  minuteUnit: 'minuten',
  for: 'für|fuer',
  lengthSuffix: 'lang',
  in: 'in',

  relativeDay: { 0: 'heute', 1: 'morgen', 2: 'übermorgen|uebermorgen' },
  relativeWeek: { 0: 'diese woche|dieser woche', 1: 'nächste woche|nächster woche|naechste woche' },
  weekday: 'montag, dienstag, mittwoch, donnerstag, freitag, samstag|sonnabend, sonntag',
  shortWeekday: 'mo, di, mi, do, fr, sa, so',
  month: `januar|jänner|jan, februar|feb, märz|maerz|mär, april|apr, mai, juni|jun, juli|jul,
    august|aug, september|sept|sep, oktober|okt, november|nov, dezember|dez`,
  on: 'am|ab|diesen|diesem|an diesem',
  next: 'nächsten|nächster|naechsten|kommenden|kommender',
  dateArticle: 'am|den|zum',

  every: 'jeden|jede|jedes|jeder|an jedem|alle|immer|immer am',
  period: 'tag|tage|tagen, woche|wochen, monat|monate|monaten|monats, jahr|jahre|jahren',
  periodAdverb:
    'täglich|taeglich|tägl.|tägl|tgl., wöchentlich|woechentlich|wöchentl., monatlich|mtl.',
  ofMonth: 'im monat|des monats',
  alternatePeriod: { [EPeriod.WEEK]: 'zweiwöchentlich|vierzehntägig|14-tägig|14-täglich' },
  pluralWeekday: 'montags, dienstags, mittwochs, donnerstags, freitags, samstags, sonntags',
  weekdaySet: 'werktag|wochentag|arbeitstag, wochenende',
  pluralWeekdaySet: `werktags|wochentags|an werktagen|an wochentagen|unter der woche,
    wochenends|an wochenenden`,
  last: 'letzten|letzter',
  lastDay: 'letzten tag|letzter tag|monatsletzten',
  dutyOn: 'an|arbeit|arbeiten|dienst|schicht',
  dutyOff: 'aus|frei|pause',

  article: 'ein|eine|einer',
  the: 'dem|den|der',
  and: 'und',
  or: 'oder',
  connective: 'mit|bei|beim|im|in|am|an|auf|zum|zur|zu|für|und|dann|wegen',
  owner: 'mit|für|fuer|von|vom|der|den|das',
  unsupported: `gestern|vorgestern|letzte woche|nächsten monat|nächstes jahr|am wochenende|
    jährlich|stündlich|außer|ausser|so um`,
  unsupportedPrefix:
    'seit|nicht|zweimal|dreimal|mal täglich|mal tägl.|mal tägl|mal tgl.|übernächsten',
  unsupportedSuffix: 'prozent|grad|euro|später|früher|vorher|mez|mesz',
  homonym: 'früh|frueh|morgen',
  plain: 'guten morgen|gute nacht'
};
