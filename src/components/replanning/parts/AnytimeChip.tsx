import type { ReactElement } from 'react';

import { Chip } from '@/components/buttons/Chip';
import { RingDraggable } from '@/components/dial/RingDraggable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { Item } from '@/lib/types/Item';
import { placeItem } from '@/services/replanning/rescheduleEdits';
import { isTimed } from '@/utils/items/itemTimes';

export function AnytimeChip({ item }: { item: Item }): ReactElement | null {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  const { id, title, color, when } = item;
  if (isTimed(when)) return null;

  return (
    <RingDraggable
      title={title}
      color={color}
      durationMin={when.durationMin}
      onDrop={(droppedWhen) => placeItem(runtime, item, droppedWhen)}
    >
      <Chip
        isSingleLine
        label={title}
        aria-label={getText('anytime.itemName', { title })}
        onPress={() => openScreen(ERoute.ITEM_ACTIONS, { itemId: id })}
      />
    </RingDraggable>
  );
}
