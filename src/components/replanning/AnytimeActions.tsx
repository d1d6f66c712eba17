import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { PillButton } from '@/components/buttons/PillButton';
import { Section } from '@/components/views/Section';
import { useDay } from '@/hooks/useDay';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Item } from '@/lib/types/Item';
import {
  canMoveToTomorrow,
  fitItemsIn,
  moveItemsToTomorrow
} from '@/services/replanning/rescheduleEdits';
import { getLaterDayKey } from '@/utils/dayKeys';
import { describeWhen } from '@/utils/replanning/describeWhen';
import { fitItems } from '@/utils/replanning/fitItems';

/** Fit in uses the day on the dial, or today when that day has passed. */
export function AnytimeActions({ item }: { item: Item }): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { getText } = localizer;
  const editAndClose = useEditAndClose();
  const clock = useAtomValue(clockAtom);
  const dayKey = getLaterDayKey(useAtomValue(selectedDayKeyAtom), clock.todayKey);
  const placement = fitItems([item], useDay(dayKey), dayKey, clock).placements.at(0);

  const caption = placement
    ? getText('anytime.nextGap', { times: describeWhen(placement.when, clock.todayKey, localizer) })
    : getText('anytime.noRoom');

  return (
    <Section caption={caption}>
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          className="grow"
          label={getText('anytime.fitIn')}
          onPress={() => editAndClose(() => fitItemsIn(runtime, [item], dayKey))}
        />
        {canMoveToTomorrow(runtime, item) && (
          <PillButton
            className="grow"
            label={getText('time.tomorrow')}
            onPress={() => editAndClose(() => moveItemsToTomorrow(runtime, [item]))}
          />
        )}
      </View>
    </Section>
  );
}
