import { clockAtom } from '@/atoms/clock';
import { routinesAtom } from '@/atoms/routines';
import { readDay } from '@/services/days';
import { commitEdit, undoLastEdit } from '@/services/edits/commitEdit';
import { deleteRoutine } from '@/services/routines/routineEdits';
import { findStoredEntry } from '@/storage/buckets';
import { addDays } from '@/utils/dayKeys';

import {
  addItem,
  addRoutine,
  deleteItem,
  updateItem,
  updateRoutine
} from '../../../support/testDevice';

// Each operation makes one edit through the real services and returns the writes that it intends.
// `title` is unique in the run, so it identifies one version.

const WEEKDAY_CHOICES = [
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5, 6, 7],
  [2, 4, 6]
];

function computeStamp(device, previousStamp = 0) {
  return Math.max(device.platform.clock.nowMs, previousStamp + 1);
}

function readStamp(device, record) {
  return findStoredEntry(device.database, record)?.record.updatedAt;
}

function describeWrite(device, { dayKey, id, routineId }, title) {
  return {
    dayKey,
    id,
    routineId,
    title,
    stamp: computeStamp(device, readStamp(device, { type: 'item', dayKey, id }))
  };
}

function describeStoredItem(device, dayKey, title) {
  const { id, routineId, updatedAt } = readDay(device, dayKey).find((item) => item.title === title);
  return { dayKey, id, routineId, title, stamp: updatedAt };
}

function getFirstUpcomingDayKey(device, routineId) {
  const { todayKey, minuteOfDay } = device.store.get(clockAtom);
  const hasStarted = readDay(device, todayKey).some(
    (item) => item.routineId === routineId && item.startMin <= minuteOfDay
  );
  return addDays(todayKey, hasStarted ? 1 : 0);
}

function createItem({ device, dayKey, title }) {
  addItem(device, title, '09:00', '10:00', { dayKey });
  return { itemWrites: [describeStoredItem(device, dayKey, title)] };
}

function renameItem({ device, item, title }) {
  const write = describeWrite(device, item, title);
  updateItem(device, item, { title });
  return { itemWrites: [write] };
}

function removeItem({ device, item }) {
  const write = describeWrite(device, item, null);
  deleteItem(device, item);
  return { itemWrites: [write] };
}

function removeItemAndUndo({ device, item }) {
  const write = describeWrite(device, item, item.title);
  device.database.runTransaction(() => {
    deleteItem(device, item);
    undoLastEdit(device);
  });
  return { itemWrites: [{ ...write, stamp: write.stamp + 1 }] };
}

function moveItem({ device, item, title }) {
  const removal = describeWrite(device, item, null);
  const targetDayKey = addDays(item.dayKey, 1);
  updateItem(device, item, { title }, targetDayKey);
  return { itemWrites: [removal, describeStoredItem(device, targetDayKey, title)] };
}

function writeNote({ device, dayKey, title: text }) {
  const stamp = computeStamp(device, readStamp(device, { type: 'note', dayKey }));
  commitEdit(device, [{ type: 'note', dayKey, text }]);
  return { noteWrites: [{ dayKey, text, stamp }] };
}

function createRoutine({ device, random, title }) {
  const fields = { title, weekdays: random.pickValue(WEEKDAY_CHOICES), active: true };
  const routineId = addRoutine(device, fields);
  return {
    routineWrites: [
      {
        ...fields,
        routineId,
        fromDayKey: device.store.get(clockAtom).todayKey,
        stamp: computeStamp(device)
      }
    ]
  };
}

function editRoutine({ device, random, routine, title }) {
  const fields = {
    title,
    weekdays: random.pickValue(WEEKDAY_CHOICES),
    active: random.getChance(0.8)
  };
  const shouldApply = random.getChance(0.7) || fields.active !== routine.active;
  const fromDayKey = shouldApply
    ? getFirstUpcomingDayKey(device, routine.id)
    : addDays(device.store.get(clockAtom).todayKey, 31);
  updateRoutine(device, routine.id, fields, shouldApply);
  return {
    routineWrites: [
      {
        ...fields,
        routineId: routine.id,
        fromDayKey,
        stamp: computeStamp(device, routine.updatedAt)
      }
    ]
  };
}

function removeRoutine({ device, routine }) {
  const fromDayKey = getFirstUpcomingDayKey(device, routine.id);
  deleteRoutine(device, routine.id);
  return { routineWrites: [{ routineId: routine.id, fromDayKey, deleted: true, stamp: 0 }] };
}

/** Makes one random edit on one of `dayKeys`. */
export function runRandomOperation(device, random, dayKeys, title) {
  const dayKey = random.pickValue(dayKeys);
  const items = readDay(device, dayKey);
  const routines = device.store.get(routinesAtom);
  const item = items.length > 0 ? random.pickValue(items) : null;
  const routine = routines.length > 0 ? random.pickValue(routines) : null;

  const operations = [
    createItem,
    writeNote,
    ...(item ? [renameItem, renameItem, removeItem, moveItem] : [createItem]),
    ...(item?.routineId === null ? [removeItemAndUndo] : []),
    ...(routine
      ? [editRoutine, random.pickValue([editRoutine, removeRoutine, createRoutine])]
      : [createRoutine])
  ];
  return random.pickValue(operations)({ device, random, dayKey, item, routine, title });
}
