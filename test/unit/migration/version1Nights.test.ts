import { routinesAtom } from '@/atoms/routines';
import { refillAlerts } from '@/services/alerts/refillAlerts';
import { joinQueuedDays } from '@/services/migration/joinHalves';
import { listRecords, readAllEntries } from '@/storage/buckets';
import { listDayKeys } from '@/utils/dayKeys';
import { mergeDuplicates } from '@/utils/records/recordTypes';

import storedNights from '../../fixtures/storageVersion1Nights.json';
import { previewText, restoreText } from '../../support/backups';
import { buildTimes, buildWhen } from '../../support/builders';
import {
  createTestDevice,
  getItem,
  getItems,
  loadStorage,
  restartDevice,
  syncDevices,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';
import { buildVersion1Item, formatVersion1Backup, listStoredRecords } from '../../support/version1';

// The fixture has Sleep 23:00–07:00 every night. The night of the 10th is ticked, the morning of the
// 13th ends at 09:00 and the evening of the 15th is deleted. Shift runs from 31 January into February.
const RECORDS = listStoredRecords(storedNights);

const listNights = (device, dayKey) =>
  getItems(device, dayKey)
    .map(({ when }) => when)
    .filter((when) => when.dayKey === dayKey);
const listAllNights = (device) =>
  listDayKeys(TODAY, 30).map((dayKey) => listNights(device, dayKey));

async function openStorage(device) {
  loadStorage(device, storedNights);
  await joinQueuedDays(device);
}

function pullCloud(device) {
  device.platform.syncStore.cloud.appendRecords([...RECORDS].reverse());
  return syncDevices(device);
}

let device;
beforeEach(() => {
  device = createTestDevice({ now: `${TODAY}T12:00:00Z` });
});

describe.each([
  ['storage', openStorage],
  ['the cloud', pullCloud],
  ['a backup', () => restoreText(device, formatVersion1Backup(RECORDS))]
])('version 1 halves from %s', (_, loadData) => {
  beforeEach(() => loadData(device));

  it('open as one routine', () => {
    expect(device.store.get(routinesAtom)).toMatchObject([
      { title: 'Sleep', times: buildTimes('23:00', '07:00') }
    ]);
  });

  it('open as one task', () => {
    expect(getItem(device, 'Shift', '2027-02-01').when).toEqual(
      buildWhen('19:00', '02:00', '2027-01-31')
    );
  });

  it('keep a tick', () => {
    expect(getItems(device, '2027-01-11').map(({ done }) => done)).toEqual([true, false]);
  });

  it('keep an edit of one half', () => {
    expect(listNights(device, '2027-01-12')).toEqual([buildWhen('23:00', '09:00', '2027-01-12')]);
  });

  it('keep the morning of a night whose evening was deleted', () => {
    expect([listNights(device, '2027-01-15'), listNights(device, '2027-01-16')[0]]).toEqual([
      [],
      buildWhen('00:00', '07:00', '2027-01-16')
    ]);
  });

  it('have no alert at the seam', async () => {
    await refillAlerts(device);
    const alertTimes = (await device.platform.notifier.pending()).map(({ fireAt }) =>
      fireAt.toISOString()
    );
    expect(alertTimes.filter((time) => time.includes('T00:00'))).toEqual([
      '2027-01-16T00:00:00.000Z'
    ]);
  });
});

it('keeps a tick that only the morning half has', async () => {
  device.platform.syncStore.cloud.appendRecords([
    buildVersion1Item('Shift', '22:00', '24:00'),
    buildVersion1Item('Shift', '00:00', '06:00', { id: 'morning', dayKey: TOMORROW, done: true })
  ]);
  await syncDevices(device);
  expect(getItems(device)).toMatchObject([{ when: buildWhen('22:00', '06:00'), done: true }]);
});

it('upgrades the same data to the same records on two devices', async () => {
  const tablet = createTestDevice({ now: '2027-03-01T08:00:00Z' });
  await openStorage(device);
  await pullCloud(tablet);
  const [records, tabletRecords] = [device, tablet].map(({ database }) =>
    mergeDuplicates(listRecords(readAllEntries(database)))
  );
  expect(tabletRecords).toEqual(records);
});

it('finds nothing new in a version 1 backup of upgraded storage', async () => {
  await openStorage(device);
  expect((await previewText(device, formatVersion1Backup(RECORDS))).records).toEqual([]);
});

it('keeps a later edit when another device upgrades the same halves', async () => {
  const tablet = createTestDevice({ cloud: device.platform.syncStore.cloud });
  const when = buildWhen('20:00', '03:00', '2027-01-31');
  await openStorage(device);
  updateItem(device, getItem(device, 'Shift', '2027-01-31'), { when });
  await openStorage(tablet);
  await syncDevices(device, tablet, device);
  expect(getItem(tablet, 'Shift', '2027-02-01').when).toEqual(when);
});

it.each(Array.from({ length: 32 }, (_, index) => index))(
  'finishes an upgrade that a crash interrupts after %i writes',
  async (writeCount) => {
    await openStorage(device);
    const expected = listAllNights(device);

    const { keyValueStore } = device.platform;
    const setupWriteCount = keyValueStore.getAllKeys().length + Object.keys(storedNights).length;
    let remainingWriteCount = setupWriteCount + writeCount;
    Object.defineProperty(keyValueStore, 'shouldFailWrites', {
      get: () => remainingWriteCount-- <= 0
    });
    await openStorage(device);

    remainingWriteCount = Infinity;
    restartDevice(device);
    await joinQueuedDays(device);
    expect(listAllNights(device)).toEqual(expected);
  }
);
