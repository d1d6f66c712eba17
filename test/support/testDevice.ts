import { createDayPlanAtom } from '@/atoms/days';
import { routinesAtom } from '@/atoms/routines';
import { applyTimeChange } from '@/services/clock';
import { applyItemChanges } from '@/services/items/itemEdits';
import { applyRoutineChanges } from '@/services/routines/routineEdits';
import { createRuntime } from '@/services/runtime';
import { runSyncCycle } from '@/services/sync/syncCycle';
import { storedEntitlementCheck } from '@/storage/storedValues';

import { createManualClock } from '../fakes/manualClock';
import { buildItemFields, buildRoutineFields, formatItem } from './builders';
import { createTestPlatform } from './testPlatform';

export const TODAY = '2027-01-07';
export const TOMORROW = '2027-01-08';

/** Runs the real services on fakes. The device owns the lifetime plan unless `isPaid` is false. */
export function createTestDevice({ now, zone, cloud, isPaid = true } = {}) {
  const device = createRuntime(createTestPlatform({ clock: createManualClock(now, zone), cloud }));
  if (isPaid)
    storedEntitlementCheck.write(device.database, {
      product: 'lifetime',
      expiresAt: null,
      checkedAt: 0
    });
  return device;
}

/** Drops everything in memory, as killing the process does. */
export function restartDevice(device) {
  Object.assign(device, createRuntime(device.platform));
}

export function setTime(device, isoInstant) {
  device.platform.clock.nowMs = Date.parse(isoInstant);
  applyTimeChange(device);
}

export function advanceDays(device, dayCount) {
  setTime(device, new Date(device.platform.clock.nowMs + dayCount * 86_400_000).toISOString());
}

export function getDayPlan(device, dayKey = TODAY) {
  return device.store.get(createDayPlanAtom(dayKey));
}

/** Returns the day's visible items as `Title 07:00-07:45`. */
export function listDay(device, dayKey = TODAY) {
  return getDayPlan(device, dayKey).items.map(formatItem);
}

export function getItem(device, title, dayKey = TODAY) {
  return getDayPlan(device, dayKey).items.find((item) => item.title === title);
}

export function addItem(device, title, start, end?, { dayKey = TODAY, ...fields } = {}) {
  return applyItemChanges(device, [
    { type: 'create', dayKey, fields: { ...buildItemFields(title, start, end), ...fields } }
  ]);
}

export function updateItem(device, item, fields, targetDayKey?) {
  return applyItemChanges(device, [{ type: 'update', item, fields, targetDayKey }]);
}

export function deleteItem(device, item) {
  return applyItemChanges(device, [{ type: 'delete', item }]);
}

/** Adds Coffee, 08:00–08:30 from Monday to Friday, unless overridden. Returns the routine's id. */
export function addRoutine(device, overrides = {}) {
  const fields = buildRoutineFields(overrides);
  applyRoutineChanges(device, [{ type: 'create', fields }]);
  return device.store.get(routinesAtom).find(({ title }) => title === fields.title)?.id;
}

export function updateRoutine(device, routineId, fields, applyToUpcoming = true) {
  return applyRoutineChanges(device, [{ type: 'update', routineId, fields, applyToUpcoming }]);
}

export async function syncDevices(...devices) {
  for (const device of devices) await runSyncCycle(device);
}

export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}
