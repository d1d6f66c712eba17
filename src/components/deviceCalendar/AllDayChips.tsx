import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { areCalendarsShownAtom, calendarStatusAtom } from '@/atoms/deviceCalendar';
import { Chip } from '@/components/buttons/Chip';
import { useAllDayEvents } from '@/hooks/deviceCalendar/useAllDayEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';

const isAccessMissingAtom = atom(
  (get) => get(areCalendarsShownAtom) && get(calendarStatusAtom)?.hasAccess === false
);

/** One chip for each all-day event. Without access it says so, since the day would look free. */
export function AllDayChips({ dayKey }: { dayKey: TDayKey }): ReactElement {
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  const events = useAllDayEvents(dayKey);
  const isAccessMissing = useAtomValue(isAccessMissingAtom);

  if (isAccessMissing)
    return (
      <Chip
        leadingIcon="event"
        label={getText('deviceCalendar.noAccess')}
        onPress={() => openScreen(ERoute.SETTINGS)}
      />
    );
  return (
    <>
      {events.map(({ id, title }) => (
        <View key={id} className="max-w-[180px]">
          <Chip
            isSingleLine
            leadingIcon="event"
            label={title}
            onPress={() => openScreen(ERoute.EVENT, { dayKey, eventId: id })}
          />
        </View>
      ))}
    </>
  );
}
