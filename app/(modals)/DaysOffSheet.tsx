import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { isReadOnlyAtom } from '@/atoms/access';
import { todayKeyAtom } from '@/atoms/clock';
import { ConfirmButton } from '@/components/buttons/ConfirmButton';
import { PillButton } from '@/components/buttons/PillButton';
import { UnlockButton } from '@/components/buttons/UnlockButton';
import { MonthSheet } from '@/components/month/MonthSheet';
import { DaysOffRoutines } from '@/components/routines/DaysOffRoutines';
import { DaysOffSummary } from '@/components/routines/DaysOffSummary';
import { useDaysOffDraft } from '@/hooks/routines/useDaysOffDraft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps } from '@/lib/types/routes';
import { endDaysOff, removeDaysOff, saveDaysOff } from '@/services/routines/daysOffEdits';
import { getMonthStart } from '@/utils/month/months';

export function DaysOffSheet({ route }: IScreenProps<ERoute.DAYS_OFF>): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const isReadOnly = useAtomValue(isReadOnlyAtom);
  const todayKey = useAtomValue(todayKeyAtom);
  const { original, daysOff, ...draft } = useDaysOffDraft(route.params.daysOffId);
  const discardGuard = useDiscardGuard({ isGuarding: () => draft.isChanged });
  const editAndClose = useEditAndClose(discardGuard.releaseGuard);
  const [monthKey, setMonthKey] = useState(
    getMonthStart(original?.range.firstDayKey ?? route.params.monthKey ?? todayKey)
  );
  const hasBegun = original && original.range.firstDayKey <= todayKey;
  const isInProgress =
    original && original.range.firstDayKey < todayKey && todayKey <= original.range.lastDayKey;

  function handleSave(): void {
    if (daysOff) editAndClose(() => saveDaysOff(runtime, daysOff, original));
  }

  return (
    <MonthSheet
      title={getText('daysOff.title')}
      headerAction={
        isReadOnly ? <UnlockButton /> : <ConfirmButton isDisabled={!daysOff} onPress={handleSave} />
      }
      discardGuard={discardGuard}
      grid={{
        monthKey,
        selectedDayKeys: draft.rangeEnds,
        includesNextMonth: true,
        draftDaysOff: daysOff,
        onPressDay: draft.pickDay
      }}
      onChangeMonth={setMonthKey}
    >
      <DaysOffSummary range={daysOff?.range} />
      {isInProgress && (
        <PillButton
          label={getText('daysOff.endNow')}
          onPress={() => editAndClose(() => endDaysOff(runtime, original))}
        />
      )}
      {hasBegun && (
        <PillButton label={getText('daysOff.chooseOtherDays')} onPress={draft.clearRange} />
      )}
      <DaysOffRoutines
        firstDayKey={original?.range.firstDayKey ?? todayKey}
        isKeptByRoutineId={draft.isKeptByRoutineId}
        onChange={draft.setRoutineKept}
      />
      {original && (
        <PillButton
          tone="destructive"
          label={getText('daysOff.remove')}
          onPress={() => editAndClose(() => removeDaysOff(runtime, original.id))}
        />
      )}
    </MonthSheet>
  );
}
