import type { TLanguage } from '@/lib/constants/languages';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type { TRepeat } from '@/lib/types/repeats';

export interface IQuickEntryOptions {
  language: TLanguage;
  uses24HourClock: boolean;
  /** Its region sets the order of a numeric date. Without it, English is day-first. */
  formatLocale?: string;
  /** Defaults to Monday. */
  firstWeekday?: TWeekday;
  /** The day that a line with no day of its own is saved to. Defaults to today. */
  shownDayKey?: TDayKey;
  /** True in the routine editor, where no time is resolved against the current hour. */
  isRoutine?: boolean;
}

/** What a line of text specifies. A field that it does not mention is absent. */
export interface IQuickEntry {
  title: string;
  dayKey?: TDayKey;
  startMin?: number;
  /** 1–1440. It is below `startMin` when the range crosses midnight. */
  endMin?: number;
  durationMin?: number;
  /** The day and the start are not stated, but taken from the end of the previous line. */
  isChained?: true;
  repeat?: TRepeat;
}

export type TEntryLinesResult =
  { status: 'parsed'; entries: IQuickEntry[] } | { status: 'tooManyLines'; lineCount: number };
