import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { useLocalizer } from '@/hooks/useLocalizer';

/** Says that an edit to a routine's instance is for this day only, and offers the routine instead. */
export function InstanceScope({ onEditRoutine }: { onEditRoutine: () => void }): ReactElement {
  const { getText } = useLocalizer();
  return (
    <View className="py-4">
      <SegmentedControl
        label={getText('item.scope')}
        options={[
          { value: 'day', label: getText('item.thisDayOnly') },
          { value: 'routine', label: getText('item.editRoutine') }
        ]}
        value="day"
        onChange={(scope) => scope === 'routine' && onEditRoutine()}
      />
    </View>
  );
}
