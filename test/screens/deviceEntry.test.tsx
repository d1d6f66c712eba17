import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';
import { Dimensions, Platform } from 'react-native';

// Starts the production entry point with only the native boundary replaced. Every call to a local
// module fails, which must not stop the dial from working.

jest.mock('expo', () => {
  const createUnavailableModule = () =>
    new Proxy(
      { addListener: () => ({ remove() {} }) },
      { get: (module, name) => module[name] ?? (async () => ({ code: 'unavailable' })) }
    );
  return {
    ...jest.requireActual('expo'),
    registerRootComponent: jest.fn(),
    requireNativeModule: createUnavailableModule
  };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-AT' }],
  getCalendars: () => [{ timeZone: 'Pacific/Auckland', uses24hourClock: true, firstWeekday: 1 }]
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  registerTaskAsync: async () => {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} })
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: async () => {},
  BackgroundTaskResult: { Success: 1 }
}));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline() {} }),
  createLiveActivity: () => ({ getInstances: () => [] })
}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler() {},
  requestWidgetUpdate() {}
}));

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T20:00:00Z') });
  jest.requireActual('../../index');
});
afterAll(() => jest.useRealTimers());

it("opens on the device's language, zone and first weekday", async () => {
  const [[App]] = registerRootComponent.mock.calls;
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('heading')).toHaveTextContent('Freitag');
  expect(screen.getAllByRole('tab')[0]).toHaveTextContent('S3');
});

it('defines the background tasks', () => {
  expect(defineTask.mock.calls.map(([taskName]) => taskName)).toEqual(
    Platform.select({ ios: ['refresh'], android: ['refresh', 'alertAction'] })
  );
});
