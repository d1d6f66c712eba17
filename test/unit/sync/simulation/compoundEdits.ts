import assert from 'node:assert/strict';

import { routineHistoriesAtom, routinesAtom } from '@/atoms/routines';
import { findItem } from '@/services/days';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { findRecord } from '@/storage/buckets';

import { exportText, restoreText } from '../../../support/backups';
import { readNote, saveNote, syncDevices } from '../../../support/testDevice';
import { editItem, pickFieldChange, removeItem } from './atomicEdits';
import { describeWrite, readStamp } from './stamps';

// Each function makes several transactions and adds the writes that it intends to the oracle.

const listLines = (device, dayKey) => readNote(device, dayKey).split('\n').filter(Boolean);
const markLines = (lines, isPresent) => Object.fromEntries(lines.map((line) => [line, isPresent]));

function replaceNote({ device, oracle, dayKey, title }) {
  const fields = { ...markLines(listLines(device, dayKey), false), [title]: true };
  oracle.noteWrites.push(describeWrite(device, 'note', dayKey, fields));
  saveNote(device, title, dayKey);
}

async function undoEditAfterSync(step) {
  const { device, oracle, item } = step;
  const [write] = editItem(step, pickFieldChange(step)).itemWrites;
  oracle.itemWrites.push(write);
  await syncDevices(device);

  const [name] = Object.keys(write.fields);
  const reversal = describeWrite(device, 'item', item.id, { [name]: item[name] });
  undoLastEdit(device);
  if (readStamp(device, 'item', item.id) === reversal.stamp)
    return void oracle.itemWrites.push(reversal);

  const isSuperseded = oracle.itemWrites.some(
    (other) =>
      other !== write &&
      other.id === item.id &&
      other.stamp >= write.stamp &&
      (other.fields === null || name in other.fields)
  );
  assert.ok(isSuperseded, `wrong undo: "${name}" was not reverted`);
}

function undoRemoval(step) {
  step.oracle.itemWrites.push(...removeItem(step).itemWrites);
  step.oracle.itemWrites.push(describeWrite(step.device, 'item', step.item.id, {}));
  undoLastEdit(step.device);
}

async function takeBackup({ device, backups }) {
  backups.push(await exportText(device));
}

// A restore may stamp one thing anew: that something which the device lacked is not deleted.
async function restoreBackup({ device, oracle, random, backups }) {
  const text = random.pickValue(backups);
  const listIds = (type) =>
    JSON.parse(text)
      .records.filter((record) => record.type === type && !record.deleted)
      .map(({ id }) => id);
  const listRoutineIds = () => device.store.get(routinesAtom).map(({ id }) => id);

  const missingItemIds = listIds('item').filter(
    (id) => findRecord(device.database, { type: 'item', id })?.deleted !== false
  );
  const emptyNoteIds = listIds('note').filter((dayKey) => readNote(device, dayKey) === '');
  const oneOffIds = oracle.itemWrites
    .map(({ id }) => id)
    .filter((id) => findItem(device, id)?.routineId === null);
  const routineIds = listRoutineIds();
  const knownRevisionIds = new Set([
    ...listIds('routine'),
    ...listRevisions(device).map(({ id }) => id)
  ]);
  await restoreText(device, text);

  assert.ok(
    oneOffIds.every((id) => findItem(device, id)),
    'a restore removed an item'
  );
  assert.ok(
    routineIds.every((id) => listRoutineIds().includes(id)),
    'a restore removed a routine'
  );
  for (const id of missingItemIds)
    oracle.itemWrites.push({ id, fields: {}, stamp: readStamp(device, 'item', id) });
  for (const id of emptyNoteIds) oracle.noteWrites.push(...describeRestoredLines(device, id));
  for (const { fields } of listRevisions(device).filter(({ id }) => !knownRevisionIds.has(id)))
    oracle.routineWrites.push({
      id: fields.routineId,
      fields: { isDeleted: false },
      fromDayKey: fields.dates.fromDayKey,
      stamp: fields.createdAt
    });
}

function listRevisions(device) {
  return [...device.store.get(routineHistoriesAtom).values()].flatMap(({ revisions }) => revisions);
}

function describeRestoredLines(device, id) {
  const { fields, stamps, updatedAt } = findRecord(device.database, { type: 'note', id });
  return Object.entries(fields)
    .filter(([, line]) => line !== null)
    .map(([versionId, line]) => ({
      id,
      fields: { [line]: true },
      stamp: stamps[versionId] ?? updatedAt
    }));
}

export function runCompoundEdit(step) {
  return step.random.pickValue([
    replaceNote,
    replaceNote,
    takeBackup,
    ...(step.backups.length > 0 ? [restoreBackup] : []),
    ...(step.item?.routineId === null ? [undoEditAfterSync, undoRemoval] : [])
  ])(step);
}
