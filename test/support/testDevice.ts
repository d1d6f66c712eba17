import { todayKeyAtom } from '@/atoms/clock';
import { getNoteAtom } from '@/atoms/days';
import { routinesAtom } from '@/atoms/routines';
import { applyTimeChange } from '@/services/clock';
import { readDay } from '@/services/days';
import { commitEdit } from '@/services/edits/commitEdit';
import { applyItemChanges, buildItemEdits } from '@/services/items/itemEdits';
import { commitNoteDrafts, readEditableNote, storeNoteDraft } from '@/services/notes/noteEdits';
import { applyRoutineChanges } from '@/services/routines/routineEdits';
import { createRuntime } from '@/services/runtime';
import { runSyncCycle } from '@/services/sync/syncCycle';
import { storedEntitlementCheck } from '@/storage/storedValues';

import { createManualClock } from '../fakes/manualClock';
import { buildItemFields, buildRepeat, buildRoutineFields, formatItem } from './builders';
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

/** Replaces all that the device has stored with `valuesByKey`, then launches the app. */
export function loadStorage(device, valuesByKey) {
  const { keyValueStore } = device.platform;
  keyValueStore.getAllKeys().forEach(keyValueStore.remove);
  for (const [key, value] of Object.entries(valuesByKey))
    keyValueStore.set(key, JSON.stringify(value));
  restartDevice(device);
}

export function setTime(device, isoInstant) {
  device.platform.clock.nowMs = Date.parse(isoInstant);
  applyTimeChange(device);
}

export function advanceDays(device, dayCount) {
  setTime(device, new Date(device.platform.clock.nowMs + dayCount * 86_400_000).toISOString());
}

/** Returns the day's occurrences, without the previews beyond the horizon. */
export function getItems(device, dayKey = TODAY) {
  return readDay(device, dayKey).filter((item) => !item.isPreview);
}

/** Returns the day's items as `Title 07:00-07:45`. */
export function listDay(device, dayKey = TODAY) {
  return getItems(device, dayKey).map(formatItem);
}

export function getItem(device, title, dayKey = TODAY) {
  return getItems(device, dayKey).find((item) => item.title === title);
}

export function addItem(device, title, start, end?, { dayKey = TODAY, ...fields } = {}) {
  const [edit] = buildItemEdits(device, [
    { type: 'create', fields: buildItemFields(title, start, end, dayKey) }
  ]);
  return commitEdit(device, [{ ...edit, fields: { ...edit.fields, ...fields } }], 'Saved');
}

export function updateItem(device, item, fields) {
  return applyItemChanges(device, [{ type: 'update', item, fields }]);
}

export function moveItem(device, item, dayKey) {
  return updateItem(device, item, { when: { ...item.when, dayKey } });
}

export function deleteItem(device, item) {
  return applyItemChanges(device, [{ type: 'delete', itemId: item.id }]);
}

export function readNote(device, dayKey = TODAY) {
  return device.store.get(getNoteAtom(dayKey)).text;
}

export function typeNote(device, text, dayKey = TODAY) {
  storeNoteDraft(device, dayKey, { ...readEditableNote(device, dayKey), text });
}

export function saveNote(device, text, dayKey = TODAY) {
  typeNote(device, text, dayKey);
  commitNoteDrafts(device);
}

/** Adds Coffee, 08:00–08:30 from Monday to Friday, unless overridden. Returns the routine's id. */
export function addRoutine(device, overrides = {}) {
  const fields = buildRoutineFields({
    repeat: buildRepeat([1, 2, 3, 4, 5], device.store.get(todayKeyAtom)),
    ...overrides
  });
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
