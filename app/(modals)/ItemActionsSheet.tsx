import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { getItemAtom } from '@/atoms/days';
import { PillButton } from '@/components/buttons/PillButton';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { AnytimeActions } from '@/components/replanning/AnytimeActions';
import { TimedActions } from '@/components/replanning/TimedActions';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { AppText } from '@/components/text/AppText';
import { useSheetContent } from '@/hooks/replanning/useSheetContent';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps } from '@/lib/types/routes';
import { setItemDone } from '@/services/items/itemEdits';
import { makeItemsAnytime } from '@/services/replanning/rescheduleEdits';
import { isTimed } from '@/utils/items/itemTimes';
import { describeWhen } from '@/utils/replanning/describeWhen';

export function ItemActionsSheet({
  route
}: IScreenProps<ERoute.ITEM_ACTIONS>): ReactElement | null {
  const storedItem = useAtomValue(getItemAtom(route.params.itemId));
  const item = useSheetContent(storedItem, storedItem === undefined);
  const todayKey = useAtomValue(todayKeyAtom);
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { openItem, closeScreen } = useScreens();
  const editAndClose = useEditAndClose();
  if (!item) return null;

  const handleEdit = (): void => {
    closeScreen();
    openItem(item);
  };
  const editRow = (
    <Row label={localizer.getText('replan.edit')} icon="chevronRight" onPress={handleEdit} />
  );

  return (
    <SheetFrame title={item.title}>
      <View className="gap-4">
        <AppText variant="heading" color={item.color} className="text-center">
          {describeWhen(item.when, todayKey, localizer)}
        </AppText>
        <PillButton
          tone="primary"
          label={localizer.getText('replan.done')}
          onPress={() => editAndClose(() => setItemDone(runtime, item, true))}
        />
        {isTimed(item.when) ? (
          <TimedActions item={item} onDone={closeScreen}>
            <Row
              label={localizer.getText('replan.makeAnytime')}
              labelColor="accent"
              onPress={() => editAndClose(() => makeItemsAnytime(runtime, [item]))}
            />
            {editRow}
          </TimedActions>
        ) : (
          <>
            <AnytimeActions item={item} />
            <RowGroup>{editRow}</RowGroup>
          </>
        )}
      </View>
    </SheetFrame>
  );
}
