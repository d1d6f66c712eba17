import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { FOOTER_HEIGHT } from '@/lib/constants/layout';

interface IDayFooterProps {
  leading?: ReactNode;
  /** Without it, the Add button is at the end of the row and not in its center. */
  trailing?: ReactNode;
  onAdd: () => void;
}

export function DayFooter({ leading, trailing, onAdd }: IDayFooterProps): ReactElement {
  const { getText } = useLocalizer();
  return (
    <View className="flex-row items-center" style={{ minHeight: FOOTER_HEIGHT }}>
      <View className="flex-1 flex-row">{leading}</View>
      <Touchable className="min-h-11 min-w-20 items-center px-3 pb-1" onPress={onAdd}>
        <AppIcon name="chevronUp" color="secondary" />
        <AppText variant="subtitle" color="secondary" maxFontSizeMultiplier={1.5}>
          {getText('dial.add')}
        </AppText>
      </Touchable>
      {trailing && (
        <View className="flex-1 items-end">
          <View className="pr-3">{trailing}</View>
        </View>
      )}
    </View>
  );
}
