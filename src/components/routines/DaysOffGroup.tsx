import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { todayKeyAtom } from '@/atoms/clock';
import { upcomingDaysOffAtom } from '@/atoms/routines';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import { countDaysBetween } from '@/utils/dayKeys';
import { describeDayRanges } from '@/utils/month/describeDays';

/** A row that adds days off, starting at `monthKey`, and a row for each range that has not ended. */
export function DaysOffGroup({ monthKey }: { monthKey?: TDayKey }): ReactElement {
  const localizer = useLocalizer();
  const { openScreen } = useScreens();
  const todayKey = useAtomValue(todayKeyAtom);
  const upcomingDaysOff = useAtomValue(upcomingDaysOffAtom);

  return (
    <RowGroup>
      <Row
        label={localizer.getText('daysOff.title')}
        labelColor="accent"
        icon={upcomingDaysOff.length > 0 ? 'add' : 'daysOff'}
        onPress={() => openScreen(ERoute.DAYS_OFF, { monthKey })}
      />
      {upcomingDaysOff.map(({ id, range }) => (
        <Row
          key={id}
          label={describeDayRanges([range], todayKey, localizer)}
          value={localizer.getText('repeat.dayCount', {
            count: countDaysBetween(range.firstDayKey, range.lastDayKey) + 1
          })}
          icon="chevronRight"
          onPress={() => openScreen(ERoute.DAYS_OFF, { daysOffId: id })}
        />
      ))}
    </RowGroup>
  );
}
