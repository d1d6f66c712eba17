import type { ILocalizer } from '@/i18n/localizer';
import type { TItemColor } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IItemTimes } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import { countMinutesUntil, findCurrentTask, findNextItem } from '@/utils/items/dayFocus';
import { getDurationMin, getEndMin, getWholeTimes, isSecondHalf } from '@/utils/items/itemTimes';

// How far the center looks into tomorrow. An empty day keeps its hint for longer.
const LOOKAHEAD_MIN = { planned: 12 * MINUTES_PER_HOUR, empty: 2 * MINUTES_PER_HOUR };

export interface ICenterContent {
  /** Named above the figure. */
  heading?: { title: string | null; color: TItemColor };
  /** The main line. Its digits are drawn large. */
  figure?: string;
  detail?: string;
}

export interface IDayContent extends ICenterContent {
  heading?: IOccurrence;
}

export function describeToday(
  items: IOccurrence[],
  tomorrowItems: IOccurrence[],
  clock: IClockReading,
  { getText, formatDuration, formatTime }: ILocalizer
): IDayContent {
  const timeOfDay = formatTime(clock.minuteOfDay);
  const formatTimeUntil = ({ dayKey }: IOccurrence, minuteOfDay: number): string =>
    formatDuration(countMinutesUntil({ dayKey, minuteOfDay }, clock));

  const task = findCurrentTask(items, clock);
  if (task) {
    const duration = formatTimeUntil(task, getEndMin(getWholeTimes(task)));
    return { heading: task, figure: getText('dial.timeLeft', { duration }), detail: timeOfDay };
  }

  const isEmpty = items.length === 0;
  const latestStartMin =
    clock.minuteOfDay + LOOKAHEAD_MIN[isEmpty ? 'empty' : 'planned'] - MINUTES_PER_DAY;
  const earlyItems = tomorrowItems.filter(({ startMin }) => startMin <= latestStartMin);
  const nextItem = findNextItem([...items, ...earlyItems], clock);
  if (nextItem) {
    const duration = formatTimeUntil(nextItem, nextItem.startMin);
    return { heading: nextItem, figure: getText('dial.startsIn', { duration }), detail: timeOfDay };
  }
  return { figure: timeOfDay, detail: getText(isEmpty ? 'dial.emptyHint' : 'dial.nothingLeft') };
}

export function describeOtherDay(
  dayKey: TDayKey,
  items: IOccurrence[],
  todayKey: TDayKey,
  { getText, formatTime }: ILocalizer
): IDayContent {
  const isPast = dayKey < todayKey;
  const countedItems = items.filter((item) => !item.isPreview);
  if (countedItems.length === 0)
    return { detail: getText(isPast ? 'dial.emptyPast' : 'dial.emptyHint') };

  const firstItem = isPast ? undefined : countedItems.find((item) => !isSecondHalf(item));
  return {
    figure: getText('dial.itemCount', { count: countedItems.length }),
    detail: firstItem && getText('dial.startsAt', { time: formatTime(firstItem.startMin) })
  };
}

/** `times` start in 0–1439. */
export function describeDrag(
  heading: ICenterContent['heading'],
  times: IItemTimes,
  { formatDuration, formatTimes }: ILocalizer
): ICenterContent {
  return {
    heading,
    figure: formatTimes(times),
    detail: times.endMin === null ? undefined : formatDuration(getDurationMin(times))
  };
}
