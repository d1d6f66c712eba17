import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { ItemRow } from '@/components/items/ItemRow';
import { AnytimeRow } from '@/components/replanning/AnytimeRow';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { TListEntry } from '@/utils/home/listEntries';
import { getItemState } from '@/utils/items/itemTimes';

function TimedEntry({ item }: { item: IOccurrence }): ReactElement {
  const { openItem } = useScreens();
  const clock = useAtomValue(clockAtom);
  return (
    <>
      {getItemState(item, clock) === 'current' && (
        <View className="absolute inset-x-2.5 inset-y-0 rounded-xl bg-card" />
      )}
      <ItemRow item={item} clock={clock} onPress={openItem} />
    </>
  );
}

export function DayListEntry({ entry }: { entry: TListEntry }): ReactElement {
  const { getText } = useLocalizer();
  if (entry.type === 'timed') return <TimedEntry item={entry.item} />;
  if (entry.type === 'anytime') return <AnytimeRow itemId={entry.key} />;
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="overline"
      color="secondary"
      className="px-3 pb-1"
    >
      {getText('anytime.title')}
    </AppText>
  );
}
