import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { TRole, TRoleValues } from '@/utils/quickEntry/tokens/token';

const MAX_HOUR = 24;
const CLOCK = /^(\d{1,2})([:.,]?)([0-5]\d)(?::00)?$/;
const DECIMAL = /^\d+[.,]\d{1,2}$/;
const SHORT_DATE = /^\d{1,2}([./])\d{1,2}$/;
const FULL_DATE = /^\d{1,4}([./-])\d{1,2}\1\d{1,4}$/;

const CLOCK_ROLES: Record<string, TRole> = {
  ':': 'colonClock',
  '.': 'dottedClock',
  // These two are times only after a preposition.
  ',': 'compactClock',
  '': 'compactClock'
};
const FRACTION_MINUTES: Record<string, number> = {
  '1/4': 15,
  '1/3': 20,
  '1/2': 30,
  '2/3': 40,
  '3/4': 45
};

/** Returns the roles of an integer, whether it is spelled out or written in digits. */
export function getIntegerRoles(value: number): TRoleValues {
  const roles: TRoleValues = { count: value, amount: value };
  if (value <= MAX_HOUR) roles.hour = value;
  if (value < MINUTES_PER_HOUR) roles.minute = value;
  if (value >= 10 && value < MINUTES_PER_HOUR) roles.twoDigitMinute = value;
  if (value >= 1 && value <= 31) roles.dayOfMonth = value;
  if (value >= 1 && value <= 12) roles.monthNumber = value;
  if (value >= 2000 && value < 2100) roles.year = value;
  return roles;
}

/** Returns the roles of digits with their inner punctuation, such as `7`, `7:30` or `3/2`. */
export function getDigitRoles(text: string): TRoleValues {
  const roles = /^\d+$/.test(text) ? getIntegerRoles(Number(text)) : {};
  roles.digits = 1;
  if (/^0\d$/.test(text)) roles.twoDigitMinute = Number(text);
  if (DECIMAL.test(text)) roles.amount = Number(text.replace(',', '.'));
  if (text in FRACTION_MINUTES) roles.fraction = FRACTION_MINUTES[text];

  const [, hour, separator, minute] = CLOCK.exec(text) ?? [];
  if (Number(hour) <= MAX_HOUR)
    roles[CLOCK_ROLES[separator]] = Number(hour) * MINUTES_PER_HOUR + Number(minute);

  const dateSeparator = SHORT_DATE.exec(text)?.[1];
  if (dateSeparator === '.') roles.dottedDate = 1;
  if (dateSeparator === '/' || FULL_DATE.test(text)) roles.numericDate = 1;
  return roles;
}
