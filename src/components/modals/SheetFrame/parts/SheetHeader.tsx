import type { ReactElement, ReactNode, RefObject } from 'react';
import { View } from 'react-native';

import { ROUND_BUTTON_SIZE, RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface ISheetHeaderProps {
  title: string;
  center?: ReactNode;
  action?: ReactNode;
  closeButtonRef?: RefObject<View | null>;
  onClose: () => void;
}

export function SheetHeader({
  title,
  center,
  action,
  closeButtonRef,
  onClose
}: ISheetHeaderProps): ReactElement {
  const { getText } = useLocalizer();
  const { isNarrow } = useWindowLayout();
  const spacingClassName = isNarrow && center ? 'gap-1 px-2' : 'gap-2 px-4';

  return (
    <View
      testID="sheet-header"
      className={`flex-row items-center rounded-t-[28px] bg-sheet pb-3 pt-4 ${spacingClassName}`}
    >
      <RoundButton
        ref={closeButtonRef}
        icon="close"
        label={getText('common.close')}
        tone="filled"
        onPress={onClose}
      />
      <View className="flex-1 items-center">
        {center === undefined ? (
          <AppText role="heading" variant="heading" numberOfLines={2} className="text-center">
            {title}
          </AppText>
        ) : (
          center
        )}
      </View>
      {action || <View style={{ width: ROUND_BUTTON_SIZE }} />}
    </View>
  );
}
