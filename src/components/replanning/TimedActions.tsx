import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useReplanTarget } from '@/hooks/replanning/useReplanTarget';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Item } from '@/lib/types/Item';
import { isEditAccepted } from '@/services/edits/commitEdit';
import { type IReplanOutcome, replanTask } from '@/services/replanning/replanEdits';
import { canMoveToTomorrow, moveItemsToTomorrow } from '@/services/replanning/rescheduleEdits';
import type { TReplanAction } from '@/utils/replanning/replanDay';

import { ReplanButtons } from './parts/ReplanButtons';
import { UnfitDialog } from './parts/UnfitDialog';

export interface ITimedActionsProps {
  item: Item;
  isDisabled?: boolean;
  /** Further rows for the last group. */
  children?: ReactNode;
  /** Called once an action is complete, to close the sheet. */
  onDone: () => void;
}

/** The ways to give a task or a reminder another time. */
export function TimedActions({
  item,
  isDisabled,
  children,
  onDone
}: ITimedActionsProps): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { getText } = useLocalizer();
  const target = useReplanTarget(item);
  const [unfitOutcome, setUnfitOutcome] = useState<IReplanOutcome | null>(null);

  // The dialog has its own Move to tomorrow, for other tasks.
  const hasMoveRow = !unfitOutcome && canMoveToTomorrow(runtime, item);

  // A closing sheet has lost focus, so a double tap edits once.
  function handleReplan(action: TReplanAction): void {
    if (!navigation.isFocused()) return;
    const outcome = replanTask(runtime, item.id, action);
    if (!isEditAccepted(outcome.result)) return;
    if (outcome.unfitTasks.length > 0) setUnfitOutcome(outcome);
    else onDone();
  }

  function handleMove(): void {
    if (navigation.isFocused() && isEditAccepted(moveItemsToTomorrow(runtime, [item]))) onDone();
  }

  function handleDialogClose(): void {
    setUnfitOutcome(null);
    onDone();
  }

  return (
    <View className="gap-4">
      {target && <ReplanButtons target={target} isDisabled={isDisabled} onReplan={handleReplan} />}
      {(hasMoveRow || children) && (
        <RowGroup>
          {hasMoveRow && (
            <Row
              label={getText('replan.moveToTomorrow')}
              labelColor={isDisabled ? 'secondary' : 'accent'}
              disabled={isDisabled}
              onPress={handleMove}
            />
          )}
          {children}
        </RowGroup>
      )}
      {unfitOutcome && <UnfitDialog outcome={unfitOutcome} onClose={handleDialogClose} />}
    </View>
  );
}
