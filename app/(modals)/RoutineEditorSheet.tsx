import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { todayKeyAtom } from '@/atoms/clock';
import { routineOverviewsAtom, routinesAtom } from '@/atoms/routines';
import { EditorFrame } from '@/components/forms/EditorFrame';
import { RoutineFields } from '@/components/forms/RoutineFields';
import { ApplyQuestionDialog } from '@/components/routines/ApplyQuestionDialog';
import { DeleteRoutineButton } from '@/components/routines/DeleteRoutineButton';
import { PendingChanges } from '@/components/routines/parts/PendingChanges';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps } from '@/lib/types/routes';
import type { IRoutineFields } from '@/lib/types/Routine';
import { getRoutineSource } from '@/services/forms/editorSources';
import { saveNewDrafts } from '@/services/forms/saveDrafts';
import { applyRoutineChanges } from '@/services/routines/routineEdits';
import { convertToRoutineFields, listDrafts } from '@/utils/forms/draftFields';
import { pickChangedFields } from '@/utils/json';
import { needsApplyQuestion } from '@/utils/routines/revisions';

export function RoutineEditorSheet({ route }: IScreenProps<ERoute.ROUTINE_EDITOR>): ReactElement {
  const { routineId, draft } = route.params;
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const [routine] = useState(() =>
    runtime.store.get(routinesAtom).find(({ id }) => id === routineId)
  );
  const todayKey = useAtomValue(todayKeyAtom);
  const overview = useAtomValue(routineOverviewsAtom).find(({ id }) => id === routineId);
  const [isApplyQuestionOpen, setIsApplyQuestionOpen] = useState(false);
  const form = useEditorForm(() => getRoutineSource(runtime, routine, draft));

  // These include the changes that were carried over from one of the routine's days.
  function getChangedFields(): Partial<IRoutineFields> {
    const fields = convertToRoutineFields(form.getValues());
    return routine && fields ? pickChangedFields<IRoutineFields>(routine, fields) : {};
  }

  const discardGuard = useDiscardGuard({
    isGuarding: () => (routine ? Object.keys(getChangedFields()).length > 0 : form.hasChanges()),
    subscribe: form.subscribe
  });
  const editAndClose = useEditAndClose(discardGuard.releaseGuard);

  function handleSave(applyToUpcoming: boolean): void {
    const fields = getChangedFields();
    editAndClose(() =>
      routine
        ? applyRoutineChanges(runtime, [
            { type: 'update', routineId: routine.id, fields, applyToUpcoming }
          ])
        : saveNewDrafts(runtime, listDrafts(form.getValues()))
    );
  }

  const handleSubmit = useFormSubmit(form, () =>
    needsApplyQuestion(getChangedFields()) ? setIsApplyQuestionOpen(true) : handleSave(true)
  );

  return (
    <EditorFrame
      form={form}
      title={getText(routine ? 'item.editRoutine' : 'routines.new')}
      discardGuard={discardGuard}
      actions={
        routine && <DeleteRoutineButton routine={routine} onDeleted={discardGuard.releaseGuard} />
      }
      onSubmit={handleSubmit}
    >
      {overview && overview.pendingChanges.length > 0 && (
        <PendingChanges routine={overview} todayKey={todayKey} />
      )}
      <RoutineFields form={form} onSubmit={handleSubmit} />
      {isApplyQuestionOpen && (
        <ApplyQuestionDialog onAnswer={handleSave} onClose={() => setIsApplyQuestionOpen(false)} />
      )}
    </EditorFrame>
  );
}
