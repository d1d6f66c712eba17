import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { Item } from '@/lib/types/Item';
import { setItemDone } from '@/services/items/itemEdits';

/** The checkbox at the start of a row. Its target is 48 points wide and as high as the row. */
export function TickCircle({ item }: { item: Item }): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const color = useTheme().palette[item.color];

  return (
    <Touchable
      role="checkbox"
      aria-checked={item.done}
      aria-label={getText('home.tick', { title: item.title })}
      className="min-h-11 w-12 items-center justify-center"
      onPress={() => setItemDone(runtime, item, !item.done)}
    >
      <View
        className="h-[22px] w-[22px] items-center justify-center rounded-full border-2"
        style={{ borderColor: color, backgroundColor: item.done ? color : 'transparent' }}
      >
        {item.done && <AppIcon name="check" size={14} color="onFill" />}
      </View>
    </Touchable>
  );
}
