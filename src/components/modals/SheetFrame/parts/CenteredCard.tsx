import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { PASS_THROUGH_STYLE } from '@/lib/constants/styles';

const CARD_MARGIN = 24;

interface ICenteredCardProps {
  header: ReactNode;
  children: ReactNode;
}

export function CenteredCard({ header, children }: ICenteredCardProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const padding = {
    paddingTop: insets.top + CARD_MARGIN,
    paddingBottom: Math.max(insets.bottom, keyboardHeight) + CARD_MARGIN
  };

  return (
    <View className="flex-1 items-center justify-center" style={[PASS_THROUGH_STYLE, padding]}>
      <View className="max-h-[860px] w-[480px] shrink overflow-hidden rounded-[28px] bg-sheet">
        {header}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-4 pb-4"
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
