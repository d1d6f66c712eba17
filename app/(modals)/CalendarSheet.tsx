import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { selectDayAtom, selectedDayKeyAtom } from '@/atoms/selectedDay';
import { PillButton } from '@/components/buttons/PillButton';
import { CopyDayControls, type ICopyDraft } from '@/components/month/CopyDayControls';
import { MonthSheet } from '@/components/month/MonthSheet';
import { DaysOffGroup } from '@/components/routines/DaysOffGroup';
import { useDay } from '@/hooks/useDay';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import type { TDayKey } from '@/lib/types/calendar';
import { toggleValue } from '@/utils/collections';
import { listCopyableItems } from '@/utils/month/dayCopy';
import { getMonthStart } from '@/utils/month/months';

export function CalendarSheet(): ReactElement {
  const { getText, formatDay } = useLocalizer();
  const { closeScreen } = useScreens();
  const selectedDayKey = useAtomValue(selectedDayKeyAtom);
  const selectDay = useSetAtom(selectDayAtom);
  const canCopy = listCopyableItems(useDay(selectedDayKey)).length > 0;
  const [monthKey, setMonthKey] = useState(getMonthStart(selectedDayKey));
  const [copyDraft, setCopyDraft] = useState<ICopyDraft | null>(null);
  const discardGuard = useDiscardGuard({
    isGuarding: () => Boolean(copyDraft?.targetDayKeys.length)
  });

  function handleOpenDay(dayKey: TDayKey | null): void {
    selectDay(dayKey);
    closeScreen();
  }

  function handlePressDay(dayKey: TDayKey): void {
    if (!copyDraft) handleOpenDay(dayKey);
    else
      setCopyDraft({ ...copyDraft, targetDayKeys: toggleValue(copyDraft.targetDayKeys, dayKey) });
  }

  return (
    <MonthSheet
      title={getText('calendar.title')}
      headerAction={
        <PillButton label={getText('time.today')} onPress={() => handleOpenDay(null)} />
      }
      grid={{
        monthKey,
        selectedDayKeys: copyDraft?.targetDayKeys ?? [selectedDayKey],
        isMultiSelect: copyDraft !== null,
        onPressDay: handlePressDay
      }}
      discardGuard={discardGuard}
      onChangeMonth={setMonthKey}
    >
      {copyDraft ? (
        <CopyDayControls
          {...copyDraft}
          onCopied={discardGuard.releaseGuard}
          onCancel={() => setCopyDraft(null)}
        />
      ) : (
        <DaysOffGroup monthKey={monthKey} />
      )}
      {canCopy && !copyDraft && (
        <PillButton
          label={getText('calendar.copyDay', { date: formatDay(selectedDayKey, 'dayMonth') })}
          onPress={() => setCopyDraft({ sourceDayKey: selectedDayKey, targetDayKeys: [] })}
        />
      )}
    </MonthSheet>
  );
}
