import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { useTouchShield } from '@/hooks/useTouchShield';

import { type IPersistentToastProps, PersistentToast } from './PersistentToast';

const SINGLE_LINE_HEIGHT = 52;

// Each toast fades in by itself, and closes when its host unmounts, so gluestack animates nothing.
const useToast = createToastHook(({ children }: { children: ReactNode }) => children, null);

function ToastPresenter({ onHeightChange }: IPersistentToastProps): null {
  const { show: showToast } = useToast();

  useLayoutEffect(() => {
    showToast({
      id: 'persistent',
      duration: null,
      render: () => <PersistentToast onHeightChange={onHeightChange} />
    });
  }, [onHeightChange, showToast]);

  return null;
}

export function PersistentToastHost(): ReactElement {
  const [height, setHeight] = useState(SINGLE_LINE_HEIGHT);

  useTouchShield();

  return (
    <View testID="toast-layer" style={{ height }}>
      <OverlayProvider>
        <ToastProvider>
          <ToastPresenter onHeightChange={setHeight} />
        </ToastProvider>
      </OverlayProvider>
    </View>
  );
}
