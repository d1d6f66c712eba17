import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { isAdjustingSleepAtom, sleepTimesAtom } from '@/atoms/onboarding';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createSleepRoutine } from '@/services/onboarding/sleepRoutine';
import { SLEEP_COLOR } from '@/utils/onboarding/cards';

import { CardButton } from './CardButton';
import { CardFrame } from './CardFrame';

export function SleepCard(): ReactElement {
  const runtime = useRuntime();
  const { getText, formatTimes } = useLocalizer();
  const { isNarrow } = useWindowLayout();
  const times = useAtomValue(sleepTimesAtom);
  const setIsAdjusting = useSetAtom(isAdjustingSleepAtom);

  return (
    <CardFrame name="sleep">
      <Touchable
        className="min-h-11 max-w-full grow justify-center"
        onPress={() => setIsAdjusting((isAdjusting) => !isAdjusting)}
      >
        <AppText variant={isNarrow ? 'caption' : 'paragraph'}>
          {getText('onboarding.sleepQuestion')}
        </AppText>
        <AppText variant={isNarrow ? 'subtitle' : 'label'} color={SLEEP_COLOR}>
          {formatTimes(times)}
        </AppText>
      </Touchable>
      <CardButton
        label={getText('onboarding.everyNight')}
        onPress={() => createSleepRoutine(runtime)}
      />
    </CardFrame>
  );
}
