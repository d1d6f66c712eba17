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
    <View className="pb-1.5 pl-1 pr-4 pt-1">
      <View className="flex-row items-center">
        <TickCircle item={item} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-1">
          <AppText variant="row" className="max-w-full">
            {title}
          </AppText>
          <AppText variant="label" color="secondary">
            {formatTimes(item.when)}
          </AppText>
        </View>
      </View>
      <ChipRow className="ml-3">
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
