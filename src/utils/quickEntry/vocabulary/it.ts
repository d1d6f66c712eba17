import { EDayPart } from '@/lib/enums/EDayPart';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

export const IT: TVocabulary = {
  number: `una|uno|un, due, tre, quattro, cinque, sei, sette, otto, nove, dieci, undici, dodici,
    tredici, quattordici, quindici, sedici, diciassette, diciotto, diciannove`,
  tens: `, venti|vent, trenta|trent, quaranta|quarant, cinquanta|cinquant, sessanta, settanta,
    ottanta, novanta`,
  amount: "un'",
  fraction: { 15: 'quarto', 30: "mezza|mezzo|mezz'|mezz", 45: 'tre quarti|3 quarti' },
  ordinal: 'primo|prima, secondo|seconda, terzo|terza, quarto|quarta',
  ordinalMark: 'º|°',
  label: `pagina|pagine|pag|pag.|capitolo|capitoli|esercizi|episodio|episodi|parte|sala|aula|
    stanza|binario|numero|n.|versione|taglia`,

  namedTime: { 720: 'mezzogiorno|mezzodì', 1440: 'mezzanotte' },
  hourMark: 'in punto',
  minutesTo: "alle|all'|a",
  plus: 'e',
  minus: 'meno',
  dayPart: {
    [EDayPart.MORNING]: `di mattina|del mattino|della mattina|di mattino|la mattina|al mattino|
      alla mattina|in mattinata|nella mattina`,
    [EDayPart.AFTERNOON]: 'del pomeriggio|di pomeriggio|nel pomeriggio|il pomeriggio|al pomeriggio',
    [EDayPart.EVENING]: 'di sera|della sera|la sera|alla sera|in serata',
    [EDayPart.NIGHT]: 'di notte|della notte|la notte|nella notte'
  },
  dayPartNoun: {
    [EDayPart.MORNING]: 'mattina|mattino|mattine',
    [EDayPart.AFTERNOON]: 'pomeriggio|pomeriggi',
    [EDayPart.EVENING]: 'sera|sere',
    [EDayPart.NIGHT]: 'notte|notti'
  },
  todayPart: {
    [EDayPart.MORNING]: 'stamattina|stamani|questa mattina',
    [EDayPart.AFTERNOON]: 'questo pomeriggio',
    [EDayPart.EVENING]: 'stasera|sta sera|questa sera',
    [EDayPart.NIGHT]: 'stanotte|sta notte|questa notte'
  },
  tomorrowPart: { [EDayPart.MORNING]: 'domattina' },

  at: {
    [EPlacement.NOWHERE]: 'a|alla|la|verso|per|dopo',
    [EPlacement.BEFORE_BREAK]: "le|l'|per le",
    [EPlacement.AT_EDGE]: "dalle|dall'|dopo le|h",
    [EPlacement.ANYWHERE]: `alle|all'|ore|alle ore|le ore|dalle ore|verso le|verso l'|circa alle|
      intorno alle|a partire dalle`
  },
  approximately: 'circa|più o meno',
  from: "dalle|dalle ore|dall'|dalla|dal|da",
  to: "alle|alle ore|all'|alla|al|a|fino",
  between: 'tra|fra',
  until: 'fino|entro|prima delle|prima di',
  timeSuffix: 'in punto|circa',
  eveningActivity: 'cena|cenare|aperitivo|dormire|letto',

  hourUnit: 'ora|ore',
  minuteUnit: "minuto|minuti|'",
  for: 'per',
  lengthPrefix: 'di',
  in: 'tra|fra',

  relativeDay: { 0: 'oggi', 1: 'domani', 2: 'dopodomani|dopo domani' },
  relativeWeek: {
    0: 'questa settimana',
    1: 'la prossima settimana|la settimana prossima|prossima settimana|settimana prossima'
  },
  weekday: `lunedì|lunedi', martedì|martedi', mercoledì|mercoledi', giovedì|giovedi',
    venerdì|venerdi', sabato, domenica`,
  shortWeekday: 'lun, mar, mer, gio, ven, sab, dom',
  month: `gennaio|gen, febbraio|feb, marzo|mar, aprile|apr, maggio|mag, giugno|giu, luglio|lug,
    agosto|ago, settembre|sett, ottobre|ott, novembre|nov, dicembre|dic`,
  on: "il|la|l'|questo|questa|a partire da|a partire dal",
  next: 'prossimo|prossima',
  nextSuffix: 'prossimo|prossima',
  dateArticle: 'il|il giorno',

  every: 'ogni|tutti i|tutte le',
  otherSuffix: 'alterni|sì e uno no|sì e una no',
  period: 'giorno|giorni, settimana|settimane, mese|mesi, anno|anni',
  periodAdverb: 'quotidianamente, settimanalmente, mensilmente',
  ofMonth: 'del mese',
  alternatePeriod: 'a giorni alterni, a settimane alterne',
  pluralWeekday: { 6: 'sabati', 7: 'domeniche' },
  pluralArticle: 'i|nei',
  weekdaySet: 'giorno feriale|giorno lavorativo, fine settimana|weekend',
  pluralWeekdaySet: 'giorni feriali|feriali|giorni lavorativi',
  last: 'ultimo|ultima',
  lastDay: 'ultimo giorno',
  dutyOn: 'sì|di lavoro|lavoro|di turno',
  dutyOff: 'no|di riposo|riposo|liberi',

  article: 'un|una',
  of: "di|d'",
  and: 'e',
  or: 'o|oppure',
  link: 'di|del|della|per|da|dal',
  connective: 'con|a|al|alla|in|da|dal|per|su|e|poi|presso',
  owner: 'con|per|di|del|della|da|al',
  unsupported: `ieri|il mese prossimo|il prossimo mese|questo weekend|questo fine settimana|
    volte al giorno|volte a settimana|tranne|eccetto`,
  unsupportedPrefix: 'scorso|scorsa|scorsi|scorse|ultimi|ultime|prossimi|prossime',
  unsupportedSuffix: 'fa|scorso|scorsa',
  plain: 'ora di pranzo|ora di cena|venerdì santo|martedì grasso'
};
