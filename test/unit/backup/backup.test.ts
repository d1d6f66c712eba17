import { readFileSync } from 'node:fs';

import { routinesAtom } from '@/atoms/routines';
import { settingsAtom } from '@/atoms/settings';
import { refillAlerts } from '@/services/alerts/refillAlerts';
import { previewRestore } from '@/services/backup/restoreBackup';
import { deleteRoutine } from '@/services/routines/routineEdits';

import { buildFile, exportText, restoreText } from '../../support/backups';
import {
  addItem,
  advanceDays,
  createTestDevice,
  deleteItem,
  getItem,
  getItems,
  listDay,
  syncDevices,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';
import { buildVersion1Item } from '../../support/version1';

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

const editBackup = (fields) => JSON.stringify({ ...JSON.parse(VERSION_1), ...fields });
const listFixtureDays = () =>
  [TODAY, TOMORROW, '2027-01-11'].map((dayKey) => listDay(device, dayKey));

it('restores five deleted items to both devices, with their alerts', async () => {
  const titles = ['A', 'B', 'C', 'D', 'E'];
  const tablet = createTestDevice({ cloud: device.platform.syncStore.cloud });
  titles.forEach((title, index) => addItem(device, title, `1${index + 1}:00`));
  const text = await exportText(device);
  getItems(device).forEach((item) => deleteItem(device, item));
  await syncDevices(device, tablet);

  await restoreText(device, text);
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
  expect(JSON.parse(await exportText(device)).records).toEqual([]);
});

it('ignores a trial date that was added to a file', async () => {
  await restoreText(
    device,
    editBackup({
      records: [{ type: 'setting', id: 'firstLaunchAt', value: 4e12, updatedAt: 4e12 }]
    })
  );
  expect(device.store.get(settingsAtom).firstLaunchAt).toBe(device.platform.clock.nowMs);
});

it('counts what it will add without writing it', async () => {
  const { counts } = await previewRestore(device, buildFile(VERSION_1));
  expect([counts, listDay(device)]).toEqual([
    { item: 3, routine: 1, daysOff: 0, note: 1, setting: 1 },
    []
  ]);
});

it('plans nothing for a backup that was already restored', async () => {
  await restoreText(device, VERSION_1);
  expect((await previewRestore(device, buildFile(VERSION_1))).records).toEqual([]);
});

it('keeps an edit that is newer than the backup', async () => {
  await restoreText(device, VERSION_1);
  updateItem(device, getItem(device, 'Run'), { title: 'Jog' });
  await restoreText(device, VERSION_1);
  expect(listDay(device)[0]).toBe('Jog 07:00-07:45');
});

it('brings a deleted routine back once, with its edited and skipped days', async () => {
  await restoreText(device, VERSION_1);
  deleteRoutine(device, device.store.get(routinesAtom)[0].id);
  await restoreText(device, VERSION_1);
  advanceDays(device, 1);
  await restoreText(device, VERSION_1);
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
  await restoreText(device, text);
  expect(listFixtureDays()).toEqual(VERSION_1_DAYS);
});

it.each([
  ['cut off', buildFile(VERSION_1.slice(0, 400)), { error: 'backup.incomplete' }],
  ['in Latin-1', buildFile(Buffer.from(VERSION_1, 'latin1')), { error: 'backup.notUtf8' }],
  [
    'in UTF-16',
    buildFile(Buffer.from(`\ufeff${VERSION_1}`, 'utf16le')),
    { error: 'backup.notUtf8' }
  ],
  ['empty', buildFile(''), { error: 'backup.foreign' }],
  ['from another app', buildFile('{"tasks":[]}'), { error: 'backup.foreign' }],
  ['newer', buildFile(editBackup({ version: 3 })), { error: 'backup.newer' }],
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
    { byteCount: 1, readBytes: () => Promise.reject(new Error('EIO')) },
    { error: 'backup.unreadable' }
  ]
])('refuses a file that is %s', async (_, file, expected) => {
  expect(await previewRestore(device, file)).toEqual(expected);
});

it.each([
  ['a field nested 5,000 deep', '"Run"', `"Run","extra":${'['.repeat(5000)}${']'.repeat(5000)}`],
  ['a title of 100,000 combining marks', '"Run"', `"R${'\u0301'.repeat(100_000)}"`],
  ['a stamp at the integer limit', /(?<="Run".*"updatedAt":)\d+/, Number.MAX_SAFE_INTEGER]
])('refuses a record with %s', async (_, pattern, replacement) => {
  const file = buildFile(VERSION_1.replace(pattern, replacement));
  expect(await previewRestore(device, file)).toEqual({
    error: 'backup.invalidRecord',
    position: 3
  });
});

it('refuses a routine that has lost its title, and gives its position', async () => {
  const backup = JSON.parse(readFileSync('test/fixtures/backupVersion2.json', 'utf8'));
  const index = backup.records.findIndex(({ type }) => type === 'routine');
  delete backup.records[index].fields.changes.title;
  expect(await previewRestore(device, buildFile(JSON.stringify(backup)))).toEqual({
    error: 'backup.invalidRecord',
    position: index + 1
  });
});

it('restores a large export whole, wherever its parts divide a character', async () => {
  const source = createTestDevice();
  for (let index = 0; index < 450; index++)
    addItem(source, `${index} ${'散歩🌙'.repeat(18)}`, '07:00', '08:00');
  await restoreText(device, await exportText(source));
  expect(listDay(device)).toEqual(listDay(source));
});

it('takes the newer of two duplicate records', async () => {
  const older = buildVersion1Item('Run', '07:00', '07:45');
  await restoreText(
    device,
    editBackup({ records: [{ ...older, title: 'Jog', updatedAt: older.updatedAt + 1 }, older] })
  );
  expect(listDay(device)).toEqual(['Jog 07:00-07:45']);
});
