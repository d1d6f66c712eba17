import { updateSyncCheckpoint } from '@/storage/storedValues';

import { buildErrorResponse } from '../../../fakes/scriptedDrive';
import {
  createDriveDevice,
  getSyncPhase,
  listTitles,
  restartDriveDevice
} from '../../../support/cloudDevices';
import { CLOUD_FACTORIES } from '../../../support/cloudFactories';
import {
  addItem,
  advanceDays,
  deleteItem,
  getItem,
  syncDevices
} from '../../../support/testDevice';

let cloud;
let phone;
let tablet;
let phoneFile;
beforeEach(async () => {
  cloud = CLOUD_FACTORIES.drive();
  phone = createDriveDevice(cloud);
  tablet = createDriveDevice(cloud);
  addItem(phone, 'Run 🏃', '07:00', '07:45');
  await syncDevices(phone);
  restartDriveDevice(phone);
  phoneFile = [...cloud.files.values()].find(({ metadata }) => metadata.name === '2027-01.json');
});

const cutBody = (response) => ({
  ...response,
  text: async () => (await response.text()).slice(0, -9)
});

function breakDownloads(device, transformResponse, count = Infinity) {
  device.fetchResponse.mockImplementation(async (url, request) => {
    const response = await cloud.fetchResponse(url, request);
    const isBroken = url.endsWith(`${phoneFile.metadata.id}?alt=media`) && count-- > 0;
    return isBroken ? transformResponse(response) : response;
  });
}

it.each([1, Infinity])(
  "loses nothing when %d downloads of the install's own file are cut",
  async (count) => {
    breakDownloads(phone, cutBody, count);
    addItem(phone, 'Read', '21:00', '22:00');
    await syncDevices(phone, tablet);
    expect(listTitles(tablet)).toEqual(['Run 🏃', 'Read']);
  }
);

it('downloads a cut file again within the cycle', async () => {
  breakDownloads(tablet, cutBody, 1);
  await syncDevices(tablet);
  expect(listTitles(tablet)).toEqual(['Run 🏃']);
});

it('repeats a request whose JSON reply was cut', async () => {
  cloud.queueFault('cutBody');
  await syncDevices(phone);
  expect(getSyncPhase(phone)).toBe('idle');
});

describe.each([
  ['cut', cutBody, 'unavailable'],
  ['answered with 500', () => buildErrorResponse(500, 'internalError'), 'unavailable'],
  ['answered with 403', () => buildErrorResponse(403, 'cannotDownloadFile'), 'refused']
])('while every download of one file is %s', (_, transformResponse, expectedPhase) => {
  beforeEach(async () => {
    addItem(phone, 'Ski', '09:00', '12:00', { dayKey: '2026-12-20' });
    addItem(tablet, 'Read', '21:00', '22:00');
    breakDownloads(tablet, transformResponse);
    await syncDevices(phone, tablet, phone);
  });

  it('syncs everything else, both ways', () => {
    expect(listTitles(tablet, '2026-12-20')).toEqual(['Ski']);
    expect(listTitles(phone)).toEqual(['Run 🏃', 'Read']);
  });

  it('does not report success', () => {
    expect(getSyncPhase(tablet)).toBe(expectedPhase);
  });

  it('reads the file once it arrives whole', async () => {
    breakDownloads(tablet, transformResponse, 0);
    await syncDevices(tablet);
    expect(listTitles(tablet)).toEqual(['Run 🏃', 'Read']);
  });
});

describe('when the stored file is malformed', () => {
  beforeEach(async () => {
    cloud.storeFile(phoneFile.metadata, phoneFile.content.slice(0, -1));
    addItem(phone, 'Read', '21:00', '22:00');
    await syncDevices(phone, tablet);
  });

  it('leaves it as it is', () => {
    expect(cloud.files.get(phoneFile.metadata.id).content).toBe(phoneFile.content.slice(0, -1));
  });

  it('uploads its records again, so that a new device has them', () => {
    expect(listTitles(tablet)).toEqual(['Run 🏃', 'Read']);
  });

  it('syncs later edits through one new file', async () => {
    const fileCount = cloud.files.size;
    restartDriveDevice(phone);
    addItem(phone, 'Sleep', '23:00', '23:30');
    await syncDevices(phone, tablet);
    expect([listTitles(tablet), getSyncPhase(tablet), cloud.files.size]).toEqual([
      ['Run 🏃', 'Read', 'Sleep'],
      'idle',
      fileCount
    ]);
  });

  it('does not download it in every cycle', async () => {
    tablet.fetchResponse.mockClear();
    await syncDevices(tablet);
    expect(tablet.fetchResponse).toHaveBeenCalledTimes(1);
  });
});

it('uploads again a pruned deletion that only a malformed file held', async () => {
  addItem(tablet, 'Read', '21:00', '22:00');
  await syncDevices(tablet, phone);
  deleteItem(phone, getItem(phone, 'Read'));
  await syncDevices(phone);
  advanceDays(phone, 31);
  await syncDevices(phone);

  cloud.storeFile(phoneFile.metadata, '[');
  const newPhone = createDriveDevice(cloud);
  await syncDevices(phone, newPhone);
  expect(listTitles(newPhone)).toEqual(['Run 🏃']);
});

it('does not mark a file as read when it arrives at full size but malformed', async () => {
  const corruptBody = (response) => ({
    ...response,
    text: async () => `!${phoneFile.content.slice(1)}`
  });
  breakDownloads(tablet, corruptBody, 1);
  await syncDevices(tablet);
  restartDriveDevice(tablet);
  await syncDevices(tablet);
  expect(listTitles(tablet)).toEqual(['Run 🏃']);
});

it('keeps the values that it cannot read in a file that it rewrites', async () => {
  const unreadableValues = [
    { version: 3, type: 'item', id: '2027-01-07.newer' },
    { type: 'unknown' },
    null
  ];
  cloud.storeFile(phoneFile.metadata, JSON.stringify(unreadableValues));
  addItem(phone, 'Read', '21:00', '22:00');
  await syncDevices(phone);
  expect(JSON.parse(cloud.files.get(phoneFile.metadata.id).content)).toEqual([
    ...unreadableValues,
    expect.objectContaining({ version: 2 })
  ]);
});

describe('when a listing misses a file', () => {
  it('reads the file in the next cycle', async () => {
    cloud.queueFault('incompleteListing');
    await syncDevices(tablet, tablet);
    expect(listTitles(tablet)).toEqual(['Run 🏃']);
  });

  it('does not announce an erased cloud', async () => {
    const { id, md5Checksum } = phoneFile.metadata;
    updateSyncCheckpoint(phone.database, { cursor: JSON.stringify({ [id]: md5Checksum }) });
    cloud.queueFault('incompleteListing');
    await syncDevices(phone);
    expect(getSyncPhase(phone)).toBe('idle');
  });
});

it('notices after a restart an erasure that the change log does not report', async () => {
  await syncDevices(phone);
  cloud.files.clear();
  restartDriveDevice(phone);
  await syncDevices(phone);
  expect(getSyncPhase(phone)).toBe('cloudErased');
});
