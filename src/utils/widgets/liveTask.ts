import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading } from '@/lib/types/calendar';
import type { ILiveTask } from '@/lib/types/ILiveActivity';
import type { TReadDay } from '@/lib/types/occurrences';
import { findCurrentTask } from '@/utils/items/dayFocus';
import { getEndMin } from '@/utils/items/itemTimes';
import { getInstantMs } from '@/utils/wallClock';

/** Describes the current task for the live activity. Both halves of a split task give one result. */
export function findLiveTask(
  clock: IClockReading,
  localizer: ILocalizer,
  readDay: TReadDay
): ILiveTask | null {
  const task = findCurrentTask(readDay(clock.todayKey), clock);
  if (!task) return null;

  const { when } = task;
  return {
    key: task.id,
    title: task.title,
    color: task.color,
    startMs: getInstantMs(when.dayKey, when.startMin, clock.zone),
    endMs: getInstantMs(when.dayKey, getEndMin(when), clock.zone),
    timesLabel: localizer.formatTimes(task.when),
    finishedLabel: localizer.getText('widgets.finished'),
    channelName: localizer.getText('alerts.liveActivity')
  };
}
