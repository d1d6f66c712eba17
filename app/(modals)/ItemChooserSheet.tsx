import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { clockAtom } from '@/atoms/clock';
import { ItemRow } from '@/components/items/ItemRow';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { RowGroup } from '@/components/rows/RowGroup';
import { useDay } from '@/hooks/useDay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { IScreenProps } from '@/lib/types/routes';
import { addDays } from '@/utils/dayKeys';
import { isDueReminder } from '@/utils/items/itemTimes';

/** Lists items that have no ring, or that are too close together for a finger. */
export function ItemChooserSheet({ route }: IScreenProps<ERoute.ITEM_CHOOSER>): ReactElement {
  const { dayKey, itemIds } = route.params;
  const { getText } = useLocalizer();
  const { openItem, closeScreen } = useScreens();
  const clock = useAtomValue(clockAtom);
  const earlierDueItems = useDay(addDays(dayKey, -1)).filter((item) => isDueReminder(item, clock));
  const items = [...earlierDueItems, ...useDay(dayKey)];

  function handleChoose(item: IOccurrence): void {
    closeScreen();
    openItem(item);
  }

  return (
    <SheetFrame title={getText('dial.chooseItem')}>
      <RowGroup>
        {items
          .filter(({ id }) => itemIds.includes(id))
          .map((item) => (
            <ItemRow key={item.id} item={item} clock={clock} onPress={handleChoose} />
          ))}
      </RowGroup>
    </SheetFrame>
  );
}
