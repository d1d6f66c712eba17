import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence, TReadDay } from '@/lib/types/occurrences';
import type { IDaysOff } from '@/lib/types/Routine';
import type { IPoint } from '@/utils/dial/polar';
import { isInRange } from '@/utils/month/dayRanges';
import { getMonthStart } from '@/utils/month/months';

export interface IDaySummary {
  dayKey: TDayKey;
  occurrences: IOccurrence[];
  /** All-day events, and untimed items on their first day or on the day of their tick. */
  untimedCount: number;
  hasNote: boolean;
}

export interface IMonthCell extends Omit<IDaySummary, 'untimedCount'> {
  /** Relative to the grid's top left corner. */
  center: IPoint;
  /** Excludes previews. */
  itemCount: number;
  isSelected: boolean;
  isDayOff: boolean;
  /** The day has passed, or belongs to the next month. */
  isDimmed: boolean;
}

interface IMonthContext {
  monthKey: TDayKey;
  todayKey: TDayKey;
  selectedDayKeys: TDayKey[];
  savedDaysOff: IDaysOff[];
  /** Replaces the saved days off that have its id. */
  draftDaysOff?: IDaysOff;
  /** Replaces the summaries' occurrences. */
  readDraftDay?: TReadDay;
  columnWidth: number;
  height: number;
}

/** Lays out `summaries`, seven to a row, with the rows spread over `height`. Null is an empty cell. */
export function buildMonthCells(
  summaries: (IDaySummary | null)[],
  { draftDaysOff, columnWidth, ...context }: IMonthContext
): IMonthCell[] {
  const rowPitch = (context.height * DAYS_PER_WEEK) / summaries.length;
  const daysOff = context.savedDaysOff
    .filter(({ id }) => id !== draftDaysOff?.id)
    .concat(draftDaysOff ?? []);

  return summaries.flatMap((summary, cellIndex) => {
    if (!summary) return [];
    const { dayKey, untimedCount, hasNote } = summary;
    const occurrences = context.readDraftDay?.(dayKey) ?? summary.occurrences;
    return {
      dayKey,
      occurrences,
      hasNote,
      center: {
        x: ((cellIndex % DAYS_PER_WEEK) + 0.5) * columnWidth,
        y: (Math.floor(cellIndex / DAYS_PER_WEEK) + 0.5) * rowPitch
      },
      itemCount: occurrences.filter(({ isPreview }) => !isPreview).length + untimedCount,
      isSelected: context.selectedDayKeys.includes(dayKey),
      isDayOff: daysOff.some(({ range }) => isInRange(range, dayKey)),
      isDimmed: dayKey < context.todayKey || getMonthStart(dayKey) !== context.monthKey
    };
  });
}
