import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { shownEventsByIdAtom } from '@/atoms/deviceCalendar';
import { PillButton } from '@/components/buttons/PillButton';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { ICalendarEvent } from '@/lib/types/IDeviceCalendar';
import { createErrorHandler } from '@/services/errorReports';
import { describeEventDays, describeEventTimes } from '@/utils/deviceCalendar/describeEvent';
import { getEventId } from '@/utils/deviceCalendar/eventDays';

interface IEventDetailsProps {
  event: ICalendarEvent;
  onHide: (eventOrSeriesId: string) => void;
}

export function EventDetails({ event, onHide }: IEventDetailsProps): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const clock = useAtomValue(clockAtom);
  const [isSeries] = useState(
    () =>
      [...runtime.store.get(shownEventsByIdAtom).values()].filter(
        ({ seriesId }) => seriesId === event.seriesId
      ).length > 1
  );
  const { getText } = localizer;

  function handleOpen(): void {
    event
      .openInCalendar()
      .catch(createErrorHandler(runtime, 'openInCalendar', 'deviceCalendar.openFailed'));
  }

  return (
    <View className="gap-4">
      <View>
        <AppText variant="heading" color="neutral" className="text-center">
          {describeEventTimes(event.span, clock, localizer)}
        </AppText>
        <AppText variant="subtitle" color="secondary" className="text-center">
          {describeEventDays(event.span, clock.zone, localizer)}
        </AppText>
      </View>
      <RowGroup>
        {event.location !== '' && (
          <Row label={getText('deviceCalendar.location')} detail={event.location} />
        )}
        <Row label={getText('calendar.title')} detail={event.calendarTitle} />
      </RowGroup>
      <PillButton tone="primary" label={getText('deviceCalendar.open')} onPress={handleOpen} />
      <RowGroup caption={getText('deviceCalendar.hideHint')}>
        <Row
          label={getText('deviceCalendar.hide')}
          labelColor="accent"
          onPress={() => onHide(getEventId(event))}
        />
        {isSeries && (
          <Row
            label={getText('deviceCalendar.hideSeries')}
            labelColor="accent"
            onPress={() => onHide(event.seriesId)}
          />
        )}
      </RowGroup>
    </View>
  );
}
