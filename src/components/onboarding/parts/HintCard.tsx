import { useSetAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';

import { markHintShownAtom } from '@/atoms/onboarding';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';

import { CardFrame } from './CardFrame';

export function HintCard({ name }: { name: 'lateHint' | 'dragHint' }): ReactElement {
  const { getText } = useLocalizer();
  const markHintShown = useSetAtom(markHintShownAtom);

  useEffect(() => markHintShown(name), [markHintShown, name]);

  return (
    <CardFrame name={name}>
      <AppText variant="paragraph" className="flex-1">
        {getText(`onboarding.${name}`)}
      </AppText>
    </CardFrame>
  );
}
