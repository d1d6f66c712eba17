import { localizerAtom } from '@/atoms/locale';
import { settingsAtom } from '@/atoms/settings';
import {
  isLiveTaskRefusedAtom,
  lastPublicationAtom,
  publishedLiveScheduleAtom,
  shownLiveTaskAtom
} from '@/atoms/widgets';
import type { IClockReading } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IWidgetSnapshot } from '@/lib/types/IWidgetPublisher';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { createDayReader } from '@/services/days';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { combineSubscriptions, subscribeAfterFrame } from '@/services/subscriptions';
import { waitForCalendarEvents } from '@/services/widgets/calendarEvents';
import { readClock } from '@/utils/wallClock';
import { areCachedValuesEqual } from '@/utils/widgets/dayCache';
import { findLiveTask, listLiveSegments } from '@/utils/widgets/liveTask';
import { buildWidgetSnapshot } from '@/utils/widgets/snapshot';

function isPublished(
  { platform, store }: IRuntime,
  snapshot: IWidgetSnapshot,
  clock: IClockReading
): boolean {
  const publication = store.get(lastPublicationAtom);
  if (publication?.clock.zone !== clock.zone) return false;
  const ageMs = clock.nowMs - publication.clock.nowMs;
  return (
    ageMs >= 0 &&
    ageMs < platform.widgets.maxAgeMs &&
    areCachedValuesEqual(snapshot, publication.snapshot)
  );
}

/** Publishes the snapshot unless the widgets already have it. It never rejects. */
export const publishWidgetSnapshot = defineExclusiveTask(async (runtime) => {
  const { platform, store } = runtime;
  await waitForCalendarEvents(runtime);
  const clock = readClock(platform.clock);
  const snapshot = buildWidgetSnapshot(
    clock.todayKey,
    store.get(settingsAtom).theme,
    store.get(localizerAtom),
    createDayReader(runtime)
  );
  if (isPublished(runtime, snapshot, clock)) return;

  try {
    await platform.widgets.publishSnapshot(snapshot);
    store.set(lastPublicationAtom, { snapshot, clock });
  } catch (error) {
    platform.logger.logError('publishWidgetSnapshot', error);
    store.set(lastPublicationAtom, null);
  }
});

async function publishLiveSchedule(runtime: IRuntime): Promise<void> {
  const { platform, store } = runtime;
  if (!platform.liveActivity.publishSchedule) return;

  const localizer = store.get(localizerAtom);
  const segments = store.get(settingsAtom).liveActivity
    ? listLiveSegments(readClock(platform.clock).todayKey, localizer, createDayReader(runtime))
    : [];
  const schedule = { channelName: localizer.getText('alerts.liveActivity'), segments };
  if (areCachedValuesEqual(schedule, store.get(publishedLiveScheduleAtom))) return;

  await platform.liveActivity.publishSchedule(schedule);
  store.set(publishedLiveScheduleAtom, schedule);
}

async function showLiveTask(runtime: IRuntime): Promise<void> {
  const { platform, store } = runtime;
  const task = store.get(settingsAtom).liveActivity
    ? findLiveTask(readClock(platform.clock), store.get(localizerAtom), createDayReader(runtime))
    : null;
  if (areCachedValuesEqual(task, store.get(shownLiveTaskAtom))) return;

  await platform.liveActivity.showTask(task);
  store.set(shownLiveTaskAtom, task);
}

/** Never rejects. The system refuses when the user has disabled activities, and the next tick retries. */
export const updateLiveActivity = defineExclusiveTask(async (runtime) => {
  const { platform, store } = runtime;
  try {
    await waitForCalendarEvents(runtime);
    await publishLiveSchedule(runtime);
    await showLiveTask(runtime);
    store.set(isLiveTaskRefusedAtom, false);
  } catch (error) {
    if (!store.get(isLiveTaskRefusedAtom)) platform.logger.logError('updateLiveActivity', error);
    store.set(isLiveTaskRefusedAtom, true);
  }
});

export function startWidgetService(runtime: IRuntime): TUnsubscribe {
  const startPublish = (): void => void publishWidgetSnapshot(runtime);
  const startUpdate = (): void => void updateLiveActivity(runtime);

  startPublish();
  startUpdate();
  return combineSubscriptions([
    subscribeAfterFrame(runtime, ['dataChanged', 'timeChanged'], startPublish),
    subscribeAfterFrame(runtime, ['dataChanged', 'timeChanged', 'minuteChanged'], startUpdate)
  ]);
}
