import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { getItemAtom } from '@/atoms/days';
import { PillButton } from '@/components/buttons/PillButton';
import { Dialog } from '@/components/modals/Dialog';
import { LateActions } from '@/components/replanning/LateActions';
import { type IDiscardGuard, useIsGuarding } from '@/hooks/useDiscardGuard';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import type { Item } from '@/lib/types/Item';
import { applyItemChanges } from '@/services/items/itemEdits';

interface IItemSheetActionsProps {
  item: Item;
  isInstance: boolean;
  discardGuard: IDiscardGuard;
}

/** Replans or deletes a stored item. Replanning writes at once, so it is disabled while there are changes. */
export function ItemSheetActions({
  item,
  isInstance,
  discardGuard
}: IItemSheetActionsProps): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { closeScreen } = useScreens();
  const storedItem = useAtomValue(getItemAtom(item.id));
  const editAndClose = useEditAndClose(discardGuard.releaseGuard);
  const hasChanges = useIsGuarding(discardGuard);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAction = { label: getText('common.delete'), tone: 'destructive' } as const;

  function handleDelete(): void {
    editAndClose(() =>
      applyItemChanges(runtime, [{ type: 'delete', itemId: item.id }], 'notice.deleted')
    );
  }

  return (
    <>
      {storedItem && <LateActions item={storedItem} isDisabled={hasChanges} onDone={closeScreen} />}
      <PillButton {...deleteAction} className="mt-4" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={getText('item.deleteQuestion', { title: item.title })}
          detail={isInstance ? getText('item.deleteInstanceDetail') : undefined}
          actions={[{ ...deleteAction, onPress: handleDelete }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
