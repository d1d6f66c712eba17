import type { ILocalizer } from '@/i18n/localizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { ISnapshotItem, IWidgetSnapshot } from '@/lib/types/IWidgetPublisher';
import type { IOccurrence, TReadDay } from '@/lib/types/occurrences';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { getEndMin, isSecondHalf } from '@/utils/items/itemTimes';

// Yesterday, which is today again after a flight west, then seven days.
const SNAPSHOT_DAY_COUNT = 8;

export function buildWidgetSnapshot(
  todayKey: TDayKey,
  theme: IWidgetSnapshot['theme'],
  { getText, formatTime }: ILocalizer,
  readDay: TReadDay
): IWidgetSnapshot {
  function buildItem(item: IOccurrence): ISnapshotItem {
    const { dayKey, title, startMin, endMin, color, done, when, source } = item;
    const untilLabel = getText('widgets.until', {
      time: formatTime(getEndMin(when))
    });
    return {
      dayKey,
      title,
      startMin,
      endMin,
      color,
      done,
      when,
      source,
      startLabel: formatTime(startMin),
      untilLabel
    };
  }

  function buildDay(dayKey: TDayKey): IWidgetSnapshot['days'][number] {
    const nextItem = readDay(addDays(dayKey, 1)).find((item) => !item.done && !isSecondHalf(item));
    return {
      dayKey,
      items: readDay(dayKey).map(buildItem),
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
