import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { routinesAtom } from '@/atoms/routines';
import { EditorFrame } from '@/components/forms/EditorFrame';
import { ItemFields } from '@/components/forms/ItemFields';
import { ItemSheetActions } from '@/components/forms/ItemSheetActions';
import { useRepeatPage } from '@/components/forms/useRepeatPage';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { useItemForm } from '@/hooks/forms/useItemForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps } from '@/lib/types/routes';
import { saveItemDraft, saveNewDrafts } from '@/services/forms/saveDrafts';
import { listDrafts } from '@/utils/forms/draftFields';
import { pickRoutineChanges } from '@/utils/forms/routineChanges';

export function ItemEditorSheet({ route }: IScreenProps<ERoute.ITEM_EDITOR>): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { openScreen, closeScreen } = useScreens();
  const { form, item } = useItemForm(route.params);
  const routine = useAtomValue(routinesAtom).find(({ id }) => id === item?.routineId);
  const isInstance = routine !== undefined;
  const { subPage, openPage } = useRepeatPage(form);
  const discardGuard = useDiscardGuard({ isGuarding: form.hasChanges, subscribe: form.subscribe });
  const editAndClose = useEditAndClose(discardGuard.releaseGuard);

  const handleSubmit = useFormSubmit(form, (values) =>
    editAndClose(() =>
      item
        ? saveItemDraft(runtime, item, form.initialDraft, values)
        : saveNewDrafts(runtime, listDrafts(values))
    )
  );

  // What was already changed here carries over to the routine editor.
  const handleEditRoutine = useLatestCallback(() => {
    if (!routine) return;
    const draft = pickRoutineChanges(form.initialDraft, form.getValues(), routine.times);
    discardGuard.releaseGuard();
    closeScreen();
    openScreen(ERoute.ROUTINE_EDITOR, { routineId: routine.id, draft });
  });

  return (
    <EditorFrame
      form={form}
      title={getText(item ? 'item.edit' : 'item.new')}
      discardGuard={discardGuard}
      subPage={subPage}
      actions={
        item && <ItemSheetActions item={item} isInstance={isInstance} discardGuard={discardGuard} />
      }
      onSubmit={handleSubmit}
    >
      <ItemFields
        form={form}
        isInstance={isInstance}
        onOpenRepeat={openPage}
        onEditRoutine={handleEditRoutine}
        onSubmit={handleSubmit}
      />
    </EditorFrame>
  );
}
