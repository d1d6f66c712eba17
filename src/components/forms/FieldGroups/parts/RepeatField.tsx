import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { todayKeyAtom } from '@/atoms/clock';
import { RepeatFields } from '@/components/routines/RepeatFields';
import type { IRepeatValue } from '@/lib/types/drafts';
import type { IEditorForm } from '@/lib/types/forms';
import { getLaterDayKey } from '@/utils/dayKeys';

interface IRepeatFieldProps {
  form: IEditorForm;
  recurrence: IRepeatValue;
  onPresetPick?: () => void;
}

export function RepeatField({ form, recurrence, onPresetPick }: IRepeatFieldProps): ReactElement {
  const todayKey = useAtomValue(todayKeyAtom);
  const [dayKey, color] = useWatch({ control: form.control, name: ['dayKey', 'color'] });
  return (
    <RepeatFields
      value={recurrence}
      startDayKey={getLaterDayKey(dayKey, todayKey)}
      color={color}
      isOptional={!form.isRoutine}
      onChange={(value) => form.setManualValues({ recurrence: value })}
      onPresetPick={onPresetPick}
    />
  );
}
