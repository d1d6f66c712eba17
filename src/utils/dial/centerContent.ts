import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { Item, TItemTimes, TReadDayItems } from '@/lib/types/Item';
import { countMinutesUntil, findCurrentTask, findNextItem } from '@/utils/items/dayFocus';
import { getDurationMin, isTask } from '@/utils/items/itemTimes';
import { findFirstHalf, getRealEnd, getRealTimes } from '@/utils/splitTasks';

export interface ICenterContent {
  /** The item named above the figure. */
  item?: Item;
  /** The main line. Its digits are drawn large. */
  figure?: string;
  detail?: string;
}

function describeToday(
  items: Item[],
  clock: IClockReading,
  localizer: ILocalizer,
  readDayItems: TReadDayItems
): ICenterContent {
  const { getText, formatDuration, formatTime, formatTimes } = localizer;
  const currentTask = findCurrentTask(items, clock);
  const nextItem = findNextItem(items, clock);

  if (currentTask) {
    const duration = formatDuration(
      countMinutesUntil(getRealEnd(currentTask, readDayItems), clock)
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
      detail: formatTimes(getRealTimes(nextItem, readDayItems))
    };
  }
  return {
    figure: formatTime(clock.minuteOfDay),
    detail: getText(items.length > 0 ? 'dial.nothingLeft' : 'dial.emptyHint')
  };
}

export function describeDay(
  dayKey: TDayKey,
  items: Item[],
  clock: IClockReading,
  localizer: ILocalizer,
  readDayItems: TReadDayItems
): ICenterContent {
  if (dayKey === clock.todayKey) return describeToday(items, clock, localizer, readDayItems);

  const { getText, formatTime } = localizer;
  const isPast = dayKey < clock.todayKey;
  if (items.length === 0) return { detail: getText(isPast ? 'dial.emptyPast' : 'dial.emptyHint') };

  const firstItem = isPast ? undefined : items.find((item) => !findFirstHalf(item, readDayItems));
  return {
    figure: getText('dial.itemCount', { count: items.length }),
    detail:
      firstItem &&
      getText('dial.first', { title: firstItem.title, time: formatTime(firstItem.startMin) })
  };
}

export function describeDrag(
  item: Item,
  times: TItemTimes,
  { formatDuration, formatTimes }: ILocalizer
): ICenterContent {
  return {
    item,
    figure: formatTimes(times),
    detail: isTask(item) ? formatDuration(getDurationMin(times)) : undefined
  };
}
