import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IClockReading } from '@/lib/types/calendar';
import type { ISnapshotDay, ISnapshotItem, IWidgetSnapshot } from '@/lib/types/IWidgetPublisher';
import { createInstantResolver, getInstantMs } from '@/utils/wallClock';
import { listChangeMinutes, listFocusPoints } from '@/utils/widgets/focusTimeline';
import { type IWidgetArc, listWidgetArcs } from '@/utils/widgets/widgetArcs';

const HAND_STEP_MIN = 30;
const HAND_STEPS = Array.from(
  { length: MINUTES_PER_DAY / HAND_STEP_MIN },
  (_, stepIndex) => stepIndex * HAND_STEP_MIN
);

export interface IWidgetCaption {
  title: string;
  detail: string;
}

/** What every widget shows from `startMs` until the next frame. */
export interface IWidgetFrame {
  startMs: number;
  /** Null once the snapshot has run out. */
  handMin: number | null;
  /** The frames of one day share this array. An arc's state follows from `handMin`. */
  arcs: IWidgetArc[];
  /** The current task, or else the next item. */
  focus: IWidgetCaption;
  next: IWidgetCaption;
}

function listFrameMinutes(items: ISnapshotItem[], fromMin: number): number[] {
  return listChangeMinutes(items, [fromMin, ...HAND_STEPS]).filter(
    (minute) => minute >= fromMin && minute < MINUTES_PER_DAY
  );
}

function buildDayFrames(
  day: ISnapshotDay,
  minutes: number[],
  zone: string,
  emptyLabel: string
): IWidgetFrame[] {
  const arcs = listWidgetArcs(day.items);
  const resolveInstant = createInstantResolver(day.dayKey, zone);

  return listFocusPoints(day.items, minutes).map(
    ({ minuteOfDay, currentTask, nextItem = day.nextDayItem }) => {
      const next = { title: nextItem?.title ?? emptyLabel, detail: nextItem?.startLabel ?? '' };
      const focus = currentTask
        ? { title: currentTask.title, detail: currentTask.untilLabel }
        : next;
      return { startMs: resolveInstant(minuteOfDay), handMin: minuteOfDay, arcs, focus, next };
    }
  );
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
    const minutes = listFrameMinutes(
      day.items,
      day.dayKey === clock.todayKey ? clock.minuteOfDay : 0
    );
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
