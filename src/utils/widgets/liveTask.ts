import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { ILiveContent, ILiveSegment, ILiveTask } from '@/lib/types/ILiveActivity';
import type { IOccurrence, TReadDay } from '@/lib/types/occurrences';
import { findCurrentTask } from '@/utils/items/dayFocus';
import { getEndMin } from '@/utils/items/itemTimes';
import { getInstantMs } from '@/utils/wallClock';
import { formatWallTime } from '@/utils/wallTime';
import { memoizeByDay } from '@/utils/widgets/dayCache';
import { listChangeMinutes, listFocusPoints } from '@/utils/widgets/focusTimeline';
import { listSnapshotDayKeys } from '@/utils/widgets/snapshot';

// Native code parses the whole list at each boundary, so crowded days shorten it.
const TARGET_SEGMENT_COUNT = 300;

function describeTask(
  { id, title, color, when }: IOccurrence,
  localizer: ILocalizer
): ILiveContent {
  return { key: `${id}/${when.dayKey}`, title, color, timesLabel: localizer.formatTimes(when) };
}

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
    ...describeTask(task, localizer),
    startMs: getInstantMs(when.dayKey, when.startMin, clock.zone),
    endMs: getInstantMs(when.dayKey, getEndMin(when), clock.zone, clock.nowMs),
    finishedLabel: localizer.getText('widgets.finished')
  };
}

const listDaySegments = memoizeByDay((items, localizer): ILiveSegment[] => {
  const changes = listFocusPoints(items, listChangeMinutes(items)).filter(
    ({ currentTask }, index, points) => currentTask !== points[index - 1]?.currentTask
  );
  const times = changes.map(({ minuteOfDay }) => formatWallTime(items[0].dayKey, minuteOfDay));

  return changes.flatMap(({ currentTask }, index) => {
    if (!currentTask) return [];
    const endTime = formatWallTime(currentTask.when.dayKey, getEndMin(currentTask.when));
    return {
      ...describeTask(currentTask, localizer),
      fromTime: times[index],
      toTime: times[index + 1],
      endTime
    };
  });
});

/** Lists which task is current when, from yesterday for up to a week, and at least through tomorrow. */
export function listLiveSegments(
  todayKey: TDayKey,
  localizer: ILocalizer,
  readDay: TReadDay
): ILiveSegment[] {
  let segments: ILiveSegment[] = [];
  for (const dayKey of listSnapshotDayKeys(todayKey)) {
    segments = segments.concat(listDaySegments(readDay(dayKey), localizer));
    if (dayKey > todayKey && segments.length >= TARGET_SEGMENT_COUNT) break;
  }
  return segments;
}
