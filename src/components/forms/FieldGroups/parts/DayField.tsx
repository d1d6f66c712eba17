import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { DayPickerDialog } from '@/components/month/DayPickerDialog';
import { Row } from '@/components/rows/Row';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';
import { addDays } from '@/utils/dayKeys';
import { describeDay } from '@/utils/forms/describeDraft';

interface IDayFieldProps {
  dayKey: TDayKey;
  detail?: string;
  onChange: (dayKey: TDayKey) => void;
}

export function DayField({ dayKey, detail, onChange }: IDayFieldProps): ReactElement {
  const localizer = useLocalizer();
  const { getText } = localizer;
  const todayKey = useAtomValue(todayKeyAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Row label={getText('item.day')}>
        <View className="-mr-3 max-w-[80%] flex-row items-center">
          <RoundButton
            icon="chevronLeft"
            tone="quiet"
            label={getText('dial.previousDay')}
            onPress={() => onChange(addDays(dayKey, -1))}
          />
          <PillButton
            tone="link"
            className="shrink"
            label={describeDay(dayKey, todayKey, localizer)}
            onPress={() => setIsPickerOpen(true)}
          />
          <RoundButton
            icon="chevronRight"
            tone="quiet"
            label={getText('dial.nextDay')}
            onPress={() => onChange(addDays(dayKey, 1))}
          />
        </View>
      </Row>
      {detail && (
        <AppText variant="caption" color="secondary" className="px-4 pb-3">
          {detail}
        </AppText>
      )}
      {isPickerOpen && (
        <DayPickerDialog
          title={getText('item.chooseDay')}
          dayKey={dayKey}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
