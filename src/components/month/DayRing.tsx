import { memo, type ReactElement } from 'react';

import { type IOccurrenceRingProps, OccurrenceRing } from '@/components/month/OccurrenceRing';
import { useDay } from '@/hooks/useDay';
import type { TDayKey } from '@/lib/types/calendar';

interface IDayRingProps extends Omit<IOccurrenceRingProps, 'occurrences'> {
  dayKey: TDayKey;
}

/** The miniature dial of one day. It renders again only when that day changes. */
export const DayRing = memo(function DayRing({
  dayKey,
  ...ringProps
}: IDayRingProps): ReactElement {
  return <OccurrenceRing occurrences={useDay(dayKey)} {...ringProps} />;
});
