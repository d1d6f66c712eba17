import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import { TickCircle } from '@/components/items/TickCircle';
import { AppText } from '@/components/text/AppText';
import { ChipRow } from '@/components/views/ChipRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { IOccurrence } from '@/lib/types/occurrences';
import { dismissItems } from '@/services/replanning/leftoverEdits';
import { fitItemsIn, makeItemsAnytime } from '@/services/replanning/rescheduleEdits';

const ACTIONS = [
  { labelKey: 'anytime.fitIn', applyAction: fitItemsIn },
  { labelKey: 'anytime.title', applyAction: makeItemsAnytime },
  { labelKey: 'leftovers.dismiss', applyAction: dismissItems }
] as const;

export function LeftoverRow({ item }: { item: IOccurrence }): ReactElement {
  const runtime = useRuntime();
  const { getText, formatTimes } = useLocalizer();
  const { title } = item;

  return (
    <View className="py-1 pl-1 pr-4">
      <View className="flex-row items-center">
        <TickCircle item={item} />
        <AppText variant="row" numberOfLines={2} className="flex-1 py-1 pr-2">
          {title}
        </AppText>
        <AppText variant="label" color="secondary" className="max-w-[50%] text-right">
          {formatTimes(item.when)}
        </AppText>
      </View>
      <ChipRow className="-mt-2 ml-12">
        {ACTIONS.map(({ labelKey, applyAction }) => (
          <Chip
            key={labelKey}
            color="accent"
            label={getText(labelKey)}
            aria-label={getText('leftovers.actionName', { action: getText(labelKey), title })}
            onPress={() => applyAction(runtime, [item])}
          />
        ))}
      </ChipRow>
    </View>
  );
}
