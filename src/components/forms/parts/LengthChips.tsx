import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '@/components/buttons/Chip';
import { ChipRow } from '@/components/views/ChipRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IEditorForm } from '@/lib/types/forms';
import { PRESET_DURATIONS_MIN } from '@/utils/forms/draftTimes';
import { getDurationMin } from '@/utils/items/itemTimes';

interface ILengthChipProps {
  form: IEditorForm;
  durationMin: number;
  isSelected: boolean;
}

const LengthChip = memo(function LengthChip({
  form,
  durationMin,
  isSelected
}: ILengthChipProps): ReactElement {
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      label={useLocalizer().formatDuration(durationMin)}
      isSelected={isSelected}
      onPress={() => form.setManualValues({ endRule: { durationMin } })}
    />
  );
});

export function LengthChips({ form }: { form: IEditorForm }): ReactElement {
  const { getText } = useLocalizer();
  const selectedMin = useWatch({ control: form.control, name: 'times', compute: getDurationMin });

  return (
    <ChipRow role="radiogroup" aria-label={getText('item.duration')} className="shrink">
      {PRESET_DURATIONS_MIN.map((durationMin) => (
        <LengthChip
          key={durationMin}
          form={form}
          durationMin={durationMin}
          isSelected={durationMin === selectedMin}
        />
      ))}
    </ChipRow>
  );
}
