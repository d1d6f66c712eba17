import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading } from '@/lib/types/calendar';
import type { ILiveTask } from '@/lib/types/ILiveActivity';
import type { TReadDayItems } from '@/lib/types/Item';
import { findCurrentTask } from '@/utils/items/dayFocus';
import { findFirstHalf, getRealEnd, getRealTimes } from '@/utils/splitTasks';
import { getInstantMs } from '@/utils/wallClock';

/** Describes the current task for the live activity. Both halves of a split task give one result. */
export function findLiveTask(
  clock: IClockReading,
  localizer: ILocalizer,
  readDayItems: TReadDayItems
): ILiveTask | null {
  const task = findCurrentTask(readDayItems(clock.todayKey), clock);
  if (!task) return null;

  const firstHalf = findFirstHalf(task, readDayItems) ?? task;
  const end = getRealEnd(task, readDayItems);
  return {
    key: `${firstHalf.dayKey}/${firstHalf.id}`,
    title: task.title,
    color: task.color,
    startMs: getInstantMs(firstHalf.dayKey, firstHalf.startMin, clock.zone),
    endMs: getInstantMs(end.dayKey, end.minuteOfDay, clock.zone),
    timesLabel: localizer.formatTimes(getRealTimes(task, readDayItems)),
    finishedLabel: localizer.getText('widgets.finished'),
    channelName: localizer.getText('alerts.liveActivity')
  };
}
