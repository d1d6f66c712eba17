import { type ReactElement, useState } from 'react';

import { PillButton } from '@/components/buttons/PillButton';
import { Dialog } from '@/components/modals/Dialog';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Routine } from '@/lib/types/Routine';
import { deleteRoutine } from '@/services/routines/routineEdits';
import { countEditedDays } from '@/services/routines/upcomingInstances';

interface IDeleteRoutineButtonProps {
  routine: Pick<Routine, 'id' | 'title'>;
  /** Called before the sheet closes. */
  onDeleted?: () => void;
}

/** Asks, deletes the routine and closes the sheet. Upcoming days edited alone are kept by default. */
export function DeleteRoutineButton({
  routine,
  onDeleted
}: IDeleteRoutineButtonProps): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const editAndClose = useEditAndClose(onDeleted);
  const [question, setQuestion] = useState<{ editedDayCount: number } | null>(null);
  const [shouldKeepEdited, setShouldKeepEdited] = useState(true);
  const label = getText('common.delete');

  function handleDelete(): void {
    const deletion = shouldKeepEdited ? 'keepDetached' : 'removeDetached';
    editAndClose(() => deleteRoutine(runtime, routine.id, deletion));
  }

  return (
    <>
      <PillButton
        className="mt-4"
        tone="destructive"
        label={label}
        onPress={() => setQuestion({ editedDayCount: countEditedDays(runtime, routine.id) })}
      />
      {question && (
        <Dialog
          title={getText('item.deleteQuestion', { title: routine.title })}
          detail={getText('routines.deleteDetail')}
          actions={[{ label, tone: 'destructive', onPress: handleDelete }]}
          onClose={() => setQuestion(null)}
        >
          {question.editedDayCount > 0 && (
            <RowGroup>
              <SwitchRow
                label={getText('routines.keepEdited', { count: question.editedDayCount })}
                isOn={shouldKeepEdited}
                onChange={setShouldKeepEdited}
              />
            </RowGroup>
          )}
        </Dialog>
      )}
    </>
  );
}
