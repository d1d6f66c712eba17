import { type ReactElement, useState } from 'react';

import { hasFailedWritesAtom } from '@/atoms/database';
import { Dialog } from '@/components/modals/Dialog';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { discardFailedWrites, retryFailedWrites } from '@/services/edits/failedWrites';
import { showNotice } from '@/services/notices';

import { ToastCard } from './ToastCard';

export function WriteFailureToast(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const [failedRetryCount, setFailedRetryCount] = useState(0);
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);

  function handleRetry(): void {
    retryFailedWrites(runtime);
    if (runtime.store.get(hasFailedWritesAtom)) return setFailedRetryCount(failedRetryCount + 1);

    // This notice has no Undo, which would appear where the user has just tapped.
    showNotice(runtime, 'notice.saved');
  }

  const discardLabel = getText('common.discard');
  return (
    <>
      <ToastCard
        // Each failed retry fades the toast in and announces it again.
        key={failedRetryCount}
        text={getText('notice.saveFailed')}
        detail={failedRetryCount > 0 ? getText('saveFailure.writeRetryFailed') : undefined}
        action={{ label: discardLabel, onPress: () => setIsQuestionOpen(true) }}
        onRetry={handleRetry}
      />
      {isQuestionOpen && (
        <Dialog
          title={getText('discard.question')}
          detail={getText('saveFailure.discardDetail')}
          actions={[
            {
              label: discardLabel,
              tone: 'destructive',
              onPress: () => discardFailedWrites(runtime)
            }
          ]}
          onClose={() => setIsQuestionOpen(false)}
        />
      )}
    </>
  );
}
