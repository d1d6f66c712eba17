import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { INotice } from '@/atoms/notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNoticeTimeout } from '@/hooks/useNoticeTimeout';
import { useRuntime } from '@/hooks/useRuntime';
import { useTouchShield } from '@/hooks/useTouchShield';
import { undoLastEdit } from '@/services/edits/commitEdit';

import { ToastCard } from './ToastCard';

export function NoticeToast({ notice }: { notice: INotice }): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();

  useNoticeTimeout();
  useTouchShield(notice);

  const undoAction = { label: getText('common.undo'), onPress: () => undoLastEdit(runtime) };
  return (
    <View className="w-full max-w-[440px] items-center self-center py-[3px]">
      <ToastCard text={notice.text} action={(notice.changes ?? notice.onUndo) && undoAction} />
    </View>
  );
}
