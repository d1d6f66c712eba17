import { appliedResponseKeysAtom, snoozesAtom } from '@/atoms/alerts';
import { localizerAtom } from '@/atoms/locale';
import { ALERT_EXTENSION_MIN } from '@/lib/constants/alerts';
import { MAX_OVERRUN_MIN } from '@/lib/constants/limits';
import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item, ITimedWhen, TWhen } from '@/lib/types/Item';
import type { IAlertPayload, IAlertResponse } from '@/lib/types/Notifier';
import { findItem, showDay } from '@/services/days';
import { loadCalendarEvents } from '@/services/deviceCalendar/loadEvents';
import { setItemDone } from '@/services/items/itemEdits';
import { showNotice } from '@/services/notices';
import { extendTask } from '@/services/replanning/replanEdits';
import { getActionItemId, getResponseKey, listAlertItemIds } from '@/utils/alerts/payloads';
import { countMinutesUntil } from '@/utils/items/dayFocus';
import { getEndMin, isTimed } from '@/utils/items/itemTimes';
import { getClockReading, getInstantMs, readClock } from '@/utils/wallClock';

const MAX_APPLIED_RESPONSE_KEYS = 50;

function snoozeAlert(runtime: IRuntime, itemId: string, when: ITimedWhen): void {
  const { platform, store } = runtime;
  const { nowMs, zone } = readClock(platform.clock);

  // Alerts fire on whole minutes.
  const fireAtMs = (Math.round(nowMs / MS_PER_MINUTE) + ALERT_EXTENSION_MIN) * MS_PER_MINUTE;
  const otherSnoozes = store
    .get(snoozesAtom)
    .filter((snooze) => snooze.itemId !== itemId && snooze.fireAtMs > nowMs);
  store.set(snoozesAtom, [
    ...otherSnoozes,
    { itemId, dayKey: when.dayKey, dueMin: getEndMin(when), fireAtMs }
  ]);

  const time = store.get(localizerAtom).formatTime(getClockReading(fireAtMs, zone).minuteOfDay);
  showNotice(runtime, 'alerts.snoozed', { time });
}

/** The result is negative before the end, and Infinity if `when` is not a task's. */
function countMinutesSinceEnd({ platform }: IRuntime, when: TWhen): number {
  if (!isTimed(when) || when.endMin === null) return Infinity;
  const { nowMs, zone } = readClock(platform.clock);
  return Math.floor((nowMs - getInstantMs(when.dayKey, when.endMin, zone, nowMs)) / MS_PER_MINUTE);
}

/** Tells whether the clocks go back before the wall clock has advanced by `ALERT_EXTENSION_MIN`. */
function isBeforeRepeatedHour({ platform }: IRuntime): boolean {
  const clock = readClock(platform.clock);
  const time = { dayKey: clock.todayKey, minuteOfDay: clock.minuteOfDay + ALERT_EXTENSION_MIN };
  return countMinutesUntil(time, clock) > ALERT_EXTENSION_MIN;
}

async function extendItem(runtime: IRuntime, item: Item): Promise<void> {
  // A floating end would lie after the whole repeated hour.
  if (isTimed(item.when) && isBeforeRepeatedHour(runtime))
    return snoozeAlert(runtime, item.id, item.when);

  // An alert that is answered hours later would stretch its task over all that came after it.
  if (countMinutesSinceEnd(runtime, item.when) <= MAX_OVERRUN_MIN) {
    // The action may have started the process, and tasks must move around events.
    await loadCalendarEvents(runtime);
    extendTask(runtime, item.id, ALERT_EXTENSION_MIN);
  }
  const { when } = findItem(runtime, item.id) ?? item;
  if (!isTimed(when)) return;

  // A task that cannot be extended rings again, as a reminder does.
  if (countMinutesSinceEnd(runtime, when) >= 0) snoozeAlert(runtime, item.id, when);
}

/** Opens the alert's day and applies its action. An action that was applied before is ignored. */
export async function applyAlertResponse(
  runtime: IRuntime,
  { action, payload, isBackground }: IAlertResponse
): Promise<void> {
  if (!isBackground) showDay(runtime, payload.dayKey);
  const itemId = getActionItemId(payload);
  if (action === 'open' || itemId === undefined) return;

  const responseKey = getResponseKey(action, payload);
  const appliedKeys = runtime.store.get(appliedResponseKeysAtom);
  if (appliedKeys.includes(responseKey)) return;
  runtime.store.set(
    appliedResponseKeysAtom,
    [...appliedKeys, responseKey].slice(-MAX_APPLIED_RESPONSE_KEYS)
  );

  const item = findItem(runtime, itemId);
  if (!item || item.done) return;
  if (action === 'done') setItemDone(runtime, item, true);
  else await extendItem(runtime, item);
}

function isAnswered(runtime: IRuntime, payload: IAlertPayload): boolean {
  const wasExtended = runtime.store
    .get(appliedResponseKeysAtom)
    .includes(getResponseKey('extend', payload));
  return (
    wasExtended ||
    listAlertItemIds(payload).some((itemId) => findItem(runtime, itemId)?.done ?? true)
  );
}

/** Removes the delivered alerts whose item has been ticked, deleted or given more time. */
export async function dismissAnsweredAlerts(runtime: IRuntime): Promise<void> {
  const { notifier } = runtime.platform;

  // In the background, an alert that stays is the only sign that its action was not saved.
  if (runtime.database.hasFailedWrites()) return;
  for (const { id, payload } of await notifier.listDelivered()) {
    if (isAnswered(runtime, payload)) await notifier.dismissDelivered(id);
  }
}
