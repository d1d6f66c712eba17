import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { isCardClippedByToastAtom } from '@/atoms/home';
import { OnboardingCard } from '@/components/onboarding/OnboardingCard';

// A hidden card keeps its size, because that size decides whether it is hidden.
const HIDDEN_STYLE: ViewStyle = { opacity: 0, pointerEvents: 'none' };

/** The first-launch card. It is hidden while a toast leaves no room for all of it. */
export function AgendaCard(): ReactElement {
  const isHidden = useAtomValue(isCardClippedByToastAtom);
  return (
    <View aria-hidden={isHidden} style={isHidden && HIDDEN_STYLE}>
      <OnboardingCard />
    </View>
  );
}
