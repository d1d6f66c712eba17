import type { EDayPart } from '@/lib/enums/EDayPart';
import type { EPeriod } from '@/lib/enums/EPeriod';
import type { EPlacement } from '@/lib/enums/EPlacement';
import type { TWeekday } from '@/lib/types/calendar';

/** `unambiguous` is 19:00 or noon, `padded` is 07:30, `digital` is 7:30, and `spoken` is "7". */
export type TNotation = 'unambiguous' | 'padded' | 'digital' | 'spoken';

/** A clock time as typed, before its half of the day is known. */
export interface ITimePoint {
  minute: number;
  notation: TNotation;
  dayPart?: EDayPart;
  /** True in "3 at night", and false in "night at 3". */
  isDayPartTrailing?: boolean;
}

/** What phrases state, before it is resolved against the clock. */
export interface IPhraseFields {
  start?: ITimePoint;
  end?: ITimePoint;
  dayPart?: EDayPart;
  durationMin?: number;
  delayMin?: number;

  dayOffset?: number;
  weekOffset?: number;
  weekdays?: TWeekday[];
  /** True in "next Monday", which is never today. */
  excludesToday?: boolean;
  numericDate?: string;
  dayOfMonth?: number;
  month?: number;
  year?: number;

  /** True if `weekdays` recur. */
  isRecurring?: boolean;
  /** True in "the 1st of the month" and "the first Monday of the month". */
  isMonthly?: boolean;
  /** Counts a weekday within its month. -1 is the last one. */
  ordinal?: number;
  period?: EPeriod;
  interval?: number;
  /** The lengths of a rota's runs of days, alternately on and off. */
  runLengths?: number[];

  /** True if the phrase is recognized but has no result, such as "in 2 months". */
  isUnsupported?: boolean;
}

/** A run of tokens that states something. `endIndex` is exclusive. */
export interface IPhrase {
  startIndex: number;
  endIndex: number;
  placement: EPlacement;
  fields: IPhraseFields;
}

/** Tells whether two phrases state the same field, as two times or two days do. */
export function hasSharedField(first: IPhrase, second: IPhrase): boolean {
  return Object.keys(first.fields).some((key) => key in second.fields);
}

/** Tells whether the token at `index` is outside all `phrases`. */
export function isTitleIndex(phrases: IPhrase[], index: number): boolean {
  return phrases.every(({ startIndex, endIndex }) => index < startIndex || index >= endIndex);
}

export function isRepeating({ period, isRecurring, isMonthly }: IPhraseFields): boolean {
  return Boolean(period || isRecurring || isMonthly);
}
