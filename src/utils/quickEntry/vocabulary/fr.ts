import { EDayPart } from '@/lib/enums/EDayPart';
import { EPeriod } from '@/lib/enums/EPeriod';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

export const FR: TVocabulary = {
  number: `une|un, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, treize,
    quatorze, quinze, seize`,
  tens: `dix, vingt, trente, quarante, cinquante, soixante, soixante-dix,
    quatre-vingts|quatre-vingt, quatre-vingt-dix|quatre vingt dix`,
  numberJoiner: '-|et|-et-',
  fraction: { 15: 'quart', 30: 'demi|demie|demi-', 45: 'trois quarts|trois-quarts|trois quart' },
  ordinal: 'premier|première, deuxième|second, troisième, quatrième',
  ordinalMark: 'er|e|ème',
  label: `page|pages|p.|chapitre|chapitres|exercices|épisode|épisodes|saison|partie|salle|chambre|
    porte|quai|numéro|n°|version|taille`,

  namedTime: { 720: 'midi', 1440: 'minuit' },
  hourMark: 'heure|heures',
  fractionSuffix: { 45: 'trois quarts' },
  plus: 'et|passé de|passées de',
  minus: 'moins|moins le',
  dayPart: {
    [EDayPart.AM]: 'du matin|du mat|le matin|au matin|dans la matinée|de la matinée|en matinée',
    [EDayPart.AFTERNOON]: `de l'après-midi|de l'après midi|de l'aprem|l'après-midi|l'après midi|
      dans l'après-midi|dans l'après midi`,
    [EDayPart.EVENING]: 'du soir|le soir|au soir|dans la soirée|de la soirée|en soirée',
    [EDayPart.NIGHT]: 'de la nuit|la nuit|dans la nuit'
  },
  dayPartNoun: {
    [EDayPart.AM]: 'matin|matins',
    [EDayPart.AFTERNOON]: 'après-midi|après midi|aprem',
    [EDayPart.EVENING]: 'soir|soirs',
    [EDayPart.NIGHT]: 'nuit|nuits'
  },
  todayPart: {
    [EDayPart.AM]: 'ce matin',
    [EDayPart.AFTERNOON]: 'cet après-midi|cet après midi|cet aprem',
    [EDayPart.EVENING]: 'ce soir',
    [EDayPart.NIGHT]: 'cette nuit'
  },

  at: {
    [EPlacement.NOWHERE]:
      'à|ce|vers|pour|dès|après|à partir de|aux alentours de|autour de|plutôt vers'
  },
  approximately: 'environ|à peu près',
  from: 'de|du',
  to: "à|au|jusqu'à|jusqu'au",
  between: 'entre',
  until: "jusqu'à|jusqu'au|avant",
  timeSuffix: 'pile|précises|environ',
  eveningActivity: 'dîner|souper|soirée|coucher|dormir',

  hourUnit: { 8: 'heure|heures' },
  minuteUnit: "mn|'|-minutes",
  for: 'pendant|durant',
  lengthPrefix: "de|d'|pour",
  in: 'dans',

  relativeDay: {
    0: "aujourd'hui|aujourdhui",
    1: 'demain|dem1',
    2: 'après-demain|après demain|après-dem1|après dem1'
  },
  relativeWeek: { 0: 'cette semaine', 1: 'la semaine prochaine|semaine prochaine' },
  weekday: 'lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche',
  shortWeekday: 'lun, mar, mer, jeu, ven, sam, dim',
  month: `janvier|janv|jan, février|févr|fév, mars, avril|avr, mai, juin, juillet|juil, août,
    septembre|sept, octobre|oct, novembre|nov, décembre|déc`,
  on: 'le|ce|dès|à partir de|à partir du',
  next: 'prochain',
  nextSuffix: 'prochain',
  dateArticle: 'le',

  every: 'chaque|tous les|toutes les',
  otherSuffix: 'sur deux|sur 2',
  period: 'jour|jours, semaine|semaines, mois, an|ans|année',
  periodAdverb: 'quotidiennement, hebdomadairement, mensuellement',
  ofMonth: 'du mois',
  alternatePeriod: { [EPeriod.WEEK]: 'tous les quinze jours|tous les 15 jours' },
  pluralWeekday: 'lundis, mardis, mercredis, jeudis, vendredis, samedis, dimanches',
  pluralArticle: 'les',
  weekdaySet: 'jour de semaine|jour ouvré|jour ouvrable, week-end|weekend',
  pluralWeekdaySet: 'en semaine|jours de semaine|jours ouvrés|jours ouvrables, week-ends|weekends',
  last: 'dernier|derniers',
  lastDay: 'dernier jour',
  dutyOn: 'de travail|travail|travaillés',
  dutyOff: 'de repos|repos|de congé',

  article: 'un|une',
  of: "de|d'",
  and: 'et',
  or: 'ou',
  link: 'de|du|pour',
  connective: 'avec|à|au|chez|dans|en|pour|sur|et|puis',
  owner: "pour|de|d'|du|la|un|avec|chez",
  unsupported: `hier|le mois prochain|ce week-end|fois par jour|
    fois par semaine|sauf|sam à`,
  unsupportedPrefix: "il y a|depuis|que|d'ici",
  unsupportedSuffix: 'dernier|plus tard|plus tôt|suivantes',
  plain: 'mardi gras|vendredi saint'
};
