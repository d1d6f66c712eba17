import { useStore } from 'jotai';
import { useState } from 'react';
import uuid from 'react-native-uuid';

import { todayKeyAtom } from '@/atoms/clock';
import { daysOffAtom } from '@/atoms/routines';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDaysOff } from '@/lib/types/Routine';
import { areValuesEqual } from '@/utils/json';
import { addRangeEnd, buildDayRange, type TRangeEnds } from '@/utils/month/dayRanges';

interface IDaysOffDraft extends Pick<IDaysOff, 'isKeptByRoutineId'> {
  /** The saved days off as they were when the sheet opened. Undefined for new ones. */
  original: IDaysOff | undefined;
  /** Undefined until a day is picked. */
  daysOff: IDaysOff | undefined;
  rangeEnds: TRangeEnds;
  isChanged: boolean;
  pickDay(dayKey: TDayKey): void;
  /** The next two taps then pick both ends, as they do for new days off. */
  clearRange(): void;
  setRoutineKept(routineId: string, isKept: boolean): void;
}

export function useDaysOffDraft(daysOffId: string | undefined): IDaysOffDraft {
  const store = useStore();
  const [id] = useState(() => daysOffId ?? uuid.v4());
  const [original] = useState(() => store.get(daysOffAtom).find((saved) => saved.id === id));
  const [isKeptByRoutineId, setIsKeptByRoutineId] = useState(original?.isKeptByRoutineId ?? {});
  const [rangeEnds, setRangeEnds] = useState<TRangeEnds>(
    original ? [original.range.firstDayKey, original.range.lastDayKey] : []
  );

  const daysOff =
    rangeEnds.length === 0
      ? undefined
      : { id, range: buildDayRange(rangeEnds[0], rangeEnds[1]), isKeptByRoutineId };

  // Once days off have begun, a tap changes their last day, so the days already taken stay off.
  function pickDay(dayKey: TDayKey): void {
    const [firstDayKey] = rangeEnds;
    const hasBegun =
      original &&
      firstDayKey === original.range.firstDayKey &&
      firstDayKey <= store.get(todayKeyAtom);
    setRangeEnds(
      hasBegun && dayKey >= firstDayKey ? [firstDayKey, dayKey] : addRangeEnd(rangeEnds, dayKey)
    );
  }

  return {
    original,
    daysOff,
    rangeEnds,
    isKeptByRoutineId,
    isChanged: !areValuesEqual(daysOff, original),
    pickDay,
    clearRange: () => setRangeEnds([]),
    setRoutineKept: (routineId, isKept) =>
      setIsKeptByRoutineId({ ...isKeptByRoutineId, [routineId]: isKept })
  };
}
