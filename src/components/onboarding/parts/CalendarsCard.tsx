import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { dismissCardAtom } from '@/atoms/onboarding';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { showCalendars } from '@/services/deviceCalendar/calendarService';

import { CardFrame } from './CardFrame';

export function CalendarsCard(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const dismissCard = useSetAtom(dismissCardAtom);
  const label = getText('deviceCalendar.show');
  const detail = getText('onboarding.calendarsDetail');

  function handlePress(): void {
    dismissCard('calendars');
    void showCalendars(runtime);
  }

  return (
    <CardFrame name="calendars">
      <Touchable
        aria-label={label}
        accessibilityHint={detail}
        className="min-h-11 flex-1 justify-center"
        onPress={handlePress}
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
