import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getItemAtom } from '@/atoms/days';
import { Touchable } from '@/components/buttons/Touchable';
import { TickCircle } from '@/components/items/TickCircle';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';

/** An item with no time. An open one leads to its actions and a ticked one to its editor. */
export const AnytimeRow = memo(function AnytimeRow({
  itemId
}: {
  itemId: string;
}): ReactElement | null {
  const item = useAtomValue(getItemAtom(itemId));
  const { getText } = useLocalizer();
  const { openScreen, openItem } = useScreens();
  if (!item) return null;

  const { title, done } = item;
  return (
    <View className="min-h-[50px] grow flex-row">
      <TickCircle item={item} />
      <Touchable
        aria-label={getText(done ? 'anytime.doneItemName' : 'anytime.itemName', { title })}
        className="flex-1 justify-center pr-3"
        onPress={() => (done ? openItem(item) : openScreen(ERoute.ITEM_ACTIONS, { itemId }))}
      >
        <AppText variant="row" color={done ? 'secondary' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
      </Touchable>
    </View>
  );
});
