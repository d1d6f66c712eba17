import { type ReactElement, useState } from 'react';

import { DayPickerDialog } from '@/components/month/DayPickerDialog';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRepeatValue } from '@/lib/types/drafts';
import type { TRepeat } from '@/lib/types/repeats';
import { getLaterDayKey } from '@/utils/dayKeys';
import { describeDate } from '@/utils/month/describeDays';

interface IDateLimitsGroupProps {
  repeat: TRepeat;
  untilDayKey: TDayKey | null;
  todayKey: TDayKey;
  onChange: (value: IRepeatValue) => void;
}

/** The From and Until rows of a repeat. */
export function DateLimitsGroup({
  repeat,
  untilDayKey,
  todayKey,
  onChange
}: IDateLimitsGroupProps): ReactElement {
  const localizer = useLocalizer();
  const { getText } = localizer;
  const [openPicker, setOpenPicker] = useState<'from' | 'until' | null>(null);
  const noEndAction = {
    label: getText('repeat.noEnd'),
    onPress: () => onChange({ repeat, untilDayKey: null })
  };

  return (
    <>
      <RowGroup>
        <Row
          valueColor="accent"
          label={getText('repeat.from')}
          value={describeDate(repeat.anchorDayKey, todayKey, localizer, 'short')}
          onPress={() => setOpenPicker('from')}
        />
        <Row
          valueColor="accent"
          label={getText('repeat.until')}
          value={
            untilDayKey
              ? describeDate(untilDayKey, todayKey, localizer, 'short')
              : noEndAction.label
          }
          onPress={() => setOpenPicker('until')}
        />
      </RowGroup>
      {openPicker === 'from' && (
        <DayPickerDialog
          title={getText('repeat.from')}
          dayKey={repeat.anchorDayKey}
          onPick={(anchorDayKey) => onChange({ repeat: { ...repeat, anchorDayKey }, untilDayKey })}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'until' && (
        <DayPickerDialog
          title={getText('repeat.until')}
          dayKey={untilDayKey ?? getLaterDayKey(repeat.anchorDayKey, todayKey)}
          hasSelection={untilDayKey !== null}
          actions={untilDayKey ? [noEndAction] : []}
          onPick={(dayKey) => onChange({ repeat, untilDayKey: dayKey })}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
