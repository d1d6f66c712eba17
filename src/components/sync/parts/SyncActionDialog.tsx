import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { resumePausedSync, turnSyncOff } from '@/services/sync/syncActions';

const ACTION_HANDLERS = { resume: resumePausedSync, turnOff: turnSyncOff };

export type TSyncAction = keyof typeof ACTION_HANDLERS;

interface ISyncActionDialogProps {
  action: TSyncAction;
  onClose: () => void;
}

export function SyncActionDialog({ action, onClose }: ISyncActionDialogProps): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const handleConfirm = (): void => void ACTION_HANDLERS[action](runtime);

  return (
    <Dialog
      title={getText(`sync.${action}Question`)}
      detail={getText(`sync.${action}Detail`)}
      actions={[{ label: getText(`sync.${action}`), tone: 'primary', onPress: handleConfirm }]}
      onClose={onClose}
    />
  );
}
