import { useSetAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { dismissCardAtom } from '@/atoms/onboarding';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TCardName } from '@/utils/onboarding/cards';

interface ICardFrameProps {
  name: TCardName;
  children: ReactNode;
}

export function CardFrame({ name, children }: ICardFrameProps): ReactElement {
  const { getText } = useLocalizer();
  const dismissCard = useSetAtom(dismissCardAtom);

  return (
    <View
      testID="onboarding-card"
      className="mx-3 mt-1 min-h-14 flex-row items-center rounded-2xl bg-card py-1 pl-3"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-1">{children}</View>
      <RoundButton
        icon="close"
        tone="quiet"
        label={getText('common.dismiss')}
        onPress={() => dismissCard(name)}
      />
    </View>
  );
}
