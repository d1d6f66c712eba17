import { type ComponentProps, type ReactElement, useState } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { MonthGrid } from '@/components/month/MonthGrid';
import { MonthSwitcher } from '@/components/month/MonthSwitcher';
import type { TDayKey } from '@/lib/types/calendar';
import { getMonthStart } from '@/utils/month/months';

interface IDayPickerDialogProps extends Pick<
  ComponentProps<typeof Dialog>,
  'title' | 'actions' | 'onClose'
> {
  /** The day whose month is shown first. */
  dayKey: TDayKey;
  /** False leaves `dayKey` unmarked. */
  hasSelection?: boolean;
  /** Called after `onClose`. */
  onPick: (dayKey: TDayKey) => void;
}

export function DayPickerDialog({
  dayKey,
  hasSelection = true,
  onPick,
  ...dialogProps
}: IDayPickerDialogProps): ReactElement {
  const [monthKey, setMonthKey] = useState(getMonthStart(dayKey));

  function handlePressDay(pickedDayKey: TDayKey): void {
    dialogProps.onClose();
    onPick(pickedDayKey);
  }

  return (
    <Dialog {...dialogProps}>
      <MonthSwitcher monthKey={monthKey} onChange={setMonthKey} />
      <MonthGrid
        monthKey={monthKey}
        selectedDayKeys={hasSelection ? [dayKey] : []}
        onPressDay={handlePressDay}
      />
    </Dialog>
  );
}
