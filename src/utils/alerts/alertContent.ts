import type { ILocalizer } from '@/i18n/localizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { IAlertPayload } from '@/lib/types/Notifier';
import type { TReadDay } from '@/lib/types/occurrences';
import type { IItemEvent } from '@/utils/alerts/itemEvents';
import { addDays } from '@/utils/dayKeys';
import { isSecondHalf, isTask } from '@/utils/items/itemTimes';

export interface IAlertContent {
  title: string;
  body: string;
  target: Omit<IAlertPayload, 'wallTime'>;
}

/** Describes all the starts and ends of one minute in one alert. */
export function describeItemEvents(
  events: IItemEvent[],
  localizer: ILocalizer,
  readDay: TReadDay
): IAlertContent {
  const endedItems = events.filter(({ type }) => type === 'end').map(({ item }) => item);
  const startedItems = events.filter(({ type }) => type === 'start').map(({ item }) => item);
  const titles = {
    ended: localizer.formatTitles(endedItems),
    next: localizer.formatTitles(startedItems)
  };

  // Done applies to what ended, or else to what starts, and only when that is a single item.
  const [actionItem, ...otherItems] = endedItems.length > 0 ? endedItems : startedItems;
  const endedKey = startedItems.length > 0 ? 'alerts.endedAndNext' : 'alerts.ended';
  return {
    title: endedItems.length > 0 ? localizer.getText(endedKey, titles) : titles.next,
    body: localizer.formatTimes((startedItems[0] ?? actionItem).when),
    target: { dayKey: actionItem.dayKey, ...(otherItems.length === 0 && { itemId: actionItem.id }) }
  };
}

/** An alert's text is fixed when it is scheduled, so the counts are as of `summaryMin`. */
export function describeSummary(
  dayKey: TDayKey,
  summaryMin: number,
  { getText, formatTime }: ILocalizer,
  readDay: TReadDay
): IAlertContent {
  const tasks = readDay(dayKey).filter(isTask);
  const doneCount = tasks.filter((task) => task.done || task.endMin <= summaryMin).length;
  const counts = { done: doneCount, remaining: tasks.length - doneCount };
  const firstItem = readDay(addDays(dayKey, 1)).find((item) => !isSecondHalf(item));

  return {
    title: getText('alerts.summaryTitle'),
    body: firstItem
      ? getText('alerts.summary', {
          ...counts,
          title: firstItem.title,
          time: formatTime(firstItem.startMin)
        })
      : getText('alerts.summaryEmptyTomorrow', counts),
    target: { dayKey }
  };
}
