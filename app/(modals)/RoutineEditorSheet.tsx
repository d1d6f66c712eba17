import { type ReactElement, useState } from 'react';

import { routinesAtom } from '@/atoms/routines';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { PlanEditor } from '@/components/forms/PlanEditor';
import { Dialog } from '@/components/modals/Dialog';
import { usePlanForm } from '@/hooks/forms/usePlanForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IPlanFormValues } from '@/lib/types/forms';
import type { IScreenProps } from '@/lib/types/routes';
import { getRoutineFormDefaults } from '@/services/forms/formDefaults';
import { applyRoutineChanges, deleteRoutine } from '@/services/routines/routineEdits';
import { buildRoutineChanges, needsApplyQuestion } from '@/utils/forms/planFormChanges';
import { routineFormSchema } from '@/utils/forms/planFormSchema';

export function RoutineEditorSheet({ route }: IScreenProps<ERoute.ROUTINE_EDITOR>): ReactElement {
  const { routineId, draft } = route.params;
  const runtime = useRuntime();
  const [routine] = useState(() =>
    runtime.store.get(routinesAtom).find(({ id }) => id === routineId)
  );
  const { getText } = useLocalizer();
  const [defaultValues] = useState(() => getRoutineFormDefaults(runtime, route.params));
  const [isApplyQuestionOpen, setIsApplyQuestionOpen] = useState(false);
  const form = usePlanForm(routineFormSchema, defaultValues);
  const discardGuard = useDiscardGuard(form.isTitleEdited);
  const editAndClose = useEditAndClose(discardGuard.releaseGuard);

  function saveRoutine(values: IPlanFormValues, applyToUpcoming: boolean): void {
    editAndClose(() =>
      applyRoutineChanges(runtime, buildRoutineChanges(values, routine, applyToUpcoming))
    );
  }

  function handleSave(values: IPlanFormValues): void {
    if (needsApplyQuestion(values, routine)) setIsApplyQuestionOpen(true);
    else saveRoutine(values, true);
  }

  return (
    <PlanEditor
      title={getText(routine ? 'item.editRoutine' : 'routines.new')}
      form={form}
      discardGuard={discardGuard}
      shouldFocusTitle={!routine && !draft}
      dayField={{
        kind: EFieldKind.WEEKDAYS,
        name: 'weekdays',
        label: getText('routines.weekdays')
      }}
      stateField={{ kind: EFieldKind.SWITCH, name: 'active', label: getText('routines.active') }}
      onSave={handleSave}
    >
      {routine && (
        <DeleteButton
          title={routine.title}
          detail={getText('routines.deleteDetail')}
          onConfirm={() => editAndClose(() => deleteRoutine(runtime, routine.id))}
        />
      )}
      {isApplyQuestionOpen && (
        <Dialog
          title={getText('routines.applyQuestion')}
          detail={getText('routines.applyDetail')}
          actions={[
            {
              label: getText('routines.apply'),
              tone: 'primary',
              onPress: () => saveRoutine(form.values, true)
            },
            {
              label: getText('routines.applyLater'),
              onPress: () => saveRoutine(form.values, false)
            }
          ]}
          onClose={() => setIsApplyQuestionOpen(false)}
        />
      )}
    </PlanEditor>
  );
}
