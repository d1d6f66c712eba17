import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { persistentToastAtom, visibleNoticeAtom } from '@/atoms/toasts';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNoticeTimeout } from '@/hooks/useNoticeTimeout';
import { useRuntime } from '@/hooks/useRuntime';
import { useTouchShield } from '@/hooks/useTouchShield';
import { undoLastEdit } from '@/services/edits/commitEdit';

import { QuarantineToast, UpdateToast } from './StorageToasts';
import { SyncFailureToast } from './SyncFailureToast';
import { ToastCard } from './ToastCard';
import { WriteFailureToast } from './WriteFailureToast';

export interface IToastStackProps {
  onHeightChange: (height: number) => void;
}

export function ToastStack({ onHeightChange }: IToastStackProps): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const persistentToast = useAtomValue(persistentToastAtom);
  const notice = useAtomValue(visibleNoticeAtom);

  useNoticeTimeout();
  useTouchShield(notice);

  const undoAction = { label: getText('common.undo'), onPress: () => undoLastEdit(runtime) };
  return (
    <View
      className="max-w-[440px] items-center gap-1 py-[3px]"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {persistentToast === 'writeFailure' && <WriteFailureToast />}
      {persistentToast === 'syncFailure' && <SyncFailureToast />}
      {persistentToast === 'quarantine' && <QuarantineToast />}
      {persistentToast === 'update' && <UpdateToast />}
      {notice && <ToastCard text={notice.text} action={notice.changes && undoAction} />}
    </View>
  );
}
