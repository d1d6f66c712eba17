import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';

import { hasToastAtom } from '@/atoms/toasts';

import { type IToastHostProps, ToastHost } from './parts/ToastHost';

/**
 * The place of the toasts in a screen's layout. It is as high as they are, so they cover nothing,
 * and absent when there is none or another screen is on top.
 */
export const ToastSlot = memo(function ToastSlot(hostProps: IToastHostProps): ReactElement | null {
  const isFocused = useIsFocused();
  const hasToast = useAtomValue(hasToastAtom);
  return isFocused && hasToast ? <ToastHost {...hostProps} /> : null;
});
