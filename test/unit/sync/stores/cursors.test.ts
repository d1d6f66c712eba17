import { resumePausedSync } from '@/services/sync/syncActions';
import { findRecord } from '@/storage/buckets';
import { storedRejectedRecords, updateSyncCheckpoint } from '@/storage/storedValues';

import { createCloudDevice, getSyncPhase, listTitles } from '../../../support/cloudDevices';
import { CLOUD_FACTORIES } from '../../../support/cloudFactories';
import {
  addItem,
  advanceDays,
  deleteItem,
  getItem,
  syncDevices
} from '../../../support/testDevice';
import { buildVersion1Item } from '../../../support/version1';

const VERSION_1_CURSOR_BUILDERS = {
  cloudKit: async ({ transport }) => (await transport.fetchChanges(null)).changeToken,
  drive: async ({ files }) =>
    JSON.stringify(
      Object.fromEntries([...files].map(([id, { metadata }]) => [id, metadata.md5Checksum]))
    )
};

describe.each(['cloudKit', 'drive'])('on %s', (storeName) => {
  let cloud;
  let phone;
  let tablet;
  beforeEach(async () => {
    cloud = CLOUD_FACTORIES[storeName]();
    cloud.addRawRecord(buildVersion1Item('Run', '07:00', '07:45'));
    phone = createCloudDevice(cloud);
    tablet = createCloudDevice(cloud);
    await syncDevices(phone);
  });

  async function loadVersion1Cursor() {
    phone.platform.syncStore = cloud.connectDevice();
    updateSyncCheckpoint(phone.database, {
      cursor: await VERSION_1_CURSOR_BUILDERS[storeName](cloud)
    });
  }

  it.each(['', '{"files":', '[1]', '{"files":7}'])(
    'reads everything again from the cursor %j',
    async (cursor) => {
      updateSyncCheckpoint(tablet.database, { cursor });
      await syncDevices(tablet);
      expect([getSyncPhase(tablet), listTitles(tablet)]).toEqual(['idle', ['Run']]);
    }
  );

  it('delivers nothing but records', () => {
    expect(storedRejectedRecords.read(phone.database)).toBeUndefined();
  });

  describe.each([
    ['the current version', async () => {}],
    ['version 1', loadVersion1Cursor]
  ])('with a cursor of %s', (_, loadCursor) => {
    it('reads nothing twice', async () => {
      await syncDevices(phone);
      await loadCursor();
      const pull = jest.spyOn(phone.platform.syncStore, 'pull');
      await syncDevices(phone);
      expect((await pull.mock.results[0].value).records).toEqual([]);
    });

    it.each(['none', 'expiredChangeToken', 'emptyPage', 'throttling', 'lostReply'])(
      'receives an edit when the fault is %s',
      async (faultName) => {
        await loadCursor();
        addItem(tablet, 'Read', '21:00', '22:00');
        await syncDevices(tablet);
        cloud.queueFault(faultName);
        await syncDevices(phone);
        expect([getSyncPhase(phone), listTitles(phone)]).toEqual(['idle', ['Run', 'Read']]);
      }
    );

    it('notices an erased cloud that a new device filled first', async () => {
      await loadCursor();
      cloud.eraseData();
      await syncDevices(tablet, phone, phone);
      expect(getSyncPhase(phone)).toBe('cloudErased');
    });

    it('does not revive an item whose tombstone it has pruned', async () => {
      const item = getItem(phone, 'Run');
      deleteItem(phone, item);
      await syncDevices(phone, phone);
      advanceDays(phone, 31);
      await syncDevices(phone);
      expect(findRecord(phone.database, { type: 'item', id: item.id })).toBeUndefined();

      await loadCursor();
      cloud.addRawRecord(buildVersion1Item('Read', '21:00', '22:00'));
      await syncDevices(phone);
      expect(listTitles(phone)).toEqual(['Read']);
    });
  });

  it('brings the history to a new device once the user resumes after an erasure', async () => {
    cloud.eraseData();
    addItem(tablet, 'Read', '21:00', '22:00');
    await syncDevices(tablet, phone);
    await resumePausedSync(phone);
    await syncDevices(tablet);
    expect([listTitles(phone), listTitles(tablet)]).toEqual([
      ['Run', 'Read'],
      ['Run', 'Read']
    ]);
  });

  it('pauses when the cloud is erased between the pull and the push', async () => {
    addItem(phone, 'Read', '21:00', '22:00');
    await syncDevices(phone);
    const { push } = phone.platform.syncStore;
    phone.platform.syncStore.push = (...parameters) => {
      cloud.eraseData();
      return push(...parameters);
    };
    addItem(phone, 'Swim', '18:00', '19:00');
    await syncDevices(phone, tablet);
    expect([getSyncPhase(phone), listTitles(tablet)]).toEqual(['cloudErased', []]);
  });
});
