import type { ILocalizer } from '@/i18n/localizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { Item, TReadDayItems } from '@/lib/types/Item';
import type { ISnapshotItem, IWidgetSnapshot } from '@/lib/types/IWidgetPublisher';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { findFirstHalf, getRealEnd } from '@/utils/splitTasks';

// Yesterday, which is today again after a flight west, then seven days.
const SNAPSHOT_DAY_COUNT = 8;

export function buildWidgetSnapshot(
  todayKey: TDayKey,
  theme: IWidgetSnapshot['theme'],
  { getText, formatTime }: ILocalizer,
  readDayItems: TReadDayItems
): IWidgetSnapshot {
  function buildItem(item: Item): ISnapshotItem {
    const { dayKey, title, startMin, endMin, color, done } = item;
    const untilLabel = getText('widgets.until', {
      time: formatTime(getRealEnd(item, readDayItems).minuteOfDay)
    });
    return {
      dayKey,
      title,
      startMin,
      endMin,
      color,
      done,
      startLabel: formatTime(startMin),
      untilLabel
    };
  }

  function buildDay(dayKey: TDayKey): IWidgetSnapshot['days'][number] {
    const nextItem = readDayItems(addDays(dayKey, 1)).find(
      (item) => !item.done && !findFirstHalf(item, readDayItems)
    );
    return {
      dayKey,
      items: readDayItems(dayKey).map(buildItem),
      nextDayItem: nextItem && {
        title: nextItem.title,
        startLabel: getText('widgets.tomorrowAt', { time: formatTime(nextItem.startMin) })
      }
    };
  }

  return {
    theme,
    days: listDayKeys(addDays(todayKey, -1), SNAPSHOT_DAY_COUNT).map(buildDay),
    emptyLabel: getText('dial.nothingLeft'),
    expiredLabel: getText('widgets.expired')
  };
}
