import { useAtom, useAtomValue } from 'jotai';

import { hasFailedWritesAtom } from '@/atoms/database';
import { noticeAtom } from '@/atoms/notice';
import { quarantineNoticeAtom } from '@/atoms/quarantine';
import { isSyncFailureVisibleAtom } from '@/atoms/sync';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { discardFailedWrites, retryFailedWrites } from '@/services/edits/failedWrites';
import { dismissQuarantineNotice } from '@/services/quarantine';
import { runSyncCycle } from '@/services/sync/syncCycle';

export interface IToastMessage {
  id: string;
  text: string;
  action?: { label: string; onPress: () => void };
  onPress?: () => void;
}

/** Derives the visible toasts from the app's state, so a failure shows for as long as it lasts. */
export function useToastMessages(): IToastMessage[] {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const notice = useAtomValue(noticeAtom);
  const hasFailedWrites = useAtomValue(hasFailedWritesAtom);
  const quarantineNotice = useAtomValue(quarantineNoticeAtom);
  const [isSyncFailureVisible, setIsSyncFailureVisible] = useAtom(isSyncFailureVisibleAtom);

  if (hasFailedWrites) {
    const action = {
      label: getText('common.discard'),
      onPress: () => discardFailedWrites(runtime)
    };
    return [
      {
        id: 'write',
        text: getText('notice.saveFailed'),
        action,
        onPress: () => retryFailedWrites(runtime)
      }
    ];
  }

  const messages: IToastMessage[] = [];
  if (quarantineNotice) {
    const action = {
      label: getText('common.dismiss'),
      onPress: () => dismissQuarantineNotice(runtime)
    };
    messages.push({ id: 'quarantine', text: quarantineNotice, action });
  }
  if (isSyncFailureVisible) {
    const action = {
      label: getText('common.dismiss'),
      onPress: () => setIsSyncFailureVisible(false)
    };
    messages.push({
      id: 'sync',
      text: getText('notice.saveFailed'),
      action,
      onPress: () => void runSyncCycle(runtime)
    });
  }
  if (notice) {
    const action = notice.changes && {
      label: getText('common.undo'),
      onPress: () => undoLastEdit(runtime)
    };
    messages.push({ id: 'notice', text: notice.text, action });
  }
  return messages;
}
