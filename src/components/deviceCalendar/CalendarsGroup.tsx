import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import {
  areCalendarsShownAtom,
  calendarStatusAtom,
  hiddenCalendarIdsAtom,
  hiddenEventIdsAtom
} from '@/atoms/deviceCalendar';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import {
  hideCalendars,
  openCalendarSettings,
  setHiddenEventIds,
  showCalendars,
  toggleCalendar
} from '@/services/deviceCalendar/calendarService';
import { reloadCalendarEvents } from '@/services/deviceCalendar/loadEvents';

export function CalendarsGroup(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const isOn = useAtomValue(areCalendarsShownAtom);
  const status = useAtomValue(calendarStatusAtom);
  const hiddenCalendarIds = useAtomValue(hiddenCalendarIdsAtom);
  const hiddenEventCount = useAtomValue(hiddenEventIdsAtom).length;

  function renderCalendars(): ReactElement | ReactElement[] {
    if (!status) return <Row label={getText('deviceCalendar.loading')} labelColor="secondary" />;
    if (!status.hasAccess)
      return (
        <Row
          label={getText('alerts.openSettings')}
          labelColor="accent"
          detail={getText('deviceCalendar.denied')}
          onPress={() => openCalendarSettings(runtime)}
        />
      );
    if (status.hasFailed)
      return (
        <Row
          label={getText('common.retry')}
          labelColor="accent"
          detail={getText('deviceCalendar.failed')}
          onPress={() => void reloadCalendarEvents(runtime)}
        />
      );
    if (status.calendars.length === 0)
      return <Row label={getText('deviceCalendar.none')} labelColor="secondary" />;

    return status.calendars.map(({ id, title, accountName }) => (
      <SwitchRow
        key={id}
        label={title}
        detail={
          status.failedCalendarIds.includes(id)
            ? getText('deviceCalendar.calendarFailed')
            : accountName
        }
        isOn={!hiddenCalendarIds.includes(id)}
        onChange={() => void toggleCalendar(runtime, id)}
      />
    ));
  }

  return (
    <RowGroup heading={getText('deviceCalendar.heading')} caption={getText('deviceCalendar.hint')}>
      <SwitchRow
        label={getText('deviceCalendar.show')}
        isOn={isOn}
        onChange={(shouldShow) =>
          shouldShow ? void showCalendars(runtime) : hideCalendars(runtime)
        }
      />
      {isOn && renderCalendars()}
      {isOn && hiddenEventCount > 0 && (
        <Row
          label={getText('deviceCalendar.showHidden')}
          labelColor="accent"
          value={String(hiddenEventCount)}
          onPress={() => setHiddenEventIds(runtime, [])}
        />
      )}
    </RowGroup>
  );
}
