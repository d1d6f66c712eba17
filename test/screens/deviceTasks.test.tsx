import '../support/mockAlertModules';

import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { applyAlertResponse } from '@/services/alerts/alertResponses';

import { registerBackgroundTasks } from '../../modules/device-services/backgroundTask';
import { createMemoryCloud } from '../fakes/memoryCloud';
import { createDeviceWithoutSummary, getAlerts } from '../support/alertHelpers';
import {
  addItem,
  addRoutine,
  createTestDevice,
  listDay,
  syncDevices,
  TODAY
} from '../support/testDevice';

// No service is started, as in a process that the system launched for a task.
let device;
let tablet;
beforeEach(() => {
  jest.clearAllMocks();
  const cloud = createMemoryCloud();
  device = createDeviceWithoutSummary({ cloud });
  tablet = createTestDevice({ cloud });
  registerBackgroundTasks(device);
});

/** Runs the task that was registered with `library`, as the system would. */
function runTask(library, data?) {
  const [[taskName]] = library.registerTaskAsync.mock.calls;
  return new Map(defineTask.mock.calls).get(taskName)({ data });
}

const getFirstAlert = async () => (await device.platform.notifier.pending())[0];

describe('the periodic refresh', () => {
  it("schedules and shows another device's edit", async () => {
    addItem(tablet, 'Write', '10:00', '11:00');
    await syncDevices(tablet);
    await runTask(BackgroundTask);

    const { snapshot, liveTask } = device.platform.widgets;
    expect([
      (await getFirstAlert()).title,
      snapshot.days[1].items[0].title,
      liveTask.title
    ]).toEqual(['Write ended', 'Write', 'Write']);
  });

  it('moves alerts and widgets on to a day beyond the old horizon, while offline', async () => {
    addRoutine(device);
    await runTask(BackgroundTask);
    device.platform.syncStore.setOffline(true);
    device.platform.clock.nowMs = Date.parse('2027-03-01T06:00:00Z');
    await runTask(BackgroundTask);

    expect([
      (await getFirstAlert()).payload.wallTime,
      device.platform.widgets.snapshot.days[1].dayKey
    ]).toEqual(['2027-03-01T08:00', '2027-03-01']);
  });
});

it('registers a task for alert actions on Android only', () => {
  expect(Notifications.registerTaskAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 })
  );
});

if (Platform.OS === 'android') {
  describe('"10 more minutes" with the app closed', () => {
    let payload;
    beforeEach(async () => {
      addItem(device, 'Write', '10:00', '11:00');
      [{ payload }] = await getAlerts(device);
      device.platform.clock.nowMs = Date.parse(`${TODAY}T11:00:00Z`);
      const request = { content: { dataString: JSON.stringify(payload) } };
      await runTask(Notifications, { actionIdentifier: 'extend', notification: { request } });
    });

    it('replaces the delivered alert with one at the new end', async () => {
      expect([
        await device.platform.notifier.listDelivered(),
        (await getFirstAlert()).payload.wallTime
      ]).toEqual([[], `${TODAY}T11:10`]);
    });

    it('reaches the other device', async () => {
      await syncDevices(tablet);
      expect(listDay(tablet)).toEqual(['Write 10:00-11:10']);
    });

    it('is not applied again when the listener receives it', async () => {
      await applyAlertResponse(device, { action: 'extend', payload });
      expect(listDay(device)).toEqual(['Write 10:00-11:10']);
    });
  });
}
