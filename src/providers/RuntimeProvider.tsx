import { Provider as StoreProvider } from 'jotai';
import { createContext, type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { isAppActiveAtom } from '@/atoms/clock';
import type { IRuntime } from '@/lib/types/IRuntime';
import { LocalizerProvider } from '@/providers/LocalizerProvider';

export const RuntimeContext = createContext<IRuntime | null>(null);

interface IRuntimeProviderProps {
  runtime: IRuntime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: IRuntimeProviderProps): ReactElement {
  useEffect(() => {
    // The runtime can outlive the screens, and the system can launch the app in the background.
    runtime.store.set(isAppActiveAtom, AppState.currentState !== 'background');

    const subscription = AppState.addEventListener('change', (state) =>
      runtime.store.set(isAppActiveAtom, state === 'active')
    );
    return () => subscription.remove();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <LocalizerProvider>{children}</LocalizerProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
