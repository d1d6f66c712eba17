import '../support/mockAlertModules';

import { requireNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceAlertServices } from '../../modules/device-alerts';
import { createAndroidNotifier } from '../../modules/device-alerts/src/android/notifier';
import { createManualClock } from '../fakes/manualClock';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';

const FIRE_AT = new Date('2027-03-14T12:00:00Z');
const SUMMARY_PAYLOAD = {
  wallTime: '2027-03-14T08:00',
  fireAtMs: FIRE_AT.getTime(),
  dayKey: '2027-03-14'
};
const PAYLOAD = {
  ...SUMMARY_PAYLOAD,
  itemId: 'meds',
  itemIds: ['meds'],
  actions: ['done', 'extend']
};
const LABELS = { channelName: 'Alerts', actionTitles: { done: 'Done', extend: '10 more minutes' } };

const nativeModule = requireNativeModule('DeviceAlerts');
const isIos = Platform.OS === 'ios';

let notifier;
beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.files.clear();
  ({ notifier } = createDeviceAlertServices(createManualClock(), createMemoryKeyValueStore()));
});

async function scheduleAlert(payload = PAYLOAD) {
  await notifier.schedule('reminder-1', FIRE_AT, 'Meds', '08:00', payload);
  return Notifications.scheduleNotificationAsync.mock.calls[0][0];
}

it('uses a calendar trigger with no zone on iOS and a date trigger on Android', async () => {
  expect((await scheduleAlert()).trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2027, month: 3, day: 14, hour: 8, minute: 0, repeats: false },
      android: { type: 'date', date: FIRE_AT.getTime(), channelId: 'alerts' }
    })
  );
});

it.each([
  ['an item', PAYLOAD, 'timeSensitive'],
  ['a summary', SUMMARY_PAYLOAD, 'active']
])('sets the interruption level of %s', async (_, payload, expected) => {
  expect((await scheduleAlert(payload)).content.interruptionLevel).toBe(expected);
});

it('reads a scheduled alert back unchanged', async () => {
  const request = JSON.parse(JSON.stringify(await scheduleAlert()));
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);
  expect(await notifier.pending()).toEqual([
    { id: 'reminder-1', fireAt: FIRE_AT, title: 'Meds', body: '08:00', payload: PAYLOAD }
  ]);
});

it('registers actions that open the app on iOS only', async () => {
  const options = { opensAppToForeground: isIos };
  await notifier.setLabels(LABELS);
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    (await scheduleAlert()).content.categoryIdentifier,
    [
      { identifier: 'done', buttonTitle: 'Done', options },
      { identifier: 'extend', buttonTitle: '10 more minutes', options }
    ]
  );
});

it('creates a channel on Android only', async () => {
  await notifier.setLabels(LABELS);
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    isIos ? [] : [['alerts', { name: 'Alerts', importance: 6 }]]
  );
});

it('arms alerts natively on Android only', async () => {
  await notifier.armPending();
  expect(nativeModule.armAlerts).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

it('delivers the response that launched the app', async () => {
  const listener = jest.fn();
  const notification = { request: await scheduleAlert() };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: 'done',
    notification
  });
  notifier.subscribe(listener);
  expect(listener.mock.calls).toEqual([
    [{ action: 'done', payload: PAYLOAD, isBackground: !isIos }]
  ]);
});

describe('when Android reports "denied"', () => {
  let apiLevel;
  beforeEach(() => {
    apiLevel = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
    notifier = createAndroidNotifier(nativeModule);
  });
  afterEach(() => apiLevel.mockRestore());

  it('is denied after the prompt', async () => {
    await notifier.requestPermission();
    expect(await notifier.permission()).toBe('denied');
  });

  it('is undetermined on a new phone that was restored from a backup', async () => {
    await notifier.requestPermission();
    nativeModule.files.clear();
    expect(await notifier.permission()).toBe('undetermined');
  });

  it('is denied on a version that has no prompt', async () => {
    apiLevel.mockReturnValue(32);
    expect(await notifier.permission()).toBe('denied');
  });
});
