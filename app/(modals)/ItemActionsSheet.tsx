import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { PillButton } from '@/components/buttons/PillButton';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { TaskActions } from '@/components/replanning/TaskActions';
import { AppText } from '@/components/text/AppText';
import { useDay } from '@/hooks/useDay';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { IScreenProps } from '@/lib/types/routes';
import { isEditAccepted } from '@/services/edits/commitEdit';
import { setItemDone } from '@/services/items/itemEdits';
import { applyReplan, moveItemsToNextDay, planReplan } from '@/services/replanning/replanEdits';
import { isTask } from '@/utils/items/itemTimes';
import type { TReplanAction } from '@/utils/replanning/replanDay';

export function ItemActionsSheet({
  route
}: IScreenProps<ERoute.ITEM_ACTIONS>): ReactElement | null {
  const task = useDay(useAtomValue(todayKeyAtom))
    .filter(isTask)
    .find(({ id }) => id === route.params.itemId);
  const runtime = useRuntime();
  const { getText, formatTitles } = useLocalizer();
  const { openItem, closeScreen } = useScreens();
  const editAndClose = useEditAndClose();
  const [unfitTasks, setUnfitTasks] = useState<IOccurrence[]>([]);

  if (!task) return null;

  const handleReplan = (action: TReplanAction): void => {
    const replan = planReplan(runtime, task, action);
    if (replan.unfitTasks.length === 0) editAndClose(() => applyReplan(runtime, replan));
    else if (isEditAccepted(applyReplan(runtime, replan))) setUnfitTasks(replan.unfitTasks);
  };

  const handleEdit = (): void => {
    closeScreen();
    openItem(task);
  };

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
