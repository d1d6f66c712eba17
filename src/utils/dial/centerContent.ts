import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IItemTimes } from '@/lib/types/Item';
import type { IOccurrence, TReadDay } from '@/lib/types/occurrences';
import { countMinutesUntil, findCurrentTask, findNextItem } from '@/utils/items/dayFocus';
import {
  getDurationMin,
  getEndMin,
  getWholeTimes,
  isSecondHalf,
  isTask
} from '@/utils/items/itemTimes';

export interface ICenterContent {
  /** The item named above the figure. */
  item?: IOccurrence;
  /** The main line. Its digits are drawn large. */
  figure?: string;
  detail?: string;
}

function describeToday(
  items: IOccurrence[],
  clock: IClockReading,
  localizer: ILocalizer,
  readDay: TReadDay
): ICenterContent {
  const { getText, formatDuration, formatTime, formatTimes } = localizer;
  const currentTask = findCurrentTask(items, clock);
  const nextItem = findNextItem(items, clock);

  if (currentTask) {
    const duration = formatDuration(
      countMinutesUntil(
        { dayKey: currentTask.dayKey, minuteOfDay: getEndMin(getWholeTimes(currentTask)) },
        clock
      )
    );
    return {
      item: currentTask,
      figure: getText('dial.timeLeft', { duration }),
      detail:
        nextItem &&
        getText('dial.next', { title: nextItem.title, time: formatTime(nextItem.startMin) })
    };
  }
  if (nextItem) {
    const duration = formatDuration(
      countMinutesUntil({ dayKey: nextItem.dayKey, minuteOfDay: nextItem.startMin }, clock)
    );
    return {
      item: nextItem,
      figure: getText('dial.startsIn', { duration }),
      detail: formatTimes(nextItem.when)
    };
  }
  return {
    figure: formatTime(clock.minuteOfDay),
    detail: getText(items.length > 0 ? 'dial.nothingLeft' : 'dial.emptyHint')
  };
}

export function describeDay(
  dayKey: TDayKey,
  items: IOccurrence[],
  clock: IClockReading,
  localizer: ILocalizer,
  readDay: TReadDay
): ICenterContent {
  if (dayKey === clock.todayKey) return describeToday(items, clock, localizer, readDay);

  const { getText, formatTime } = localizer;
  const isPast = dayKey < clock.todayKey;
  if (items.length === 0) return { detail: getText(isPast ? 'dial.emptyPast' : 'dial.emptyHint') };

  const firstItem = isPast ? undefined : items.find((item) => !isSecondHalf(item));
  return {
    figure: getText('dial.itemCount', { count: items.length }),
    detail:
      firstItem &&
      getText('dial.first', { title: firstItem.title, time: formatTime(firstItem.startMin) })
  };
}

export function describeDrag(
  item: IOccurrence,
  times: IItemTimes,
  { formatDuration, formatTimes }: ILocalizer
): ICenterContent {
  return {
    item,
    figure: formatTimes(times),
    detail: isTask(item) ? formatDuration(getDurationMin(times)) : undefined
  };
}
