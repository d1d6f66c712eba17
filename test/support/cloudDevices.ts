import { syncPhaseAtom } from '@/atoms/sync';

import { createTestDevice, getItems, restartDevice } from './testDevice';

export function createCloudDevice(cloud) {
  const device = createTestDevice();
  device.platform.syncStore = { subscribe: () => () => {}, ...cloud.connectDevice() };
  return device;
}

/** A device on Drive whose requests pass through the mock `fetchResponse`. */
export function createDriveDevice(cloud) {
  const device = createTestDevice();
  Object.assign(device, {
    cloud,
    auth: cloud.createAuth(),
    fetchResponse: jest.fn(cloud.fetchResponse)
  });
  restartDriveDevice(device);
  return device;
}

/** Drops what the store holds in memory too. */
export function restartDriveDevice(device) {
  const { cloud, auth, fetchResponse, platform } = device;
  platform.syncStore = cloud.connectDevice({
    auth,
    fetchResponse,
    keyValueStore: platform.keyValueStore
  });
  restartDevice(device);
}

export function getSyncPhase(device) {
  return device.store.get(syncPhaseAtom);
}

export function listTitles(device, dayKey?) {
  return getItems(device, dayKey).map(({ title }) => title);
}
