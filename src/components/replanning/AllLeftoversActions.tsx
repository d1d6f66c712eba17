import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Item } from '@/lib/types/Item';
import { dismissItems, markItemsDone } from '@/services/replanning/leftoverEdits';
import { fitItemsIn, makeItemsAnytime } from '@/services/replanning/rescheduleEdits';

const SECONDARY_ACTIONS = [
  { labelKey: 'leftovers.allAnytime', applyAction: makeItemsAnytime },
  { labelKey: 'leftovers.allDone', applyAction: markItemsDone },
  { labelKey: 'leftovers.dismissAll', applyAction: dismissItems }
] as const;

export function AllLeftoversActions({ items }: { items: Item[] }): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();

  return (
    <View className="flex-row flex-wrap gap-2">
      <PillButton
        tone="primary"
        className="w-full"
        label={getText('leftovers.fitAll')}
        onPress={() => fitItemsIn(runtime, items)}
      />
      {SECONDARY_ACTIONS.map(({ labelKey, applyAction }) => (
        <PillButton
          key={labelKey}
          className="grow"
          label={getText(labelKey)}
          onPress={() => applyAction(runtime, items)}
        />
      ))}
    </View>
  );
}
