import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Dialog } from '@/components/modals/Dialog';
import { MonthGrid } from '@/components/month/MonthGrid';
import { MonthSwitcher } from '@/components/month/MonthSwitcher';
import { Row } from '@/components/rows/Row';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';
import { addDays } from '@/utils/dayKeys';
import { getMonthStart } from '@/utils/month/months';

interface IDayFieldProps {
  label: string;
  dayKey: TDayKey;
  onChange: (dayKey: TDayKey) => void;
}

export function DayField({ label, dayKey, onChange }: IDayFieldProps): ReactElement {
  const { getText, formatDay } = useLocalizer();
  const [pickerMonthKey, setPickerMonthKey] = useState<TDayKey | null>(null);

  function handlePickDay(pickedDayKey: TDayKey): void {
    setPickerMonthKey(null);
    onChange(pickedDayKey);
  }

  return (
    <>
      <Row label={label}>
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
            label={formatDay(dayKey, 'short')}
            onPress={() => setPickerMonthKey(getMonthStart(dayKey))}
          />
          <RoundButton
            icon="chevronRight"
            tone="quiet"
            label={getText('dial.nextDay')}
            onPress={() => onChange(addDays(dayKey, 1))}
          />
        </View>
      </Row>
      {pickerMonthKey && (
        <Dialog title={getText('item.chooseDay')} onClose={() => setPickerMonthKey(null)}>
          <MonthSwitcher monthKey={pickerMonthKey} onChange={setPickerMonthKey} />
          <MonthGrid
            monthKey={pickerMonthKey}
            selectedDayKeys={[dayKey]}
            onPressDay={handlePickDay}
          />
        </Dialog>
      )}
    </>
  );
}
