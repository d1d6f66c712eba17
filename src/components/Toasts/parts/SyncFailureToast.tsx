import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { noticeAtom } from '@/atoms/notice';
import { isSyncFailureVisibleAtom, syncStateAtom } from '@/atoms/sync';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { runSyncCycle } from '@/services/sync/syncCycle';

import { ToastCard } from './ToastCard';

export function SyncFailureToast(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { lastError } = useAtomValue(syncStateAtom);
  const [status, setStatus] = useState<'failed' | 'retrying' | 'retryFailed'>('failed');

  // A cycle that succeeds unmounts this toast.
  async function handleRetry(): Promise<void> {
    runtime.store.set(noticeAtom, null);
    setStatus('retrying');
    await runSyncCycle(runtime);
    setStatus('retryFailed');
  }

  const cause = getText(`syncFailure.${lastError ?? 'refused'}`);
  return (
    <ToastCard
      text={getText('notice.saveFailed')}
      detail={getText(`syncFailure.${status}`, { cause })}
      onRetry={() => void handleRetry()}
      onDismiss={() => runtime.store.set(isSyncFailureVisibleAtom, false)}
    />
  );
}
