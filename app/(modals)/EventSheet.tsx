import { type ReactElement, useState } from 'react';

import { shownEventsByIdAtom } from '@/atoms/deviceCalendar';
import { EventDetails } from '@/components/deviceCalendar/EventDetails';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps } from '@/lib/types/routes';
import { hideEvent } from '@/services/deviceCalendar/calendarService';

export function EventSheet({ route }: IScreenProps<ERoute.EVENT>): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { closeScreen } = useScreens();
  const [event] = useState(() => runtime.store.get(shownEventsByIdAtom).get(route.params.eventId));

  function handleHide(eventOrSeriesId: string): void {
    closeScreen();
    hideEvent(runtime, eventOrSeriesId);
  }

  return (
    <SheetFrame title={event?.title ?? getText('deviceCalendar.untitled')}>
      {event && <EventDetails event={event} onHide={handleHide} />}
    </SheetFrame>
  );
}
