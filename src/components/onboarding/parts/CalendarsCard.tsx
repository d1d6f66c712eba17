import type { ReactElement } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { showCalendars } from '@/services/deviceCalendar/calendarService';

import { CardFrame } from './CardFrame';

export function CalendarsCard(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const label = getText('deviceCalendar.show');
  const detail = getText('onboarding.calendarsDetail');

  return (
    <CardFrame name="calendars" isCompact>
      <Touchable
        aria-label={label}
        accessibilityHint={detail}
        className="min-h-11 flex-1 justify-center"
        onPress={() => void showCalendars(runtime)}
      >
        <AppText variant="label" color="accent">
          {label}
        </AppText>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      </Touchable>
    </CardFrame>
  );
}
