// Replaces the native side of alerts, widgets and background tasks. Import it before the module under test.

jest.mock('expo', () => {
  const files = new Map();
  const nativeModule = {
    files,
    readLocalFile: async (fileName) => files.get(fileName) ?? null,
    writeLocalFile: async (fileName, text) => void files.set(fileName, text),
    armAlerts: jest.fn(),
    canScheduleExactAlarms: async () => true,
    refreshCountdown: jest.fn(async () => true),
    scheduleWidgetRefresh: jest.fn()
  };
  return { requireNativeModule: () => nativeModule };
});
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 1 }
}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(), createLiveActivity: jest.fn() }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn()
}));
