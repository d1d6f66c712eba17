import { createDriveDevice, listTitles, restartDriveDevice } from '../../../support/cloudDevices';
import { CLOUD_FACTORIES } from '../../../support/cloudFactories';
import { addItem, deleteItem, getItem, syncDevices, TODAY } from '../../../support/testDevice';

async function countRequests(device) {
  device.fetchResponse.mockClear();
  await syncDevices(device);
  return device.fetchResponse.mock.calls.length;
}

describe.each([0, 50])('after %i reinstalls', (reinstallCount) => {
  let phone;
  let tablet;
  beforeAll(async () => {
    const cloud = CLOUD_FACTORIES.drive();
    const devices = Array.from({ length: reinstallCount + 2 }, () => createDriveDevice(cloud));
    for (const device of devices) {
      addItem(device, 'Kept', '07:00', '07:45');
      addItem(device, 'Deleted', '08:00', '08:45');
      deleteItem(device, getItem(device, 'Deleted'));
      await syncDevices(device);
    }
    [phone, tablet] = devices.slice(-2);
  });
  beforeEach(() => syncDevices(phone, tablet));

  it('an idle cycle costs one request', async () => {
    expect(await countRequests(phone)).toBe(1);
  });

  it('an edit costs two requests to send and two to receive', async () => {
    addItem(phone, 'Read', '21:00', '22:00');
    expect([await countRequests(phone), await countRequests(tablet)]).toEqual([2, 2]);
    expect(listTitles(tablet)).toContain('Read');
  });

  it.each([TODAY, '2027-06-01'])(
    'an edit on %s costs four requests after a restart',
    async (dayKey) => {
      addItem(phone, 'Earlier', '06:00', '06:30', { dayKey: '2027-03-01' });
      await syncDevices(phone);
      restartDriveDevice(phone);
      addItem(phone, 'Swim', '18:00', '19:00', { dayKey });
      expect(await countRequests(phone)).toBe(4);

      await syncDevices(tablet);
      expect(listTitles(tablet, dayKey)).toContain('Swim');
    }
  );
});
