import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '@/components/buttons/Chip';
import { ChipRow } from '@/components/views/ChipRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IEditorForm } from '@/lib/types/forms';
import { PRESET_DURATIONS_MIN } from '@/utils/forms/draftTimes';
import { getDurationMin } from '@/utils/items/itemTimes';

export function LengthChips({ form }: { form: IEditorForm }): ReactElement {
  const { getText, formatDuration } = useLocalizer();
  const selectedMin = useWatch({ control: form.control, name: 'times', compute: getDurationMin });

  return (
    <ChipRow role="radiogroup" aria-label={getText('item.duration')} className="shrink">
      {PRESET_DURATIONS_MIN.map((durationMin) => (
        <Chip
          key={durationMin}
          role="radio"
          aria-checked={durationMin === selectedMin}
          label={formatDuration(durationMin)}
          isSelected={durationMin === selectedMin}
          onPress={() => form.setManualValues({ endRule: { durationMin } })}
        />
      ))}
    </ChipRow>
  );
}
