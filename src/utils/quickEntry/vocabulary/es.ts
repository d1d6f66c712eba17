import { EDayPart } from '@/lib/enums/EDayPart';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

export const ES: TVocabulary = {
  number: `una|uno|un, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce, trece,
    catorce, quince, dieciséis, diecisiete, dieciocho, diecinueve, veinte, veintiuna|veintiuno,
    veintidós, veintitrés, veinticuatro, veinticinco, veintiséis, veintisiete, veintiocho,
    veintinueve`,
  tens: ', veinte, treinta, cuarenta, cincuenta, sesenta, setenta, ochenta, noventa',
  numberJoiner: 'y',
  zero: 'cero',
  fraction: { 15: 'cuarto', 30: 'media', 45: 'tres cuartos|tres cuarto' },
  ordinal: 'primer|primero, segundo, tercer|tercero, cuarto',
  ordinalMark: 'º|°|er',
  label: `página|páginas|pág|pág.|págs.|capítulo|capítulos|tema|temas|ejercicios|episodio|
    episodios|parte|sala|aula|habitación|puerta|número|nº|versión|talla`,

  namedTime: { 720: 'mediodía|medio día', 1440: 'medianoche|media noche' },
  hourMark: 'horas|hs|hrs|en punto',
  minutesPast: 'pasadas las|pasadas de las',
  minutesTo: 'para las|para la|para el',
  plus: 'y|con',
  minus: 'menos',
  dayPart: {
    [EDayPart.SMALL_HOURS]: 'de la madrugada|de madrugada|por la madrugada|en la madrugada',
    [EDayPart.MORNING]: `de la mañana|de la mñn|por la mañana|por la mñn|en la mañana|a la mañana|
      por las mañanas`,
    [EDayPart.MIDDAY]: 'del mediodía|del medio día|del día',
    [EDayPart.AFTERNOON]: 'de la tarde|por la tarde|en la tarde|a la tarde|por las tardes',
    [EDayPart.NIGHT]: 'de la noche|por la noche|en la noche|a la noche|por las noches'
  },
  dayPartNoun: {
    [EDayPart.MORNING]: 'mañana|mañanas',
    [EDayPart.AFTERNOON]: 'tarde|tardes',
    [EDayPart.NIGHT]: 'noche|noches'
  },
  todayPart: {
    [EDayPart.SMALL_HOURS]: 'esta madrugada',
    [EDayPart.MORNING]: 'esta mañana|esta mñn',
    [EDayPart.AFTERNOON]: 'esta tarde',
    [EDayPart.NIGHT]: 'esta noche'
  },

  at: {
    [EPlacement.NOWHERE]: 'al|el|la|a partir de|a partir del',
    [EPlacement.BESIDE_PHRASE]: 'a',
    [EPlacement.BEFORE_BREAK]: 'las|para las|para la',
    [EPlacement.AT_EDGE]: 'a la|alas|sobre la|sobre las|hacia la|desde las|después de las',
    [EPlacement.ANYWHERE]: 'a las|al las|hacia las|a eso de las|alrededor de las|a partir de las'
  },
  approximately: 'unos|unas|aproximadamente',
  from: 'de|desde',
  to: 'a|al|a las|a la|hasta',
  between: 'entre',
  until: 'hasta|antes de|antes del',
  timeSuffix: 'en punto|más o menos',
  eveningActivity: 'cena|cenar|dormir|acostarse',

  hourUnit: { 4: 'hs|hrs', 12: 'hora|horas' },
  minuteUnit: "minuto|minutos|'",
  for: 'durante|por',
  lengthPrefix: 'de',
  in: 'en|dentro de',
  intervalJoiner: 'en',

  relativeDay: { 0: 'hoy', 1: 'mañana|mñn', 2: 'pasado mañana|pasado mñn' },
  relativeWeek: { 0: 'esta semana', 1: 'la semana que viene|la próxima semana|la semana próxima' },
  weekday: 'lunes, martes, miércoles, jueves, viernes, sábado, domingo',
  shortWeekday: 'lun, mar, mié, jue, vie, sáb, dom',
  month: `enero|ene, febrero|feb, marzo|mar, abril|abr, mayo|may, junio|jun, julio|jul, agosto|ago,
    septiembre|setiembre|sept|sep, octubre|oct, noviembre|nov, diciembre|dic`,
  on: 'el|este|el día|a partir de|a partir del|desde|desde el',
  next: 'próximo',
  nextSuffix: 'próximo|que viene',
  dateArticle: 'el|el día|día|los días',

  every: 'cada|todos los|todas las',
  otherSuffix: 'alternos|alternas|por medio',
  period: 'día|días, semana|semanas, mes|meses, año|años',
  periodAdverb: 'a diario|diariamente, semanalmente, mensualmente',
  ofMonth: 'del mes|de mes',
  alternatePeriod: 'un día sí y otro no, una semana sí y otra no|quincenalmente',
  pluralWeekday: { 6: 'sábados', 7: 'domingos' },
  pluralArticle: 'los',
  weekdaySet: 'día laborable|día hábil, fin de semana',
  pluralWeekdaySet: 'entre semana|días laborables|laborables|días hábiles, fines de semana',
  last: 'último',
  lastDay: 'último día',
  dutyOn: 'sí|de trabajo|trabajo|de turno',
  dutyOff: 'no|de descanso|descanso|libres|libre',

  article: 'un|una',
  of: 'de|del',
  and: 'y',
  or: 'o|u',
  link: 'de|del|para',
  connective: 'con|en|a|al|para|por|y|sobre',
  owner: 'con|para|de|del|al|la',
  unsupported: `ayer|anoche|anteayer|el mes que viene|el próximo mes|este fin de semana|
    veces al día|veces por semana|excepto|salvo`,
  unsupportedPrefix: 'hace|pasado|pasados|últimos|últimas|próximos|próximas',
  unsupportedSuffix: 'pasado|y pico',
  homonym: 'tarde|mañana',
  plain: 'el mar|viernes santo|santo domingo'
};
