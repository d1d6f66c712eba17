import type { ReactElement } from 'react';

import { Chip } from '@/components/buttons/Chip';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { Item } from '@/lib/types/Item';

export function AnytimeChip({ item }: { item: Item }): ReactElement {
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  return (
    <Chip
      isSingleLine
      label={item.title}
      aria-label={getText('anytime.itemName', { title: item.title })}
      onPress={() => openScreen(ERoute.ITEM_ACTIONS, { itemId: item.id })}
    />
  );
}
