import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSheetOpenAtom } from '@/atoms/focus';
import { FOOTER_HEIGHT } from '@/lib/constants/layout';
import { PASS_THROUGH_STYLE } from '@/lib/constants/styles';

import { ToastPresenter } from './parts/ToastPresenter';

/** Shows failures and notices. Above a sheet they move to the top, clear of its fields and the keyboard. */
export function Toasts(): ReactElement {
  const isSheetOpen = useAtomValue(isSheetOpenAtom);
  const insets = useSafeAreaInsets();
  const bounds = { top: insets.top, bottom: insets.bottom + FOOTER_HEIGHT };
  return (
    <View testID="toast-layer" className="absolute inset-x-0" style={[PASS_THROUGH_STYLE, bounds]}>
      <OverlayProvider>
        <ToastProvider>
          <ToastPresenter placement={isSheetOpen ? 'top' : 'bottom'} />
        </ToastProvider>
      </OverlayProvider>
    </View>
  );
}
