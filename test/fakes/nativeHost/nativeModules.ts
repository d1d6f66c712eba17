import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';

import { createLazyObject, type TCreateStub, type TMembers } from './stubs';
import { WINDOW_FRAME } from './viewTree';

const FRAME_DURATION_MS = 16;
const DIMENSIONS = { ...WINDOW_FRAME, scale: 1, fontScale: 1 };
const INSETS = { top: 24, bottom: 16, left: 0, right: 0 };

// A release build does not link these.
const ABSENT_MODULE_NAMES = ['EXDevLauncher', 'ExpoGo', 'ExpoUpdates', 'NativeUnimoduleProxy'];

const withConstants = (constants: object): TMembers => ({ getConstants: () => constants });
const resolveWith = (value: unknown) => async (): Promise<unknown> => value;

const ANIMATED_MODULE = {
  queueAndExecuteBatchedOperations: undefined,
  startAnimatingNode: (
    _animationId: number,
    _nodeTag: number,
    { frames = [], toValue }: { frames?: number[]; toValue: number },
    onEnd: (result: object) => void
  ) => setTimeout(onEnd, frames.length * FRAME_DURATION_MS, { finished: true, value: toValue })
};

/** What the modules answer on a phone that allows alerts, owns no product and has no cloud account. */
const MEMBERS_BY_MODULE: Partial<Record<string, TMembers>> = {
  PlatformConstants: withConstants({
    Version: 35,
    osVersion: '26.0',
    reactNativeVersion: { major: 0, minor: 86, patch: 0 }
  }),
  DeviceInfo: withConstants({ Dimensions: { window: DIMENSIONS, screen: DIMENSIONS } }),
  SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
  AppState: withConstants({ initialAppState: 'active' }),
  RNCSafeAreaContext: withConstants({
    initialWindowMetrics: { insets: INSETS, frame: WINDOW_FRAME }
  }),
  Appearance: { getColorScheme: () => 'dark' },
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: { now: () => performance.now() },
  NativeAnimatedModule: ANIMATED_MODULE,
  NativeAnimatedTurboModule: ANIMATED_MODULE,
  ReanimatedModule: { installTurboModule: () => true },
  AndroidWidget: { getWidgetInfo: resolveWith([]) },

  ExponentConstants: { manifest: null },
  ExpoLocalization: {
    getLocales: () => [{ languageTag: 'en-GB' }],
    getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true, firstWeekday: 2 }]
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: resolveWith({ granted: true, status: 'granted' })
  },
  ExpoWidgets: { LiveActivityFactory: () => ({ getInstances: () => [], start: () => ({}) }) },

  CloudKitTransport: { getAccountStatus: resolveWith({ status: 'noAccount' }) },
  DriveAuth: { getAccessToken: resolveWith({ code: 'needsConsent' }) },
  DeviceAlerts: {
    readLocalFile: resolveWith(null),
    canScheduleExactAlarms: resolveWith(true),
    refreshCountdown: resolveWith(true)
  },
  BackgroundTime: { beginTask: resolveWith(1), endTask: resolveWith(undefined) },
  StoreBilling: {
    startConnection: resolveWith({}),
    queryPurchases: resolveWith({ purchases: [] }),
    getProducts: resolveWith({ products: [] }),
    getCurrentEntitlements: resolveWith({ transactions: [] })
  }
};

/** Returns the globals through which React Native, Expo, Nitro and Reanimated reach native code. */
export function createModuleGlobals(
  createStub: TCreateStub,
  getKeyValueStore: (id: string) => IKeyValueStore
): TMembers {
  const modules = createLazyObject((name) =>
    ABSENT_MODULE_NAMES.includes(name) ? undefined : createStub(name, MEMBERS_BY_MODULE[name])
  );
  const createMMKV = ({ id }: { id: string }): TMembers =>
    createStub('MMKV', { ...getKeyValueStore(id) });

  class NativeClass {
    addListener = createStub('NativeClass').addListener;
  }

  return {
    nativeModuleProxy: modules,
    expo: {
      modules,
      EventEmitter: NativeClass,
      NativeModule: NativeClass,
      SharedObject: NativeClass,
      SharedRef: NativeClass,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} })
    },
    NitroModulesProxy: createStub('Nitro', {
      version: nitroVersion,
      createHybridObject: (name: string) => createStub(name, { createMMKV }),
      box: (value: unknown) => ({ unbox: () => value })
    }),

    // There is no UI thread: a worklet is serialized to an empty handle and never runs.
    __workletsModuleProxy: createStub(
      'Worklets',
      createLazyObject((name) => () => (name.startsWith('create') ? {} : undefined))
    ),
    __reanimatedModuleProxy: createStub('Reanimated', {
      getStaticFeatureFlag: (name: string) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES'
    })
  };
}
