import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Item } from '@/lib/types/Item';
import { canMoveToTomorrow, moveItemsToTomorrow } from '@/services/replanning/rescheduleEdits';

interface IUnfitDialogProps {
  tasks: Item[];
  onClose: () => void;
}

/** Names the tasks that a replan could not move, and offers tomorrow for them. */
export function UnfitDialog({ tasks, onClose }: IUnfitDialogProps): ReactElement {
  const runtime = useRuntime();
  const { getText, formatTitles } = useLocalizer();
  const moveAction = {
    label: getText('replan.moveToTomorrow'),
    tone: 'primary' as const,
    onPress: () => moveItemsToTomorrow(runtime, tasks)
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
