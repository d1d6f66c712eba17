import type { ILocalizer } from '@/i18n/localizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { ISnapshotDay, ISnapshotItem, IWidgetSnapshot } from '@/lib/types/IWidgetPublisher';
import type { TReadDay } from '@/lib/types/occurrences';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { getEndMin, isSecondHalf } from '@/utils/items/itemTimes';
import { memoizeByDay } from '@/utils/widgets/dayCache';

const SNAPSHOT_DAY_COUNT = 8;

/** Lists yesterday, which is today again after a flight west, and then seven days. */
export function listSnapshotDayKeys(todayKey: TDayKey): TDayKey[] {
  return listDayKeys(addDays(todayKey, -1), SNAPSHOT_DAY_COUNT);
}

const buildItems = memoizeByDay((items, { getText, formatTime }): ISnapshotItem[] =>
  items.map(({ dayKey, title, startMin, endMin, color, done, when, source }) => {
    const startLabel = formatTime(startMin);
    const untilLabel = getText('widgets.until', { time: formatTime(getEndMin(when)) });
    return { dayKey, title, startMin, endMin, color, done, when, source, startLabel, untilLabel };
  })
);

function buildDay(dayKey: TDayKey, localizer: ILocalizer, readDay: TReadDay): ISnapshotDay {
  const { getText, formatTime } = localizer;
  const nextItem = readDay(addDays(dayKey, 1)).find((item) => !item.done && !isSecondHalf(item));
  return {
    dayKey,
    items: buildItems(readDay(dayKey), localizer),
    nextDayItem: nextItem && {
      title: nextItem.title,
      startLabel: getText('widgets.tomorrowAt', { time: formatTime(nextItem.startMin) })
    }
  };
}

export function buildWidgetSnapshot(
  todayKey: TDayKey,
  theme: IWidgetSnapshot['theme'],
  localizer: ILocalizer,
  readDay: TReadDay
): IWidgetSnapshot {
  return {
    theme,
    days: listSnapshotDayKeys(todayKey).map((dayKey) => buildDay(dayKey, localizer, readDay)),
    emptyLabel: localizer.getText('widgets.nothingLeft'),
    expiredLabel: localizer.getText('widgets.expired')
  };
}
