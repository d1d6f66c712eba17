import vm from 'node:vm';

import { memoizeByKey } from '@/lib/memoize';
import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';
import { waitForDelay } from '@/utils/async';

import { createMemoryKeyValueStore } from '../memoryKeyValueStore';
import { createModuleGlobals } from './nativeModules';
import { createStubFactory, type TMembers } from './stubs';
import { createViewTree, type IView, type IViewTree } from './viewTree';

const TAP_DURATION_MS = 80;
const WARNING_LOG_LEVEL = 2;

export interface INativeHost extends Pick<IViewTree, 'findViews' | 'waitForView'> {
  /** Each native call so far, such as `MMKV.set`. */
  callNames: string[];
  /** Uncaught exceptions, console warnings and errors, and the app's own error log. */
  listProblems(): string[];
  runBundle(bundle: vm.Script): void;
  getViewByLabel(accessibilityLabel: string): IView;
  tapView(view: IView): Promise<void>;
  changeText(view: IView, text: string): void;
  stopTimers(): void;
}

function createTimers(): { globals: TMembers; stopTimers(): void } {
  const timers: NodeJS.Timeout[] = [];
  let isStopped = false;

  // Work that was in progress can still set a timer after the stop.
  function trackTimer(timer: NodeJS.Timeout): NodeJS.Timeout {
    if (isStopped) clearTimeout(timer);
    timers.push(timer);
    return timer;
  }

  return {
    globals: {
      setTimeout: (callback: () => void, delayMs = 0) => trackTimer(setTimeout(callback, delayMs)),
      setInterval: (callback: () => void, delayMs = 0) =>
        trackTimer(setInterval(callback, delayMs)),
      requestAnimationFrame: (callback: (nowMs: number) => void) =>
        trackTimer(setTimeout(() => callback(performance.now()))),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout
    },
    stopTimers() {
      isStopped = true;
      for (const timer of timers) clearTimeout(timer);
    }
  };
}

/** Runs a release bundle in a JavaScript context of its own, where a stand-in replaces all native code. */
export function createNativeHost(keyValueStore = createMemoryKeyValueStore()): INativeHost {
  const callNames: string[] = [];
  const problems: string[] = [];
  const createStub = createStubFactory((callName) => callNames.push(callName));
  const getKeyValueStore = memoizeByKey(Infinity, (id: string): IKeyValueStore =>
    id === 'halora' ? keyValueStore : createMemoryKeyValueStore()
  );
  const { uiManager, findViews, sendInputEvent, waitForView } = createViewTree();
  const { globals: timerGlobals, stopTimers } = createTimers();
  let textEventCount = 0;

  const context = Object.assign(vm.createContext(vm.constants.DONT_CONTEXTIFY), {
    ...timerGlobals,
    ...createModuleGlobals(createStub, getKeyValueStore),
    nativeFabricUIManager: createStub('Fabric', uiManager),
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$enableMicrotasksInReact: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager() {},
    RN$handleException: (error: Error) => problems.push(String(error.stack)),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook(message: string, logLevel: number) {
      if (logLevel >= WARNING_LOG_LEVEL) problems.push(message);
    }
  });

  return {
    callNames,
    findViews,
    waitForView,
    stopTimers,
    listProblems: () => problems.concat(getKeyValueStore('halora-log').getString('errors') ?? []),
    runBundle(bundle) {
      bundle.runInContext(context);
      context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    },
    getViewByLabel(label) {
      const [view] = findViews(({ accessibilityLabel }) => accessibilityLabel === label);
      if (!view) throw new Error(`No view has accessibilityLabel "${label}"\n${problems[0] ?? ''}`);
      return view;
    },
    async tapView(view) {
      const touch = { identifier: 0, target: view.tag, pageX: 0, pageY: 0, timestamp: Date.now() };
      sendInputEvent(view, 'topTouchStart', {
        ...touch,
        touches: [touch],
        changedTouches: [touch]
      });
      await waitForDelay(TAP_DURATION_MS);
      sendInputEvent(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    },
    changeText: (view, text) =>
      sendInputEvent(view, 'topChange', { text, eventCount: ++textEventCount })
  };
}
