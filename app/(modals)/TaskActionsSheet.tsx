import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { TaskActions } from '@/components/replanning/TaskActions';
import { AppText } from '@/components/text/AppText';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import type { ERoute } from '@/lib/enums/ERoute';
import type { Item } from '@/lib/types/Item';
import type { IScreenProps } from '@/lib/types/routes';
import { isEditAccepted } from '@/services/edits/commitEdit';
import {
  applyReplan,
  moveItemsToNextDay,
  planReplan,
  setItemDone
} from '@/services/replanning/replanEdits';
import type { TReplanAction } from '@/utils/replanning/replanDay';

export function TaskActionsSheet({ route }: IScreenProps<ERoute.TASK_ACTIONS>): ReactElement {
  const { task } = route.params;
  const runtime = useRuntime();
  const { getText, formatTitles } = useLocalizer();
  const { openItem, closeScreen } = useScreens();
  const editAndClose = useEditAndClose();
  const [unfitTasks, setUnfitTasks] = useState<Item[]>([]);

  function handleReplan(action: TReplanAction): void {
    const replan = planReplan(runtime, task, action);
    if (replan.unfitTasks.length === 0) editAndClose(() => applyReplan(runtime, replan));
    else if (isEditAccepted(applyReplan(runtime, replan))) setUnfitTasks(replan.unfitTasks);
  }

  function handleEdit(): void {
    closeScreen();
    openItem(task);
  }

  if (unfitTasks.length > 0) {
    return (
      <SheetFrame title={getText('replan.unfitTitle')}>
        <View className="gap-2">
          <AppText role="status" variant="message" color="secondary" className="px-4 pb-4">
            {getText('replan.unfitDetail', { titles: formatTitles(unfitTasks) })}
          </AppText>
          <PillButton
            tone="primary"
            label={getText('replan.moveToTomorrow')}
            onPress={() => editAndClose(() => moveItemsToNextDay(runtime, unfitTasks))}
          />
          <PillButton label={getText('replan.keepToday')} onPress={closeScreen} />
        </View>
      </SheetFrame>
    );
  }

  return (
    <SheetFrame title={task.title}>
      <TaskActions
        task={task}
        onDone={() => editAndClose(() => setItemDone(runtime, task, true))}
        onReplan={handleReplan}
        onMoveToTomorrow={() => editAndClose(() => moveItemsToNextDay(runtime, [task]))}
        onEdit={handleEdit}
      />
    </SheetFrame>
  );
}
