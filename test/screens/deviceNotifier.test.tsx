import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from '../../modules/device-alerts/src/deviceNotifier';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}));

const ALERT = {
  id: 'items-1',
  fireAt: new Date('2027-03-14T12:00:00Z'),
  title: 'Run',
  body: '08:00–09:00',
  payload: { wallTime: '2027-03-14T08:00', dayKey: '2027-03-14', itemId: 'run' }
};

let notifier;
beforeEach(() => {
  jest.resetAllMocks();
  notifier = createDeviceNotifier(createMemoryKeyValueStore());
});

async function scheduleAlert() {
  await notifier.schedule(...Object.values(ALERT));
  return Notifications.scheduleNotificationAsync.mock.calls[0][0];
}

it('uses a calendar trigger with no zone on iOS and a date trigger on Android', async () => {
  expect((await scheduleAlert()).trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2027, month: 3, day: 14, hour: 8, minute: 0, repeats: false },
      android: { type: 'date', date: ALERT.fireAt, channelId: 'alerts' }
    })
  );
});

it('reads a scheduled alert back unchanged', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    JSON.parse(JSON.stringify(await scheduleAlert()))
  ]);
  expect(await notifier.pending()).toEqual([ALERT]);
});

it('registers a Done action that opens the app', async () => {
  await notifier.setLabels({ channelName: 'Alerts', doneAction: 'Done' });
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    (await scheduleAlert()).content.categoryIdentifier,
    [{ identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } }]
  );
});

it('creates a channel on Android only', async () => {
  await notifier.setLabels({ channelName: 'Alerts', doneAction: 'Done' });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['alerts', { name: 'Alerts', importance: 6 }]] })
  );
});

it('reports "denied" only after the user has been asked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true
  });
  expect(await notifier.permission()).toBe('undetermined');
  await notifier.requestPermission();
  expect(await notifier.permission()).toBe('denied');
});

it('delivers the response that launched the app', async () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'done',
    notification: { request: await scheduleAlert() }
  });
  notifier.subscribe(listener);
  expect(listener.mock.calls).toEqual([[{ action: 'done', payload: ALERT.payload }]]);
});
