import { EDayPart } from '@/lib/enums/EDayPart';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

/** Punctuation and English times, which are read in every language. */
export const COMMON: TVocabulary = {
  zero: 'zero',
  fraction: { 15: 'quarter|¼', 30: 'half|½', 45: '¾' },
  label: '#|№|$|£|€|¥',

  namedTime: { 720: 'noon|12 noon|midday', 1440: 'midnight|12 midnight' },
  hourMark: "h|o'clock|oclock|o clock",
  minutesPast: 'past',
  minutesTo: 'to',
  meridiem: {
    [EDayPart.AM]: 'am|a.m.|a.m|a. m.|a. m|a m',
    [EDayPart.PM]: 'pm|p.m.|p.m|p. m.|p. m|p m|p'
  },
  dayPart: {
    [EDayPart.AM]: 'in the morning|in morning|in the am',
    [EDayPart.PM]: 'in the pm',
    [EDayPart.AFTERNOON]: 'in the afternoon|in afternoon',
    [EDayPart.EVENING]: 'in the evening|in evening',
    [EDayPart.NIGHT]: 'at night|in the night'
  },

  at: { [EPlacement.AT_EDGE]: 'at|@' },
  from: 'from',
  to: '-|to|till|until',
  until: 'till|until',

  hourUnit: { 4: 'h|hour|hours|hr|hrs' },
  minuteUnit: 'm|min|mins|minute|minutes',
  for: 'for',

  dutyOn: 'on',
  dutyOff: 'off',
  panamaRota: '2-2-3',

  and: '&|+',
  or: '/',
  comma: ',|、|・|·|/',
  link: ',|、|-',
  connective: ',|.|;|:|!|?|-|(|)|、|。|@',
  unsupportedSuffix: `%|°|€|euro|euros|km|cm|mm|kg|mg|ml|
    utc|gmt|bst|cet|cest|edt|cst|cdt|mst|mdt|pst|pdt|jst|kst|aest`
};
