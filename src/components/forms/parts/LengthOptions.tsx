import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import { PillButton } from '@/components/buttons/PillButton';
import { ChipRow } from '@/components/views/ChipRow';
import type { IPlanForm } from '@/hooks/forms/usePlanForm';
import { useLocalizer } from '@/hooks/useLocalizer';

const PRESET_DURATIONS_MIN = [15, 30, 45, 60, 120];

interface ILengthOptionsProps {
  form: IPlanForm;
  onSplit: () => void;
}

export function LengthOptions({ form, onSplit }: ILengthOptionsProps): ReactElement {
  const { getText, formatDuration } = useLocalizer();
  const selectedMin = form.values.durationMin;

  return (
    <View>
      {form.values.endMin < form.values.startMin && (
        <PillButton
          className="mt-2"
          tone="primary"
          label={getText('item.split')}
          onPress={onSplit}
        />
      )}
      <ChipRow role="radiogroup" aria-label={getText('item.duration')}>
        {PRESET_DURATIONS_MIN.map((durationMin) => (
          <Chip
            key={durationMin}
            role="radio"
            aria-checked={durationMin === selectedMin}
            label={formatDuration(durationMin)}
            color={durationMin === selectedMin ? 'accent' : undefined}
            onPress={() => form.updateValues({ durationMin })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
