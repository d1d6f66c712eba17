import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import type { IDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocalizer } from '@/hooks/useLocalizer';

export function DiscardDialog({ guard }: { guard: IDiscardGuard }): ReactElement | null {
  const { getText } = useLocalizer();
  if (!guard.isQuestionOpen) return null;
  return (
    <Dialog
      title={getText('discard.question')}
      actions={[
        { label: getText('common.discard'), tone: 'destructive', onPress: guard.confirmDiscard }
      ]}
      cancelLabel={getText('discard.keepEditing')}
      onClose={guard.cancelDiscard}
    />
  );
}
