import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { todayKeyAtom } from '@/atoms/clock';
import { RepeatFields } from '@/components/routines/RepeatFields';
import type { IRepeatValue } from '@/lib/types/drafts';
import type { IEditorForm } from '@/lib/types/forms';
import { getLaterDayKey } from '@/utils/dayKeys';
import { getDraftTimes } from '@/utils/forms/draftFields';

interface IRepeatFieldProps {
  form: IEditorForm;
  recurrence: IRepeatValue;
  onPresetPick?: () => void;
}

export function RepeatField({ form, recurrence, onPresetPick }: IRepeatFieldProps): ReactElement {
  const todayKey = useAtomValue(todayKeyAtom);
  const [dayKey, color, kind, times, active] = useWatch({
    control: form.control,
    name: ['dayKey', 'color', 'kind', 'times', 'active']
  });
  return (
    <RepeatFields
      value={recurrence}
      routine={{ id: form.initialDraft.routineId, times: getDraftTimes({ kind, times }) }}
      startDayKey={getLaterDayKey(dayKey, todayKey)}
      color={color}
      isOptional={!form.isRoutine}
      isPaused={!active}
      onChange={(value) => form.setManualValues({ recurrence: value })}
      onPresetPick={onPresetPick}
    />
  );
}
