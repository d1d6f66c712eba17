import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { routinesAtom } from '@/atoms/routines';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { DialPreview } from '@/components/dial/DialPreview';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { InstanceScope } from '@/components/forms/InstanceScope';
import { PlanEditor } from '@/components/forms/PlanEditor';
import { QuickEntryChips } from '@/components/forms/QuickEntryChips';
import { useDraftPreview } from '@/hooks/forms/useDraftPreview';
import { usePlanForm } from '@/hooks/forms/usePlanForm';
import { useQuickEntry } from '@/hooks/forms/useQuickEntry';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import { ERoute } from '@/lib/enums/ERoute';
import type { IPlanFormValues } from '@/lib/types/forms';
import type { IScreenProps } from '@/lib/types/routes';
import { findItem } from '@/services/days';
import { getItemFormDefaults } from '@/services/forms/formDefaults';
import { applyItemChanges } from '@/services/items/itemEdits';
import { buildItemChanges } from '@/utils/forms/planFormChanges';
import { itemFormSchema } from '@/utils/forms/planFormSchema';
import { convertToRoutineFields } from '@/utils/forms/planFormValues';
import { pickChangedFields } from '@/utils/json';

export function ItemEditorSheet({ route }: IScreenProps<ERoute.ITEM_EDITOR>): ReactElement {
  const { itemId } = route.params;
  const runtime = useRuntime();
  const [item] = useState(() => (itemId ? findItem(runtime, itemId) : undefined));
  const { getText, formatDay } = useLocalizer();
  const { openScreen, closeScreen } = useScreens();
  const routine = useAtomValue(routinesAtom).find(({ id }) => id === item?.routineId);
  const [defaultValues] = useState(() => getItemFormDefaults(runtime, route.params));
  const form = usePlanForm(itemFormSchema, defaultValues);
  const quickEntryForm = useQuickEntry(form, defaultValues);
  const discardGuard = useDiscardGuard(form.isTitleEdited);
  const editAndClose = useEditAndClose(discardGuard.releaseGuard);

  useDraftPreview(form.values);

  function handleSave(values: IPlanFormValues): void {
    const noticeKey =
      values.dayKey === runtime.store.get(selectedDayKeyAtom)
        ? 'notice.saved'
        : 'notice.savedToDay';
    editAndClose(() =>
      applyItemChanges(runtime, buildItemChanges(values, item), noticeKey, {
        date: formatDay(values.dayKey, 'short')
      })
    );
  }

  // What was already changed here carries over to the routine editor.
  function handleEditRoutine(): void {
    discardGuard.releaseGuard();
    closeScreen();
    openScreen(ERoute.ROUTINE_EDITOR, {
      routineId: routine?.id,
      draft: pickChangedFields(
        convertToRoutineFields(defaultValues),
        convertToRoutineFields(form.values)
      )
    });
  }

  return (
    <PlanEditor
      title={getText(item ? 'item.edit' : 'item.new')}
      form={item ? form : quickEntryForm}
      discardGuard={discardGuard}
      shouldFocusTitle={!item}
      titleFooter={
        item ? (
          routine && <InstanceScope onEditRoutine={handleEditRoutine} />
        ) : (
          <QuickEntryChips
            values={form.values}
            onKeepAsText={quickEntryForm.keepTitleAsText}
            onPickSuggestion={quickEntryForm.applySuggestion}
          />
        )
      }
      dayField={{ kind: EFieldKind.DAY, name: 'dayKey', label: getText('item.day') }}
      stateField={{
        kind: EFieldKind.SWITCH,
        name: 'done',
        label: getText('item.done'),
        isHidden: !item
      }}
      renderPreview={(size) => <DialPreview dayKey={form.values.dayKey} size={size} />}
      onSave={handleSave}
    >
      {item && (
        <DeleteButton
          title={item.title}
          detail={routine && getText('item.deleteInstanceDetail')}
          onConfirm={() =>
            editAndClose(() =>
              applyItemChanges(runtime, [{ type: 'delete', itemId: item.id }], 'notice.deleted')
            )
          }
        />
      )}
    </PlanEditor>
  );
}
