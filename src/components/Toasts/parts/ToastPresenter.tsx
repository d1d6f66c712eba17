import { createToastHook } from '@gluestack-ui/toast';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useToastMessages } from '@/hooks/useToastMessages';
import { PASS_THROUGH_STYLE } from '@/lib/constants/styles';

import { type IToastStackProps, ToastStack } from './ToastStack';

// gluestack passes animation props to its wrappers. Each toast fades in by itself instead.
function ToastWrapper({ children }: { children: ReactNode }): ReactElement {
  return <View style={PASS_THROUGH_STYLE}>{children}</View>;
}

const useToast = createToastHook(ToastWrapper, ToastWrapper);

export function ToastPresenter({ placement }: IToastStackProps): null {
  const { show: showToast, close: closeToast } = useToast();
  const hasMessages = useToastMessages().length > 0;

  useEffect(() => {
    if (!hasMessages) return;
    const toastId = showToast({
      placement,
      duration: null,
      render: () => <ToastStack placement={placement} />
    });
    return () => closeToast(toastId);
  }, [closeToast, hasMessages, placement, showToast]);

  return null;
}
