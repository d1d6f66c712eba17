import { storedUnjoinedDays } from '@/storage/storedValues';

import storedNights from '../../fixtures/storageVersion1Nights.json';
import { createTestDevice, flushPromises, loadStorage } from '../../support/testDevice';

const LISTING_DURATION_MS = 10;

let device;
beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice();
  const { keyValueStore } = device.platform;
  const { getAllKeys } = keyValueStore;
  keyValueStore.getAllKeys = () => {
    jest.advanceTimersByTime(LISTING_DURATION_MS);
    return getAllKeys();
  };
  loadStorage(device, storedNights);
});

afterEach(() => jest.useRealTimers());

describe('an upgrade whose listing of days fills a time slice', () => {
  it('yields before it joins the days', async () => {
    await flushPromises();
    expect(storedUnjoinedDays.read(device.database)).toContain('2027-01-31');
  });

  it('joins them afterwards', async () => {
    await jest.runAllTimersAsync();
    expect(storedUnjoinedDays.read(device.database)).toBeUndefined();
  });
});
