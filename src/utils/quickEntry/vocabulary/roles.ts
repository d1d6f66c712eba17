type TNumberRole =
  | 'number' // seven
  | 'tens' // twenty, as 2
  | 'numberJoiner' // treinta [y] dos
  | 'zero' // six [oh] five
  | 'amount' // [an] hour, [anderthalb] Stunden
  | 'fraction' // half, in minutes
  | 'ordinal' // second
  | 'ordinalMark' // 2[nd]
  | 'label'; // [page] 12

type TClockRole =
  | 'namedTime' // noon, in minutes
  | 'hourMark' // 7 [Uhr]
  | 'minuteMark' // 7時10[分], in minutes
  | 'hourOffset' // [halb] 4, in minutes from the hour
  | 'fractionSuffix' // 7時[半]
  | 'minutesPast' // 20 [past] 4
  | 'minutesTo' // 20 [to] 4
  | 'plus' // las 5 [y] diez
  | 'minus' // las 5 [menos] diez
  | 'minusSuffix'; // 9時10分[前]

/** The value of each is an `EDayPart`. */
type TDayPartRole =
  | 'meridiem' // 7[pm]
  | 'dayPart' // in the evening
  | 'dayPartPrefix' // [午後]3時
  | 'dayPartNoun' // Friday [evening]
  | 'todayPart' // tonight
  | 'tomorrowPart'; // domattina

type TTimeRole =
  | 'at' // The value is the `EPlacement` of a bare hour after the word.
  | 'approximately'
  | 'from'
  | 'to'
  | 'between'
  | 'until'
  | 'untilSuffix' // 5時[まで]
  | 'timeSuffix' // 7 [sharp]
  | 'eveningActivity'; // dinner

type TLengthRole =
  | 'hourUnit' // If it is an `hourMark` too, the value is the most hours that mean a length.
  | 'minuteUnit' // In minutes.
  | 'for'
  | 'lengthPrefix' // réunion [de] 2h, which can also precede a time
  | 'lengthSuffix' // 1시간 [동안]
  | 'in' // [in] 20 minutes
  | 'intervalJoiner' // de 8 [em] 8 horas
  | 'laterSuffix'; // 20分[後]

type TDayRole =
  | 'relativeDay' // tomorrow, in days from today
  | 'relativeWeek' // next week, in weeks from this one
  | 'weekPrefix' // [下]周一, likewise
  | 'weekday'
  | 'shortWeekday' // sat
  | 'weekdayInitial' // [月][水][金], read only in a list
  | 'month'
  | 'on'
  | 'next'
  | 'nextSuffix' // lundi [prochain]
  | 'dateArticle' // [le] 16
  | 'yearMark' // 2027[年]
  | 'monthMark' // 1[月]
  | 'dayMark'; // 15[日]

type TRepeatRole =
  | 'every'
  | 'everySuffix' // 3日[ごと]
  | 'other' // every [other] day
  | 'alternate' // [alternate] Tuesdays
  | 'otherSuffix' // un mardi [sur deux]
  | 'period' // week. This value and the next three are an `EPeriod`.
  | 'periodAdverb' // täglich
  | 'periodAdjective' // daily, which can also describe a title's noun
  | 'alternatePeriod' // fortnightly
  | 'ofMonth' // first Monday [of the month]
  | 'pluralWeekday' // Mondays
  | 'pluralArticle' // [los] lunes
  | 'weekdaySet' // every [weekday], every [weekend]
  | 'pluralWeekdaySet' // weekdays, weekends
  | 'last'
  | 'lastDay'
  | 'dutyOn' // 4 [on] 4 off
  | 'dutyOff'
  | 'panamaRota'; // 2-2-3

type TContextRole =
  | 'article' // a
  | 'the'
  | 'of'
  | 'and'
  | 'or'
  | 'comma'
  | 'link' // Joins two phrases: alle 9 [di] sabato.
  | 'connective' // Cannot be what a number counts: at 7 [with] Sam.
  | 'owner' // Ties the next word to the title: pack [for] tomorrow.
  | 'particle' // Belongs to the phrase that it is attached to: 7時[に].
  | 'weakParticle' // A particle unless hiragana follows: 7時[は]みがき.
  | 'possessive' // A particle that ties a day to the title: 明日[の]準備.
  | 'unsupported' // Changes a phrase beside it in a way that is not read: yesterday.
  | 'unsupportedPrefix' // [since] Monday
  | 'unsupportedSuffix' // 2 hours [ago]
  | 'homonym' // A part of the day only beside a day or a time: früh also means early.
  | 'plain'; // Only looks like a phrase: Black Friday.

export type TWordRole =
  | TNumberRole
  | TClockRole
  | TDayPartRole
  | TTimeRole
  | TLengthRole
  | TDayRole
  | TRepeatRole
  | TContextRole;

/**
 * The words of each role, with `|` between synonyms. A record is keyed by the words' value. In a
 * string the value starts at 1, and a comma followed by white space starts the next value.
 */
export type TVocabulary = Partial<Record<TWordRole, string | Record<number, string>>>;
