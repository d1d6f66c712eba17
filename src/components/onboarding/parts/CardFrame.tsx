import { useSetAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { dismissCardAtom } from '@/atoms/onboarding';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TCardName } from '@/utils/onboarding/cards';

interface ICardFrameProps {
  name: TCardName;
  /** Makes the card low enough to share a small window with a toast. */
  isCompact?: boolean;
  children: ReactNode;
}

export function CardFrame({ name, isCompact, children }: ICardFrameProps): ReactElement {
  const { getText } = useLocalizer();
  const dismissCard = useSetAtom(dismissCardAtom);

  return (
    <View
      testID="onboarding-card"
      className={`mx-3 mt-1 flex-row items-center rounded-2xl bg-card pl-3 ${isCompact ? 'min-h-12' : 'min-h-14 py-1'}`}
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
