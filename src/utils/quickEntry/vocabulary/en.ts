import { EDayPart } from '@/lib/enums/EDayPart';
import { EPeriod } from '@/lib/enums/EPeriod';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

export const EN: TVocabulary = {
  number: `one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
    fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`,
  tens: ', twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety',
  numberJoiner: '-',
  zero: 'oh|o',
  amount: { 0.5: '.5', 1: 'a|an', 2: 'a couple|a couple of|couple of' },
  fraction: { 15: 'one quarter', 45: 'three quarters|three quarter|three-quarters' },
  ordinal: 'first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth',
  ordinalMark: 'st|nd|rd|th',
  label: `page|pages|pp|pp.|chapter|chapters|ch|verses|section|sections|question|questions|
    problems|exercises|slides|steps|step|unit|part|level|episode|episodes|season|room|gate|
    platform|number|no.|version|size|ages|aged|grade|year|week|score|won|lost|reps|
    pay|transfer|refund|owe`,

  namedTime: {
    720: 'mid day|mid-day|twelve noon|12:00 noon',
    1440: 'mid-night|twelve midnight|12:00 midnight'
  },
  hourMark: 'sharp|ish|-ish',
  hourOffset: { 30: 'half' },
  minutesPast: 'after',
  minutesTo: 'before|till|til',
  meridiem: { [EDayPart.AM]: 'a' },
  dayPart: {
    [EDayPart.AM]: 'early morning|early in the morning|in the early morning',
    [EDayPart.MIDDAY]: 'lunchtime|at lunchtime',
    [EDayPart.AFTERNOON]: 'late afternoon|in the late afternoon',
    [EDayPart.EVENING]: 'early evening|in the early evening',
    [EDayPart.NIGHT]: 'late at night'
  },
  dayPartNoun: {
    [EDayPart.AM]: 'morning|mornings',
    [EDayPart.AFTERNOON]: 'afternoon|afternoons',
    [EDayPart.EVENING]: 'evening|evenings',
    [EDayPart.NIGHT]: 'night|nights'
  },
  todayPart: {
    [EDayPart.AM]: 'this morning',
    [EDayPart.AFTERNOON]: 'this afternoon',
    [EDayPart.EVENING]: 'this evening',
    [EDayPart.EVENING_OR_NIGHT]: 'tonight|tonite'
  },

  at: {
    [EPlacement.NOWHERE]: 'for|after|starting|starting from',
    [EPlacement.AT_EDGE]: 'around|starting at'
  },
  approximately: 'about|around|approx|approximately|roughly|exactly',
  from: 'later than',
  to: "til|untill|'til|through|thru|but before",
  between: 'between|in between',
  until: "til|untill|'til|up to|up until|before",
  timeSuffix: 'sharp|ish|-ish|onwards|on the dot|approximately|or so',
  eveningActivity: 'dinner|supper|drinks|bed|bedtime|sleep',

  hourUnit: { 12: 'h|-hour|more hour|more hours|extra hour|extra hours' },
  minuteUnit: '-minute|-minutes|-min|more minutes|extra minutes|additional minutes',
  in: 'in',
  laterSuffix: 'from now',

  relativeDay: {
    0: 'today',
    1: 'tomorrow|tmrw|tmr|tomorow|tommorow|tommorrow',
    2: 'day after tomorrow|the day after tomorrow',
    7: 'a week from now|a week from today|a week today'
  },
  relativeWeek: { 0: 'this week', 1: 'next week' },
  weekday: 'monday, tuesday, wednesday, thursday, friday, saturday, sunday',
  shortWeekday: 'mon, tue|tues, wed|weds, thu|thur|thurs, fri, sat, sun',
  month: `january|jan, february|feb, march|mar, april|apr, may, june|jun, july|jul, august|aug,
    september|sept|sep, october|oct, november|nov, december|dec`,
  on: 'on|this|starting|starting on|starting from',
  next: 'next|coming',

  every: 'every|each',
  other: 'other',
  alternate: 'alternate|alternating',
  period: 'day|days, week|weeks, month|months, year|years',
  periodAdverb: 'once a day, once a week, once a month',
  periodAdjective: 'daily|everyday, weekly, monthly',
  ofMonth: 'of the month',
  alternatePeriod: { [EPeriod.WEEK]: 'fortnightly|every fortnight|biweekly' },
  pluralWeekday: 'mondays, tuesdays, wednesdays, thursdays, fridays, saturdays, sundays',
  weekdaySet: 'weekday|workday|working day, weekend',
  pluralWeekdaySet: 'weekdays|workdays, weekends|at weekends',
  last: 'last',
  lastDay: 'last day',

  article: 'a|an',
  the: 'the',
  of: 'of',
  and: 'and',
  or: 'or',
  link: 'of|for|from',
  connective: `with|w|at|in|on|for|to|and|then|about|re|near|by|outside|via|from|before|after|if|
    so|but|please`,
  owner: 'with|for|of|from|about|the|a|my|our',
  possessive: "'s",
  unsupported: `yesterday|last night|last week|next month|next year|this weekend|next weekend|
    yearly|annually|every hour|twice a day|times a day|twice a week|times a week|except|
    at the weekend|on the weekend|after next|a week from`,
  unsupportedPrefix: 'by|since|not|no|than|within|twice|times|a week',
  unsupportedSuffix: 'ago|later|earlier|early|late|est|et|pt|ist|eastern|pacific',
  homonym: 'early morning|lunchtime|late afternoon|early evening',
  plain: '7-eleven|black friday|good friday|cyber monday|good morning|good night'
};
