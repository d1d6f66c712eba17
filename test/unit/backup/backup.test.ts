import { readFileSync } from 'node:fs';

import { routinesAtom } from '@/atoms/routines';
import { settingsAtom } from '@/atoms/settings';
import { refillAlerts } from '@/services/alerts/refillAlerts';
import { exportBackup } from '@/services/backup/exportBackup';
import { applyRestore, previewRestore } from '@/services/backup/restoreBackup';
import { deleteRoutine } from '@/services/routines/routineEdits';

import {
  addItem,
  advanceDays,
  createTestDevice,
  deleteItem,
  getDayPlan,
  getItem,
  listDay,
  syncDevices,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';

const VERSION_1 = readFileSync('test/fixtures/backupVersion1.json', 'utf8');
const VERSION_1_DAYS = [
  ['Run 07:00-07:45', 'Coffee 08:00-08:30', 'Café 09:00'],
  ['Coffee 09:00-09:30'],
  []
];

let device;
beforeEach(() => {
  device = createTestDevice();
});

const buildFile = (text) => ({ byteCount: Buffer.byteLength(text), readText: async () => text });
const editBackup = (fields) => JSON.stringify({ ...JSON.parse(VERSION_1), ...fields });
const listFixtureDays = () =>
  [TODAY, TOMORROW, '2027-01-11'].map((dayKey) => listDay(device, dayKey));
const restoreText = async (text) =>
  applyRestore(device, await previewRestore(device, buildFile(text)));

async function exportText() {
  await exportBackup(device);
  return device.platform.files.sharedFiles.at(-1).content;
}

it('restores five deleted items to both devices, with their alerts', async () => {
  const titles = ['A', 'B', 'C', 'D', 'E'];
  const tablet = createTestDevice({ cloud: device.platform.syncStore.cloud });
  titles.forEach((title, index) => addItem(device, title, `1${index + 1}:00`));
  const text = await exportText();
  getItems(device).forEach((item) => deleteItem(device, item));
  await syncDevices(device, tablet);

  await restoreText(text);
  await syncDevices(device, tablet);

  for (const eachDevice of [device, tablet]) {
    await refillAlerts(eachDevice);
    expect(listDay(eachDevice)).toHaveLength(5);
    expect(
      (await eachDevice.platform.notifier.pending()).slice(0, 5).map(({ title }) => title)
    ).toEqual(titles);
  }
});

it('exports neither the trial date nor a purchase', async () => {
  expect(JSON.parse(await exportText()).records).toEqual([]);
});

it('ignores a trial date that was added to a file', async () => {
  await restoreText(
    editBackup({
      records: [{ type: 'setting', id: 'firstLaunchAt', value: 4e12, updatedAt: 4e12 }]
    })
  );
  expect(device.store.get(settingsAtom).firstLaunchAt).toBe(device.platform.clock.nowMs);
});

it('counts what it will add without writing it', async () => {
  const { counts } = await previewRestore(device, buildFile(VERSION_1));
  expect([counts, listDay(device)]).toEqual([{ items: 3, routines: 1, notes: 1, settings: 1 }, []]);
});

it('plans nothing for a backup that was already restored', async () => {
  await restoreText(VERSION_1);
  expect((await previewRestore(device, buildFile(VERSION_1))).records).toEqual([]);
});

it('keeps an edit that is newer than the backup', async () => {
  await restoreText(VERSION_1);
  updateItem(device, getItem(device, 'Run'), { title: 'Jog' });
  await restoreText(VERSION_1);
  expect(listDay(device)[0]).toBe('Jog 07:00-07:45');
});

it('brings a deleted routine back once, with its edited and skipped days', async () => {
  await restoreText(VERSION_1);
  deleteRoutine(device, device.store.get(routinesAtom)[0].id);
  await restoreText(VERSION_1);
  advanceDays(device, 1);
  await restoreText(VERSION_1);
  expect(device.store.get(routinesAtom)).toHaveLength(1);
  expect(listFixtureDays()).toEqual(VERSION_1_DAYS);
});

it.each([
  ['as exported', VERSION_1],
  ['with a byte order mark', `\ufeff${VERSION_1}`],
  ['with Windows line endings', VERSION_1.replaceAll('\n', '\r\n')],
  ['indented with tabs', JSON.stringify(JSON.parse(VERSION_1), null, '\t')],
  ['with escaped letters', VERSION_1.replace('é', '\\u00e9')]
])('restores a version 1 file %s', async (_, text) => {
  await restoreText(text);
  expect(listFixtureDays()).toEqual(VERSION_1_DAYS);
});

it.each([
  ['cut off', buildFile(VERSION_1.slice(0, 400)), { error: 'backup.incomplete' }],
  ['empty', buildFile(''), { error: 'backup.foreign' }],
  ['from another app', buildFile('{"tasks":[]}'), { error: 'backup.foreign' }],
  ['newer', buildFile(editBackup({ version: 2 })), { error: 'backup.newer' }],
  [
    'invalid in one record',
    buildFile(VERSION_1.replace('"Run"', '""')),
    { error: 'backup.invalidRecord', position: 3 }
  ],
  [
    'over 50 MB',
    { ...buildFile(VERSION_1), byteCount: 51 * 1024 * 1024 },
    { error: 'backup.tooLarge' }
  ],
  [
    'unreadable',
    { byteCount: 1, readText: () => Promise.reject(new Error('EIO')) },
    { error: 'backup.unreadable' }
  ]
])('refuses a file that is %s', async (_, file, expected) => {
  expect(await previewRestore(device, file)).toEqual(expected);
});
