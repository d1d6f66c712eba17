import { routinesAtom } from '@/atoms/routines';
import { applyRestore } from '@/services/backup/restoreBackup';
import { deleteRoutine } from '@/services/routines/routineEdits';

import { exportText, previewText, restoreText } from '../../support/backups';
import { convertToRoutine } from '../../support/convertToRoutine';
import {
  addItem,
  addRoutine,
  advanceDays,
  createTestDevice,
  deleteItem,
  getItem,
  listDay,
  moveItem,
  readNote,
  saveNote,
  syncDevices,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';
import { buildVersion1Item, formatVersion1Backup } from '../../support/version1';

let phone;
let newPhone;
let run;
let oldBackup;
beforeEach(async () => {
  phone = createTestDevice();
  addItem(phone, 'Run', '07:00', '07:45');
  saveNote(phone, 'Keys');
  run = getItem(phone, 'Run');
  oldBackup = await exportText(phone);
  newPhone = createTestDevice({ cloud: phone.platform.syncStore.cloud, now: `${TODAY}T12:00:00Z` });
});

it('keeps newer edits when a new device restores an old backup and syncs', async () => {
  updateItem(phone, run, { title: 'Jog' });
  saveNote(phone, 'Milk');
  await restoreText(newPhone, oldBackup);
  await syncDevices(phone, newPhone, phone);
  expect([phone, newPhone].map((device) => [listDay(device), readNote(device)])).toEqual(
    Array(2).fill([['Jog 07:00-07:45'], 'Milk'])
  );
});

it('takes the newer plans when a newer backup follows an old one', async () => {
  updateItem(phone, run, { title: 'Jog' });
  await restoreText(newPhone, oldBackup);
  await restoreText(newPhone, await exportText(phone));
  expect(listDay(newPhone)).toEqual(['Jog 07:00-07:45']);
});

it('leaves a task that has moved since on its new day alone', async () => {
  moveItem(phone, run, TOMORROW);
  await restoreText(phone, oldBackup);
  expect([listDay(phone), listDay(phone, TOMORROW)]).toEqual([[], ['Run 07:00-07:45']]);
});

it('does not double a task that version 1 moved after its backup', async () => {
  const swim = buildVersion1Item('Swim', '18:00', '19:00');
  await restoreText(newPhone, formatVersion1Backup([{ ...swim, dayKey: TOMORROW }]));
  await restoreText(newPhone, formatVersion1Backup([swim]));
  expect(listDay(newPhone)).toEqual([]);
});

it('does not bring back a task that has become a routine', async () => {
  convertToRoutine(phone, run);
  expect((await previewText(phone, oldBackup)).records).toEqual([]);
});

it("restores a routine's skipped day when an interrupted restore is repeated", async () => {
  addRoutine(phone);
  deleteItem(phone, getItem(phone, 'Coffee', TOMORROW));
  const backup = await exportText(phone);
  const preview = await previewText(newPhone, backup);
  await applyRestore(newPhone, { ...preview, records: preview.records.slice(0, 2) });
  await restoreText(newPhone, backup);
  expect(listDay(newPhone, TOMORROW)).toEqual([]);
});

it('brings back a note that was cleared', async () => {
  saveNote(phone, '');
  await restoreText(phone, oldBackup);
  expect(readNote(phone)).toBe('Keys');
});

it('counts only what will change', async () => {
  await restoreText(newPhone, oldBackup);
  addItem(phone, 'Read', '21:00');
  expect((await previewText(newPhone, await exportText(phone))).counts).toEqual({
    item: 1,
    routine: 0,
    daysOff: 0,
    note: 0,
    setting: 0
  });
});

describe('with a routine on both devices', () => {
  let routineId;
  beforeEach(() => {
    routineId = addRoutine(phone);
    return syncDevices(phone, newPhone);
  });

  it('does not apply a deletion of the routine from a backup', async () => {
    deleteRoutine(phone, routineId);
    advanceDays(newPhone, 20);
    await restoreText(newPhone, await exportText(phone));
    expect([newPhone.store.get(routinesAtom).length, listDay(newPhone, TOMORROW)]).toEqual([
      1,
      ['Coffee 08:00-08:30']
    ]);
  });

  it('does not apply a skipped day from a backup', async () => {
    deleteItem(phone, getItem(phone, 'Coffee', TOMORROW));
    await restoreText(newPhone, await exportText(phone));
    expect(listDay(newPhone, TOMORROW)).toEqual(['Coffee 08:00-08:30']);
  });
});
