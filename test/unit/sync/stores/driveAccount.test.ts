import { noticeAtom } from '@/atoms/notice';
import { syncAccountNameAtom, syncStateAtom } from '@/atoms/sync';
import { resumePausedSync, turnSyncOff, turnSyncOn } from '@/services/sync/syncActions';

import { FIRST_ACCOUNT } from '../../../fakes/scriptedDrive';
import {
  createDriveDevice,
  getSyncPhase,
  listTitles,
  restartDriveDevice
} from '../../../support/cloudDevices';
import { CLOUD_FACTORIES } from '../../../support/cloudFactories';
import { addItem, syncDevices } from '../../../support/testDevice';

const SECOND_ACCOUNT = 'second@example.com';

let cloud;
let phone;
beforeEach(async () => {
  cloud = CLOUD_FACTORIES.drive();
  phone = createDriveDevice(cloud);
  addItem(phone, 'Run', '07:00', '07:45');
  phone.store.set(noticeAtom, null);
  await syncDevices(phone);
});

it.each([null, 'offline', 'signedOut'])(
  'names the account when the condition is %s',
  async (condition) => {
    cloud.setCondition(condition);
    restartDriveDevice(phone);
    await syncDevices(phone);
    expect(phone.store.get(syncAccountNameAtom)).toBe(FIRST_ACCOUNT);
  }
);

describe('once sync is turned off', () => {
  beforeEach(() => turnSyncOff(phone));

  it('forgets the account and keeps the items', () => {
    expect([getSyncPhase(phone), phone.store.get(syncAccountNameAtom), listTitles(phone)]).toEqual([
      'needsConsent',
      null,
      ['Run']
    ]);
  });

  it('sends no request, after a restart too', async () => {
    phone.fetchResponse.mockClear();
    restartDriveDevice(phone);
    addItem(phone, 'Read', '21:00', '22:00');
    await syncDevices(phone);
    expect(phone.fetchResponse).not.toHaveBeenCalled();
  });

  it('uploads the edits made meanwhile when the same account is chosen', async () => {
    addItem(phone, 'Read', '21:00', '22:00');
    await turnSyncOn(phone);
    expect([getSyncPhase(phone), phone.store.get(syncStateAtom).pendingCount]).toEqual(['idle', 0]);
  });

  it('asks before uploading to another account', async () => {
    phone.auth.chosenAccount = SECOND_ACCOUNT;
    await turnSyncOn(phone);
    expect([getSyncPhase(phone), cloud.getFolder(SECOND_ACCOUNT).files.size]).toEqual([
      'accountChanged',
      0
    ]);
  });

  it('uploads everything to another account once the user agrees', async () => {
    const tablet = createDriveDevice(cloud);
    phone.auth.chosenAccount = tablet.auth.chosenAccount = SECOND_ACCOUNT;
    await turnSyncOn(phone);
    await resumePausedSync(phone);
    await turnSyncOn(tablet);
    expect([tablet.store.get(syncAccountNameAtom), listTitles(tablet)]).toEqual([
      SECOND_ACCOUNT,
      ['Run']
    ]);
  });

  it('stays off, with no notice, when the consent screen is closed', async () => {
    phone.auth.chosenAccount = null;
    await turnSyncOn(phone);
    expect([getSyncPhase(phone), phone.store.get(noticeAtom)]).toEqual(['needsConsent', null]);
  });

  it('says so when it cannot be turned on', async () => {
    cloud.setCondition('offline');
    await turnSyncOn(phone);
    expect(phone.store.get(noticeAtom).text).toBe("Couldn't turn on sync. Try again.");
  });
});

it("never writes the old phone's files after a system backup moves its storage to a new one", async () => {
  await syncDevices(phone);
  const oldFiles = [...cloud.files.values()];
  phone.auth = cloud.createAuth();
  restartDriveDevice(phone);
  addItem(phone, 'Read', '21:00', '22:00');
  await syncDevices(phone);
  expect([...cloud.files.values()]).toEqual([...oldFiles, expect.anything()]);
});
