import type { TItemColor } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IClockReading } from '@/lib/types/calendar';
import type { IItemTimes, TItemState } from '@/lib/types/Item';
import type { IWidgetSnapshot } from '@/lib/types/IWidgetPublisher';
import { packRings } from '@/utils/dial/ringPacking';
import { findCurrentTask, findNextItem } from '@/utils/items/dayFocus';
import { getEndMin, getItemState } from '@/utils/items/itemTimes';
import { createInstantResolver, getInstantMs } from '@/utils/wallClock';

const HAND_STEP_MIN = 30;

export interface IWidgetArc extends IItemTimes {
  ringIndex: number;
  color: TItemColor;
  state: TItemState;
}

export interface IWidgetCaption {
  title: string;
  detail: string;
}

/** What every widget shows from `startMs` until the next frame. */
export interface IWidgetFrame {
  startMs: number;
  /** Null once the snapshot has run out. */
  handMin: number | null;
  arcs: IWidgetArc[];
  /** The current task, or else the next item. */
  focus: IWidgetCaption;
  next: IWidgetCaption;
}

type TSnapshotDay = IWidgetSnapshot['days'][number];

function listChangeMinutes({ items }: TSnapshotDay, fromMin: number): number[] {
  const handSteps = Array.from(
    { length: MINUTES_PER_DAY / HAND_STEP_MIN },
    (_, stepIndex) => stepIndex * HAND_STEP_MIN
  );
  const boundaries = items.flatMap((item) => [item.startMin, getEndMin(item)]);
  return [...new Set([fromMin, ...handSteps, ...boundaries])]
    .filter((minute) => minute >= fromMin && minute < MINUTES_PER_DAY)
    .sort((first, second) => first - second);
}

function buildDayFrames(
  day: TSnapshotDay,
  minutes: number[],
  zone: string,
  emptyLabel: string
): IWidgetFrame[] {
  const { placements } = packRings(day.items);
  const resolveInstant = createInstantResolver(day.dayKey, zone);

  return minutes.map((minuteOfDay) => {
    const wallClock = { todayKey: day.dayKey, minuteOfDay };
    const currentTask = findCurrentTask(day.items, wallClock);
    const nextItem = findNextItem(day.items, wallClock) ?? day.nextDayItem;
    const next = { title: nextItem?.title ?? emptyLabel, detail: nextItem?.startLabel ?? '' };
    return {
      startMs: resolveInstant(minuteOfDay),
      handMin: minuteOfDay,
      arcs: placements.map(({ item, ringIndex }) => ({
        startMin: item.startMin,
        endMin: item.endMin,
        ringIndex,
        color: item.color,
        state: getItemState(item, wallClock)
      })),
      focus: currentTask ? { title: currentTask.title, detail: currentTask.untilLabel } : next,
      next
    };
  });
}

/**
 * Returns up to `maxFrameCount` frames from now on, one for each start, end and half hour,
 * followed by a frame that asks the user to open the app.
 */
export function buildWidgetFrames(
  snapshot: IWidgetSnapshot,
  clock: IClockReading,
  maxFrameCount: number
): IWidgetFrame[] {
  const todayIndex = snapshot.days.findIndex((day) => day.dayKey === clock.todayKey);
  const frames: IWidgetFrame[] = [];
  let expiryMs = clock.nowMs;

  for (const day of todayIndex === -1 ? [] : snapshot.days.slice(todayIndex)) {
    const minutes = listChangeMinutes(day, day.dayKey === clock.todayKey ? clock.minuteOfDay : 0);
    const keptCount = maxFrameCount - frames.length;
    frames.push(
      ...buildDayFrames(day, minutes.slice(0, keptCount), clock.zone, snapshot.emptyLabel)
    );
    expiryMs = getInstantMs(day.dayKey, minutes[keptCount] ?? MINUTES_PER_DAY, clock.zone);
    if (frames.length === maxFrameCount) break;
  }

  const caption = { title: snapshot.expiredLabel, detail: '' };
  return [...frames, { startMs: expiryMs, handMin: null, arcs: [], focus: caption, next: caption }];
}
