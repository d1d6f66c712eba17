import { AccessibilityInfo, TextInput, type View } from 'react-native';

import { FADE_DURATION_MS } from '@/lib/constants/layout';
import type { IFocusTargets } from '@/lib/types/IPlatformServices';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

function focusView(view: View | null | undefined): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Moves the screen reader to a sheet's first control once the sheet has appeared. */
export function captureFocus({ firstControlRef, openerRef }: IFocusTargets): TUnsubscribe {
  const timer = setTimeout(() => {
    if (!TextInput.State.currentlyFocusedInput()) focusView(firstControlRef.current);
  }, 2 * FADE_DURATION_MS);

  return () => {
    clearTimeout(timer);
    focusView(openerRef?.current);
  };
}
