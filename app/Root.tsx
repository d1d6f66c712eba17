import '../global.css';

import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { isSheetOpenAtom } from '@/atoms/focus';
import { selectDayAtom } from '@/atoms/selectedDay';
import { sharedDayKeyAtom } from '@/atoms/share';
import { CrashFallback } from '@/components/CrashFallback';
import { SystemBars } from '@/components/SystemBars';
import type { IRuntime } from '@/lib/types/IRuntime';
import { RuntimeProvider } from '@/providers/RuntimeProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';

import { Navigator } from './Navigator';
import { useDeferredModule } from './useDeferredModule';

interface IRootProps {
  runtime: IRuntime;
  /** Drawn above the app, inside its providers. */
  children?: ReactNode;
}

function BackgroundServices({ runtime }: IRootProps): null {
  const deferredModule = useDeferredModule();
  useEffect(() => deferredModule?.startServices(runtime), [deferredModule, runtime]);
  return null;
}

export function Root({ runtime, children }: IRootProps): ReactElement {
  function handleReset(): void {
    runtime.store.set(selectDayAtom, null);
    runtime.store.set(isSheetOpenAtom, false);
    runtime.store.set(sharedDayKeyAtom, null);
  }
  return (
    <RuntimeProvider runtime={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <SystemBars />
            <View className="flex-1 overflow-hidden bg-page">
              <ErrorBoundary FallbackComponent={CrashFallback} onReset={handleReset}>
                <Navigator />
              </ErrorBoundary>
              {children}
            </View>
            <BackgroundServices runtime={runtime} />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeProvider>
  );
}
