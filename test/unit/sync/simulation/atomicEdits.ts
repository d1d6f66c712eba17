import { todayKeyAtom } from '@/atoms/clock';
import { routineHistoriesAtom, routineOverviewsAtom } from '@/atoms/routines';
import { ITEM_COLORS } from '@/lib/constants/palettes';
import { EEditResult } from '@/lib/enums/EEditResult';
import { readDay } from '@/services/days';
import { deleteRoutine } from '@/services/routines/routineEdits';
import { addDays } from '@/utils/dayKeys';
import { areValuesEqual } from '@/utils/json';

import { buildRepeat, buildTimes, buildWhen } from '../../../support/builders';
import {
  addItem,
  addRoutine,
  deleteItem,
  updateItem,
  updateRoutine
} from '../../../support/testDevice';
import { computeStamp, describeWrite } from './stamps';

// Each function makes one transaction through the real services and returns the writes that it intends.

const WEEKDAY_CHOICES = [
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5, 6, 7],
  [2, 4, 6]
];
const ANCHOR_DAY_KEY = '2027-01-01';

// Steps run on the hour, so today's instance has never started.
const ROUTINE_TIMES = buildTimes('23:30', '06:00');

/** Returns a new value for one field of `item`. */
export function pickFieldChange({ random, item, title, dayKey }) {
  return random.pickValue([
    { title },
    { done: !item.done },
    { color: random.pickValue(ITEM_COLORS.filter((color) => color !== item.color)) },
    { when: { ...item.when, endMin: item.when.endMin + 5 } },
    { when: { ...item.when, dayKey: dayKey === item.when.dayKey ? addDays(dayKey, 1) : dayKey } }
  ]);
}

function createItem({ device, dayKey, title }) {
  addItem(device, title, '09:00', '10:00', { dayKey, done: false });
  const { id } = readDay(device, dayKey).find((item) => item.title === title);
  const fields = { title, when: buildWhen('09:00', '10:00', dayKey), color: 'green', done: false };
  return { itemWrites: [{ id, fields, stamp: computeStamp(device) }] };
}

export function editItem(step, fields = pickFieldChange(step)) {
  const write = describeWrite(step.device, 'item', step.item.id, fields);
  updateItem(step.device, step.item, fields);
  return { itemWrites: [write] };
}

export function removeItem({ device, item }) {
  const write = describeWrite(device, 'item', item.id, null);
  deleteItem(device, item);
  return { itemWrites: [write] };
}

function describeRevision(device, id, fields, delayDays = 0) {
  const previousStamp = device.store.get(routineHistoriesAtom).get(id)?.revisions.at(-1)
    .fields.createdAt;
  const fromDayKey = addDays(device.store.get(todayKeyAtom), delayDays);
  return { id, fields, fromDayKey, stamp: computeStamp(device, previousStamp) };
}

function createRoutine({ device, random, title }) {
  const weekdays = random.pickValue(WEEKDAY_CHOICES);
  const write = describeRevision(device, null, {
    title,
    color: 'brown',
    weekdays,
    active: true,
    isDeleted: false
  });
  const id = addRoutine(device, {
    title,
    times: ROUTINE_TIMES,
    repeat: buildRepeat(weekdays, ANCHOR_DAY_KEY)
  });
  return { routineWrites: [{ ...write, id }] };
}

function editRoutine({ device, random, routine, title }) {
  const fields = random.pickValue([
    { title },
    { active: !routine.active },
    { color: random.pickValue(ITEM_COLORS.filter((color) => color !== routine.color)) },
    { weekdays: WEEKDAY_CHOICES.find((days) => days.length !== routine.repeat.weekdays.length) }
  ]);
  const shouldApply = 'active' in fields || random.getChance(0.7);
  const changes = fields.weekdays
    ? { repeat: buildRepeat(fields.weekdays, ANCHOR_DAY_KEY) }
    : fields;
  // A field that returns to its current value cancels its pending change at once.
  const current = device.store.get(routineOverviewsAtom).find(({ id }) => id === routine.id);
  const isHeldBack = !shouldApply && !areValuesEqual(current, { ...current, ...changes });
  const writes = [
    describeRevision(device, routine.id, fields, isHeldBack ? 31 : 0),
    describeRevision(device, routine.id, { isDeleted: false })
  ];
  const result = updateRoutine(device, routine.id, changes, shouldApply);
  return { routineWrites: result === EEditResult.UNCHANGED ? [] : writes };
}

function removeRoutine({ device, routine }) {
  const write = describeRevision(device, routine.id, { isDeleted: true });
  deleteRoutine(device, routine.id, 'keepDetached');
  return { routineWrites: [write] };
}

export function runAtomicEdit(step) {
  return step.random.pickValue([
    createItem,
    ...(step.item ? [editItem, editItem, editItem, editItem, removeItem] : []),
    ...(step.routine
      ? [editRoutine, step.random.pickValue([editRoutine, removeRoutine, createRoutine])]
      : [createRoutine])
  ])(step);
}
