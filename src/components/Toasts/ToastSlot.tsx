import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { persistentToastAtom, visibleNoticeAtom } from '@/atoms/toasts';

import { NoticeToast } from './parts/NoticeToast';
import { PersistentToastHost } from './parts/PersistentToastHost';

/**
 * The place of the toasts in a screen's layout. It is as high as they are, so they cover nothing,
 * and absent when there is none or another screen is on top.
 */
export const ToastSlot = memo(function ToastSlot({
  className
}: {
  className?: string;
}): ReactElement | null {
  const isFocused = useIsFocused();
  const persistentToast = useAtomValue(persistentToastAtom);
  const notice = useAtomValue(visibleNoticeAtom);
  if (!isFocused || !(persistentToast || notice)) return null;

  return (
    <View className={className}>
      {persistentToast && <PersistentToastHost />}
      {notice && <NoticeToast notice={notice} />}
    </View>
  );
});
