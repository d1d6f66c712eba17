import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { runRemoteRefresh } from '@/services/lifecycle';
import { createRuntime } from '@/services/runtime';
import { createErrorLog } from '@/storage/errorLog';
import { openKeyValueStore } from '@/storage/mmkv';

import { Root } from './app/Root';
import { createDeviceSyncStore, registerCloudPushHandler } from './modules/cloud-sync';
import { createDeviceAlertServices } from './modules/device-alerts';
import { createDeviceCalendar } from './modules/device-calendar';
import { registerBackgroundTasks } from './modules/device-services/backgroundTask';
import { deviceFiles } from './modules/device-services/deviceFiles';
import { captureFocus } from './modules/device-services/deviceFocus';
import { playDeviceHapticTick } from './modules/device-services/deviceHaptics';
import { deviceClock, getDeviceLocale } from './modules/device-services/deviceLocale';
import { DeviceTimeInput } from './modules/device-services/DeviceTimeInput';
import { subscribeToKeyCommands } from './modules/key-commands';
import { createDeviceBilling } from './modules/store-billing';

const keyValueStore = openKeyValueStore('halora');
const logger = createErrorLog(openKeyValueStore('halora-log'), deviceClock);

const runtime = createRuntime({
  keyValueStore,
  clock: deviceClock,
  logger,
  syncStore: createDeviceSyncStore(keyValueStore),
  ...createDeviceAlertServices(deviceClock, keyValueStore),
  billing: createDeviceBilling(),
  calendar: createDeviceCalendar(deviceClock),
  files: deviceFiles,
  getDeviceLocale,
  playHapticTick: () =>
    void playDeviceHapticTick().catch((error: unknown) => logger.logError('playHapticTick', error)),
  subscribeToKeyCommands,
  captureFocus,
  TimeInput: DeviceTimeInput
});

registerBackgroundTasks(runtime);
registerCloudPushHandler(() => runRemoteRefresh(runtime), logger);
registerRootComponent(() => createElement(Root, { runtime }));
