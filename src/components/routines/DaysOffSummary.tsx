import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { addDays } from '@/utils/dayKeys';
import type { TDayRange } from '@/utils/month/dayRanges';
import { describeDate, describeDayRanges } from '@/utils/month/describeDays';

/** Names the picked range, or says how to pick one. Its height fits two lines, so the month stays still. */
export function DaysOffSummary({ range }: { range: TDayRange | undefined }): ReactElement {
  const localizer = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);
  const text = range
    ? localizer.getText('daysOff.summary', {
        dates: describeDayRanges([range], todayKey, localizer),
        date: describeDate(addDays(range.lastDayKey, 1), todayKey, localizer)
      })
    : localizer.getText('daysOff.hint');
  useAnnouncement(text);

  return (
    <View className="min-h-10 justify-center">
      <AppText aria-live="polite" variant="subtitle" color="secondary" className="text-center">
        {text}
      </AppText>
    </View>
  );
}
