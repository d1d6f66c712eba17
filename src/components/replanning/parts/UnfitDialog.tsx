import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { type IReplanOutcome, postponeUnfitTasks } from '@/services/replanning/replanEdits';
import { canMoveToTomorrow } from '@/services/replanning/rescheduleEdits';

interface IUnfitDialogProps {
  outcome: IReplanOutcome;
  onClose: () => void;
}

/** Names the tasks that a replan could not move, and offers tomorrow for them. */
export function UnfitDialog({ outcome, onClose }: IUnfitDialogProps): ReactElement {
  const runtime = useRuntime();
  const { getText, formatTitles } = useLocalizer();
  const tasks = outcome.unfitTasks;
  const moveAction = {
    label: getText('replan.moveToTomorrow'),
    tone: 'primary' as const,
    onPress: () => postponeUnfitTasks(runtime, outcome)
  };

  return (
    <Dialog
      title={getText('replan.unfitTitle')}
      detail={getText('replan.unfitDetail', { titles: formatTitles(tasks) })}
      actions={tasks.some((task) => canMoveToTomorrow(runtime, task)) ? [moveAction] : []}
      cancelLabel={getText('replan.keepToday')}
      onClose={onClose}
    />
  );
}
