import { entitlementAtom } from '@/atoms/access';
import { routinesAtom } from '@/atoms/routines';
import { setItemDone } from '@/services/items/itemEdits';
import { deleteRoutine } from '@/services/routines/routineEdits';
import { listDayKeys } from '@/utils/dayKeys';

import {
  addItem,
  addRoutine,
  advanceDays,
  createTestDevice,
  getItem,
  listDay,
  moveItem,
  restartDevice,
  setTime,
  syncDevices,
  TODAY,
  TOMORROW
} from '../../support/testDevice';

const NOW = `${TODAY}T10:30:00Z`;

let device;

/** Counts the items of yesterday, today and tomorrow. */
const countItems = (target = device) =>
  listDayKeys('2027-01-06', 3).map((dayKey) => listDay(target, dayKey).length);

function relaunchAt(isoInstant) {
  device.platform.clock.nowMs = Date.parse(isoInstant);
  restartDevice(device);
}

describe.each(['2020-06-01T10:30:00Z', '2026-03-02T10:30:00Z', '2030-06-03T10:30:00Z'])(
  'with the clock at %s, then corrected',
  (wrongTime) => {
    beforeEach(() => {
      device = createTestDevice({ now: '2026-06-01T10:30:00Z' });
    });

    function runWithWrongClock(action) {
      setTime(device, NOW);
      relaunchAt(wrongTime);
      action();
      relaunchAt(NOW);
    }

    it('starts a new routine today', () => {
      runWithWrongClock(() => addRoutine(device));
      expect(countItems()).toEqual([0, 1, 1]);
    });

    it('ends a deleted routine today', () => {
      const routineId = addRoutine(device);
      runWithWrongClock(() => deleteRoutine(device, routineId));
      expect([countItems(), device.store.get(routinesAtom)]).toEqual([[1, 1, 0], []]);
    });

    it('keeps the ticks of a deleted routine', () => {
      const routineId = addRoutine(device);
      setItemDone(device, getItem(device, 'Coffee', '2026-06-01'), true);
      runWithWrongClock(() => deleteRoutine(device, routineId));
      expect(getItem(device, 'Coffee', '2026-06-01').done).toBe(true);
    });

    it('corrects the routine on another device too', async () => {
      const tablet = createTestDevice({ cloud: device.platform.syncStore.cloud });
      setTime(device, NOW);
      setTime(device, wrongTime);
      addRoutine(device);
      await syncDevices(device, tablet);
      setTime(device, NOW);
      await syncDevices(device, tablet);
      expect(countItems(tablet)).toEqual([0, 1, 1]);
    });
  }
);

it('leaves a routine as it was after two years away', () => {
  device = createTestDevice();
  addRoutine(device);
  relaunchAt('2029-01-07T10:30:00Z');
  expect(countItems()).toEqual([0, 1, 1]);
});

it.each(['2020-06-01T00:00:00Z', '2037-06-01T00:00:00Z'])(
  'runs the trial for 72 hours from the correction after a first launch at %s',
  (now) => {
    device = createTestDevice({ now, isPaid: false });
    const statuses = [NOW, '2027-01-10T10:29:00Z', '2027-01-10T10:30:00Z'].map((time) => {
      relaunchAt(time);
      return device.store.get(entitlementAtom).status;
    });
    expect(statuses).toEqual(['trial', 'trial', 'expired']);
  }
);

it('starts no second trial after the clock was set back for a while', () => {
  device = createTestDevice({ now: '2026-12-01T00:00:00Z', isPaid: false });
  for (const time of [NOW, '2020-06-01T00:00:00Z', '2026-06-01T00:00:00Z', NOW]) relaunchAt(time);
  expect(device.store.get(entitlementAtom).status).toBe('expired');
});

it('keeps an item that was created a year ahead, moved, and moved back 31 days later', async () => {
  device = createTestDevice({ now: '2028-01-07T10:30:00Z' });
  addItem(device, 'Run', '07:00', '07:45');
  setTime(device, NOW);
  moveItem(device, getItem(device, 'Run'), TOMORROW);
  await syncDevices(device);
  advanceDays(device, 31);
  await syncDevices(device);
  moveItem(device, getItem(device, 'Run', TOMORROW), TODAY);
  await syncDevices(device);
  expect(listDay(device)).toEqual(['Run 07:00-07:45']);
});
