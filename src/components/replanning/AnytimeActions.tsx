import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';

import { clockAtom } from '@/atoms/clock';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useDay } from '@/hooks/useDay';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Item } from '@/lib/types/Item';
import {
  canMoveToTomorrow,
  fitItemsIn,
  moveItemsToTomorrow
} from '@/services/replanning/rescheduleEdits';
import { getLaterDayKey } from '@/utils/dayKeys';
import { fitItems } from '@/utils/replanning/fitItems';

interface IAnytimeActionsProps {
  item: Item;
  /** Further rows. */
  children: ReactNode;
}

/** Fit in uses the day on the dial, or today when that day has passed. */
export function AnytimeActions({ item, children }: IAnytimeActionsProps): ReactElement {
  const runtime = useRuntime();
  const { getText, formatTimes } = useLocalizer();
  const editAndClose = useEditAndClose();
  const clock = useAtomValue(clockAtom);
  const dayKey = getLaterDayKey(useAtomValue(selectedDayKeyAtom), clock.todayKey);
  const placement = fitItems([item], useDay(dayKey), dayKey, clock).placements.at(0);

  return (
    <RowGroup>
      <Row
        label={getText('anytime.fitIn')}
        labelColor={placement ? 'accent' : 'secondary'}
        value={placement ? formatTimes(placement.when) : getText('anytime.noRoom')}
        onPress={() => editAndClose(() => fitItemsIn(runtime, [item], dayKey))}
      />
      {canMoveToTomorrow(runtime, item) && (
        <Row
          label={getText('time.tomorrow')}
          labelColor="accent"
          onPress={() => editAndClose(() => moveItemsToTomorrow(runtime, [item]))}
        />
      )}
      {children}
    </RowGroup>
  );
}
