import '../global.css';

import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { selectDayAtom } from '@/atoms/selectedDay';
import { sharedDayKeyAtom } from '@/atoms/share';
import { CrashFallback } from '@/components/CrashFallback';
import { ShareCapture } from '@/components/share/ShareCapture';
import { SystemBars } from '@/components/SystemBars';
import { TouchShieldArea } from '@/components/views/TouchShieldArea';
import type { IRuntime } from '@/lib/types/IRuntime';
import { RuntimeProvider } from '@/providers/RuntimeProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { createErrorHandler } from '@/services/errorReports';
import { startServices } from '@/services/lifecycle';

import { Navigator } from './Navigator';

interface IRootProps {
  runtime: IRuntime;
  /** Drawn above the app, inside its providers. */
  children?: ReactNode;
}

// A service can request a screen as it starts, so this mounts after the navigator.
function BackgroundServices({ runtime }: IRootProps): null {
  useEffect(() => startServices(runtime), [runtime]);
  return null;
}

export function Root({ runtime, children }: IRootProps): ReactElement {
  function handleReset(): void {
    runtime.store.set(selectDayAtom, null);
    runtime.store.set(sharedDayKeyAtom, null);
  }
  return (
    <RuntimeProvider runtime={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <SystemBars />
              <TouchShieldArea className="flex-1 overflow-hidden bg-page">
                <ErrorBoundary
                  FallbackComponent={CrashFallback}
                  onError={createErrorHandler(runtime, 'renderScreen')}
                  onReset={handleReset}
                >
                  <Navigator />
                  <ShareCapture />
                </ErrorBoundary>
                {children}
              </TouchShieldArea>
              <BackgroundServices runtime={runtime} />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeProvider>
  );
}
