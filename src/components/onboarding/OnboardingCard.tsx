import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';

import { activeCardAtom } from '@/atoms/onboarding';

import { CalendarsCard } from './parts/CalendarsCard';
import { HintCard } from './parts/HintCard';
import { SleepCard } from './parts/SleepCard';

/** The first-launch card that is due, if any. */
export const OnboardingCard = memo(function OnboardingCard(): ReactElement | null {
  const name = useAtomValue(activeCardAtom);
  if (!name) return null;
  if (name === 'sleep') return <SleepCard />;
  if (name === 'calendars') return <CalendarsCard />;
  return <HintCard key={name} name={name} />;
});
