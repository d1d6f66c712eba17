import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import type { ReactElement } from 'react';

import { ToastPresenter } from './parts/ToastPresenter';

/** Shows failures and notices. Above a sheet they move to the top, clear of its fields and the keyboard. */
export function Toasts({ isSheetOpen }: { isSheetOpen: boolean }): ReactElement {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastPresenter placement={isSheetOpen ? 'top' : 'bottom'} />
      </ToastProvider>
    </OverlayProvider>
  );
}
