import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { Chip } from '@/components/buttons/Chip';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IEditorValues } from '@/lib/types/drafts';
import type { IEditorForm } from '@/lib/types/forms';
import { addDays } from '@/utils/dayKeys';
import { describeSchedule, hasTypedTimePassed, joinSummary } from '@/utils/forms/describeDraft';

import { SummaryChip } from './SummaryChip';

/** What was read from one line. If its time has passed, a second chip offers tomorrow. */
export function LineChips({ form }: { form: IEditorForm }): ReactElement {
  const localizer = useLocalizer();
  const { getText } = localizer;
  const clock = useAtomValue(clockAtom);

  // The chips show neither the text nor the color, so a change to those alone does not render them.
  const values = useWatch({
    control: form.control,
    compute: (allValues: IEditorValues) => ({
      ...allValues,
      text: '',
      color: form.initialDraft.color
    })
  });
  const hasPassed = hasTypedTimePassed(values, clock);
  const schedule = describeSchedule(values, clock.todayKey, localizer);

  return (
    // One row of constant height, so that the title field does not move while it is typed in.
    <View className="flex-row gap-x-1.5">
      <SummaryChip
        summary={joinSummary([values.title, schedule, hasPassed && getText('item.timePassed')])}
        onKeepAsText={form.keepTextPlain}
      />
      {hasPassed && (
        <View className="justify-center">
          <Chip
            label={getText('time.tomorrow')}
            leadingIcon="chevronRight"
            color="text"
            onPress={() => form.setManualValues({ dayKey: addDays(clock.todayKey, 1) })}
          />
        </View>
      )}
    </View>
  );
}
