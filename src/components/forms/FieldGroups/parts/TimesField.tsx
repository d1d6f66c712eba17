import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { Chip } from '@/components/buttons/Chip';
import { SplitRow } from '@/components/rows/SplitRow';
import { TimeRow } from '@/components/rows/TimeRow';
import { AppText } from '@/components/text/AppText';
import { ErrorText } from '@/components/text/ErrorText';
import { useFormSelector } from '@/hooks/forms/useEditorForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ILocalizer } from '@/i18n/localizer';
import type { TTextKey } from '@/i18n/translator';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IDraftTimes } from '@/lib/types/drafts';
import type { IEditorForm } from '@/lib/types/forms';
import { describeDay, joinSummary } from '@/utils/forms/describeDraft';
import { PRESET_DURATIONS_MIN } from '@/utils/forms/draftTimes';
import { getDurationMin, isSplit } from '@/utils/items/itemTimes';

interface ITimesFieldProps {
  form: IEditorForm;
  times: IDraftTimes;
  onSubmit: () => void;
}

/** A length that has its own chip is not repeated here. */
function describeEnd(times: IDraftTimes, { getText, formatDuration }: ILocalizer): string {
  const durationMin = getDurationMin(times);
  const hasOwnLength = durationMin > 0 && !PRESET_DURATIONS_MIN.includes(durationMin);
  return joinSummary([
    hasOwnLength && formatDuration(durationMin),
    isSplit(times) && getText('item.nextDay')
  ]);
}

/** Start and End. Below them are the day, if the dial shows another, the length and any error. */
export function TimesField({ form, times, onSubmit }: ITimesFieldProps): ReactElement {
  const localizer = useLocalizer();
  const { getText } = localizer;
  const todayKey = useAtomValue(todayKeyAtom);
  const selectedDayKey = useAtomValue(selectedDayKeyAtom);
  const [kind, dayKey, { repeat }] = useWatch({
    control: form.control,
    name: ['kind', 'dayKey', 'recurrence']
  });
  const errorKey = useFormSelector(form, () => form.getErrorKey('times'));

  const startCaption =
    repeat || dayKey === selectedDayKey ? '' : describeDay(dayKey, todayKey, localizer);
  const endCaption = kind === 'task' ? describeEnd(times, localizer) : '';

  function handleSplit(): void {
    form.setManualValues({ isSplitAccepted: true });
    onSubmit();
  }

  return (
    <>
      <SplitRow>
        <TimeRow
          label={getText('item.start')}
          minuteOfDay={times.startMin}
          onChange={(startMin) => form.setManualValues({ startMin })}
          onSubmit={onSubmit}
        />
        {kind !== 'reminder' && (
          <TimeRow
            label={getText('item.end')}
            minuteOfDay={times.endMin % MINUTES_PER_DAY}
            onChange={form.setEnd}
            onSubmit={onSubmit}
          />
        )}
      </SplitRow>
      {startCaption + endCaption !== '' && (
        <View className="pointer-events-none -mt-2 flex-row justify-between gap-4 px-4 pb-2">
          <AppText variant="caption" color="secondary" className="shrink">
            {startCaption}
          </AppText>
          <AppText variant="caption" color="secondary" className="shrink text-right">
            {endCaption}
          </AppText>
        </View>
      )}
      {errorKey && (
        <View className="flex-row flex-wrap items-center justify-between">
          <View className="shrink pb-2">
            <ErrorText errorKey={errorKey as TTextKey} />
          </View>
          {times.endMin < times.startMin && (
            <View className="ml-auto pr-4">
              <Chip label={getText('item.split')} color="accent" onPress={handleSplit} />
            </View>
          )}
        </View>
      )}
    </>
  );
}
