import { isUpdateNeededAtom } from '@/atoms/database';
import { noticeAtom } from '@/atoms/notice';
import { exportBackup } from '@/services/backup/exportBackup';
import { updateSettings } from '@/services/edits/settingEdits';

import { buildNoteRecord } from '../../support/builders';
import { CLOUD_FACTORIES } from '../../support/cloudFactories';
import {
  addItem,
  advanceDays,
  createTestDevice,
  flushPromises,
  getItem,
  listDay,
  loadStorage,
  readNote,
  syncDevices,
  TODAY,
  updateItem
} from '../../support/testDevice';

let device;
beforeEach(() => {
  device = createTestDevice();
});

describe.each(Object.keys(CLOUD_FACTORIES))('a newer record in the %s store', (storeName) => {
  let cloud;
  let newerRecord;
  beforeEach(async () => {
    cloud = CLOUD_FACTORIES[storeName]();
    device.platform.syncStore = cloud.connectDevice();
    addItem(device, 'Run', '07:00', '07:45');
    await syncDevices(device);
    newerRecord = { version: 3, type: 'item', id: getItem(device, 'Run').id, body: 'unknown' };
    cloud.addRawRecord(newerRecord);
    await syncDevices(device);
  });

  it('asks for an update', () => {
    expect(device.store.get(isUpdateNeededAtom)).toBe(true);
  });

  it('is not overwritten by an edit of the same item', async () => {
    updateItem(device, getItem(device, 'Run'), { title: 'Jog' });
    const newDevice = createTestDevice();
    newDevice.platform.syncStore = cloud.connectDevice();
    await syncDevices(device, newDevice);
    expect(
      Object.values(JSON.parse(newDevice.platform.keyValueStore.getString('newerRecords')))
    ).toEqual([newerRecord]);
  });
});

it('reads a kept record after the update', () => {
  loadStorage(device, { formatVersion: 1, newerRecords: { key: buildNoteRecord('Keys', 1) } });
  expect(readNote(device)).toBe('Keys');
});

it('pulls again the records that version 1 skipped', async () => {
  device.platform.syncStore.cloud.appendRecords([buildNoteRecord('Keys', 1)]);
  loadStorage(device, {
    formatVersion: 1,
    rejectedRecords: ['{}'],
    syncCheckpoint: { cursor: '0:1' }
  });
  await syncDevices(device);
  expect(readNote(device)).toBe('Keys');
});

describe('storage in a newer format', () => {
  const VALUES = { formatVersion: 3, [`day/${TODAY}`]: { unknown: true } };
  beforeEach(() => loadStorage(device, VALUES));

  it('is never written', async () => {
    listDay(device);
    addItem(device, 'Run', '07:00');
    updateSettings(device, { theme: 'light' });
    advanceDays(device, 1);
    await syncDevices(device);
    await flushPromises();
    const { getAllKeys, getString } = device.platform.keyValueStore;
    expect(
      Object.fromEntries(getAllKeys().map((key) => [key, JSON.parse(getString(key))]))
    ).toEqual(VALUES);
  });

  it('is not exported as an incomplete backup', async () => {
    await exportBackup(device);
    expect(device.platform.files.sharedFiles).toEqual([]);
  });

  it('answers an edit by asking for an update', () => {
    addItem(device, 'Run', '07:00');
    expect([listDay(device), device.store.get(noticeAtom).text]).toEqual([
      [],
      expect.stringMatching(/^Update Halora/)
    ]);
  });
});
