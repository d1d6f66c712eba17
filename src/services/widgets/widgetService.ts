import { localizerAtom } from '@/atoms/locale';
import { settingsAtom } from '@/atoms/settings';
import { shownLiveTaskAtom } from '@/atoms/widgets';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { createDayReader } from '@/services/days';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { combineSubscriptions, subscribeAfterFrame } from '@/services/subscriptions';
import { areValuesEqual } from '@/utils/json';
import { readClock } from '@/utils/wallClock';
import { findLiveTask } from '@/utils/widgets/liveTask';
import { buildWidgetSnapshot } from '@/utils/widgets/snapshot';

export const publishWidgetSnapshot = defineExclusiveTask(async (runtime) => {
  const { platform, store } = runtime;
  const snapshot = buildWidgetSnapshot(
    readClock(platform.clock).todayKey,
    store.get(settingsAtom).theme,
    store.get(localizerAtom),
    createDayReader(runtime)
  );
  await platform.widgets
    .publishSnapshot(snapshot)
    .catch((error: unknown) => platform.logger.logError('publishWidgetSnapshot', error));
});

export const updateLiveActivity = defineExclusiveTask(async (runtime) => {
  const { platform, store } = runtime;
  const task = store.get(settingsAtom).liveActivity
    ? findLiveTask(readClock(platform.clock), store.get(localizerAtom), createDayReader(runtime))
    : null;
  if (areValuesEqual(task, store.get(shownLiveTaskAtom))) return;

  try {
    await platform.liveActivity.showTask(task);
    store.set(shownLiveTaskAtom, task);
  } catch {
    // iOS refuses in the background and when the user has disabled activities. The next tick retries.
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
