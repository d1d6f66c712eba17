import type { IPlatformServices } from '@/lib/types/IPlatformServices';
import { createErrorLog } from '@/storage/errorLog';
import { openKeyValueStore } from '@/storage/mmkv';

import {
  createFailableKeyValueStore,
  type IFailableKeyValueStore
} from '../../test/fakes/failableKeyValueStore';
import type { IMemoryCalendar } from '../../test/fakes/memoryCalendar';
import { createMemorySyncStore, type IMemorySyncStore } from '../../test/fakes/memorySyncStore';
import {
  createRecordingNotifier,
  type IRecordingNotifier
} from '../../test/fakes/recordingNotifier';
import { createRecordingWidgets, type IRecordingWidgets } from '../../test/fakes/recordingWidgets';
import { browserFiles } from '../browser/browserFiles';
import { getBrowserLocale } from '../browser/browserLocale';
import { BrowserTimeInput } from '../browser/BrowserTimeInput';
import { captureFocus } from '../browser/focusCapture';
import { subscribeToKeyCommands } from '../browser/keyCommands';
import { createBrowserCalendar } from './browserCalendar';
import { createBrowserCloud } from './browserCloud';
import { createMovableClock, type IMovableClock } from './movableClock';
import { createStandInBilling, type IStandInBilling } from './standInBilling';

/** The app's platform services, with the controls of each stand-in. */
export interface IBrowserPlatform extends IPlatformServices {
  keyValueStore: IFailableKeyValueStore;
  clock: IMovableClock;
  syncStore: IMemorySyncStore;
  notifier: IRecordingNotifier;
  billing: IStandInBilling;
  calendar: IMemoryCalendar;
  widgets: IRecordingWidgets;
  hapticTickCount: number;
}

// The browser's offline state stands in for airplane mode.
function createBrowserSyncStore(deviceName: string): IMemorySyncStore {
  const syncStore = createMemorySyncStore(createBrowserCloud(deviceName));
  const updateConnectivity = (): void => syncStore.setOffline(!navigator.onLine);
  addEventListener('online', updateConnectivity);
  addEventListener('offline', updateConnectivity);
  updateConnectivity();
  return syncStore;
}

export function createBrowserPlatform(deviceName: string): IBrowserPlatform {
  const sharedStore = openKeyValueStore('halora-dev');
  const clock = createMovableClock(sharedStore);
  const widgets = createRecordingWidgets();

  const platform: IBrowserPlatform = {
    keyValueStore: createFailableKeyValueStore(openKeyValueStore(`halora-${deviceName}`)),
    clock,
    logger: createErrorLog(openKeyValueStore(`halora-log-${deviceName}`), clock),
    syncStore: createBrowserSyncStore(deviceName),
    notifier: createRecordingNotifier(clock),
    billing: createStandInBilling(clock, sharedStore),
    calendar: createBrowserCalendar(clock),
    widgets,
    liveActivity: widgets,
    files: browserFiles,
    getDeviceLocale: getBrowserLocale,
    hapticTickCount: 0,
    playHapticTick() {
      platform.hapticTickCount += 1;
    },
    subscribeToKeyCommands,
    captureFocus,
    TimeInput: BrowserTimeInput
  };
  return platform;
}
