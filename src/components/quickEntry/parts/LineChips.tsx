import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { clockAtom } from '@/atoms/clock';
import { Chip } from '@/components/buttons/Chip';
import { ChipRow } from '@/components/views/ChipRow';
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

  // Without the text, a keystroke that changes nothing else does not render the chips.
  const values = useWatch({
    control: form.control,
    compute: (allValues: IEditorValues) => ({ ...allValues, text: '' })
  });
  const hasPassed = hasTypedTimePassed(values, clock);
  const schedule = describeSchedule(values, clock.todayKey, localizer);

  return (
    <ChipRow>
      <SummaryChip
        summary={joinSummary([values.title, schedule, hasPassed && getText('item.timePassed')])}
        onKeepAsText={form.keepTextPlain}
      />
      {hasPassed && (
        <Chip
          label={getText('time.tomorrow')}
          leadingIcon="chevronRight"
          color="text"
          onPress={() => form.setManualValues({ dayKey: addDays(clock.todayKey, 1) })}
        />
      )}
    </ChipRow>
  );
}
