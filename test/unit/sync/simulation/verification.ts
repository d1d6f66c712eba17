import assert from 'node:assert/strict';

import { findItem, readDay } from '@/services/days';
import { addDays } from '@/utils/dayKeys';
import { buildInstanceId, getRoutineId } from '@/utils/items/itemIds';
import { areValuesEqual } from '@/utils/json';

import { readNote } from '../../../support/testDevice';
import { getAllowedInstanceValues, getAllowedItemValues, getAllowedNoteLines } from './oracle';

function verifyValues(item, allowedValuesByName) {
  for (const [name, allowedValues] of Object.entries(allowedValuesByName)) {
    const isAllowed = allowedValues.some((value) => areValuesEqual(value, item[name]));
    assert.ok(
      isAllowed,
      `wrong ${name} of ${item.id}: got ${JSON.stringify(item[name])}, expected ${JSON.stringify(allowedValues)}`
    );
  }
}

function verifyItem(device, oracle, id, startingItems) {
  const allowedValues = getAllowedItemValues(oracle, id);
  const item = findItem(device, id);
  const listedCount = startingItems.filter((other) => other.id === id).length;
  assert.equal(listedCount, item ? 1 : 0, `wrong number of days list ${id}`);
  if (!allowedValues) return assert.ok(!item, `wrong revival of ${id}`);

  // An instance can follow its routine again after a deletion, and go with it unless it was edited.
  const wasDeleted = oracle.itemWrites.some((write) => write.id === id && write.fields === null);
  const { done = [false], ...contentValues } = allowedValues;
  const followsRoutine = Object.keys(contentValues).length === 0 && done.includes(false);
  if (getRoutineId(id) !== null && (wasDeleted || (followsRoutine && !item))) return;

  assert.ok(item, `wrong loss of ${id}`);
  verifyValues(item, allowedValues);
}

function verifyUntouchedInstances(device, oracle, dayKey) {
  for (const routineId of new Set(oracle.routineWrites.map(({ id }) => id))) {
    const id = buildInstanceId(routineId, dayKey);
    const { fromDayKey } = oracle.routineWrites.find((write) => write.id === routineId);
    if (dayKey < fromDayKey || oracle.itemWrites.some((write) => write.id === id)) continue;

    const { values, canBePresent, canBeAbsent } = getAllowedInstanceValues(
      oracle,
      routineId,
      dayKey
    );
    const instance = readDay(device, dayKey).find((item) => item.id === id);
    assert.ok(instance ? canBePresent : canBeAbsent, `wrong presence of ${id}`);
    if (instance) verifyValues(instance, values);
  }
}

function verifyNote(device, oracle, dayKey) {
  const lines = readNote(device, dayKey).split('\n');
  for (const [line, allowedPresence] of Object.entries(getAllowedNoteLines(oracle, dayKey)))
    assert.ok(allowedPresence.includes(lines.includes(line)), `wrong note on ${dayKey}: "${line}"`);
}

/** Throws unless all devices show the same days, and those are what the oracle allows. */
export function verifyDevices([device, ...otherDevices], oracle, editedDayKeys) {
  const dayKeys = new Set([
    ...editedDayKeys.flatMap((dayKey) => [addDays(dayKey, -1), dayKey]),
    ...oracle.itemWrites.flatMap(({ fields }) => fields?.when?.dayKey ?? []),
    ...oracle.routineWrites.flatMap(({ fromDayKey }) => [addDays(fromDayKey, -1), fromDayKey])
  ]);
  const startingItems = [];

  for (const dayKey of dayKeys) {
    const readView = (target) => [readDay(target, dayKey), readNote(target, dayKey)];
    assert.ok(
      otherDevices.every((other) => areValuesEqual(readView(other), readView(device))),
      `devices diverge on ${dayKey}`
    );
    verifyUntouchedInstances(device, oracle, dayKey);
    verifyNote(device, oracle, dayKey);
    startingItems.push(...readDay(device, dayKey).filter(({ when }) => when.dayKey === dayKey));
  }

  const writtenIds = new Set(oracle.itemWrites.map(({ id }) => id));
  assert.ok(
    startingItems.every(({ id, routineId }) => routineId !== null || writtenIds.has(id)),
    'wrong item that nobody created'
  );
  for (const id of writtenIds) verifyItem(device, oracle, id, startingItems);
}
