import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { routineOverviewsAtom } from '@/atoms/routines';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDaysOffFields } from '@/lib/types/Routine';
import { isKeptOnDaysOff, isRunningOn } from '@/utils/routines/instances';

interface IDaysOffRoutinesProps extends Pick<IDaysOffFields, 'isKeptByRoutineId'> {
  /** Routines that end before this day are not listed. */
  firstDayKey: TDayKey;
  onChange: (routineId: string, isKept: boolean) => void;
}

/** A row for each routine. A tap switches it between skipped and kept. */
export function DaysOffRoutines({
  firstDayKey,
  isKeptByRoutineId,
  onChange
}: IDaysOffRoutinesProps): ReactElement | null {
  const { getText, formatTimes } = useLocalizer();
  const routines = useAtomValue(routineOverviewsAtom).filter((routine) =>
    isRunningOn(routine, firstDayKey)
  );
  if (routines.length === 0) return null;

  return (
    <RowGroup caption={getText('daysOff.oneOffsStay')}>
      {routines.map((routine) => {
        const { id, title, times } = routine;
        const isKept = isKeptOnDaysOff({ isKeptByRoutineId }, routine);
        const isTitleShared = routines.some((other) => other.id !== id && other.title === title);
        return (
          <Row
            key={id}
            label={title}
            detail={isTitleShared ? formatTimes(times) : undefined}
            value={getText(isKept ? 'daysOff.kept' : 'daysOff.skipped')}
            valueColor={isKept ? 'accent' : 'secondary'}
            onPress={() => onChange(id, !isKept)}
          />
        );
      })}
    </RowGroup>
  );
}
