import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { lastPressedControlAtom } from '@/atoms/focus';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Scrim } from '@/components/modals/Scrim';
import { AppText } from '@/components/text/AppText';
import { useKeyCommands } from '@/hooks/useKeyCommands';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { BottomSheet } from './parts/BottomSheet';
import { CenteredCard } from './parts/CenteredCard';

export interface ISheetFrameProps {
  title: string;
  /** Replaces the title in the header. */
  headerCenter?: ReactNode;
  headerAction?: ReactNode;
  isSwipeLocked?: boolean;
  /** Draws in the free area above the sheet on an upright phone. */
  renderPreview?: (size: number) => ReactNode;
  children: ReactNode;
}

/** The frame of every screen but the dial: a bottom sheet on phones, a centered card on tablets. */
export function SheetFrame({
  title,
  headerCenter,
  headerAction,
  children,
  ...sheetProps
}: ISheetFrameProps): ReactElement {
  const { platform, store } = useRuntime();
  const { getText } = useLocalizer();
  const { isTablet } = useWindowLayout();
  const { closeScreen } = useScreens();

  const sheetRef = useRef<View>(null);
  const firstControlRef = useRef<View>(null);

  useKeyCommands({ escape: closeScreen });
  useEffect(
    () =>
      platform.captureFocus({
        sheetRef,
        firstControlRef,
        openerRef: store.get(lastPressedControlAtom)
      }),
    [platform, store]
  );

  const header = (
    <View className="flex-row items-center gap-1 p-4">
      <RoundButton
        ref={firstControlRef}
        icon="close"
        label={getText('common.close')}
        tone="filled"
        onPress={closeScreen}
      />
      <View className="flex-1 items-center">
        {headerCenter ?? (
          <AppText role="heading" variant="heading" numberOfLines={2} className="text-center">
            {title}
          </AppText>
        )}
      </View>
      {headerAction ?? <View className="w-[45px]" />}
    </View>
  );

  return (
    <View
      ref={sheetRef}
      role="dialog"
      aria-modal
      aria-label={title}
      className="flex-1"
      onAccessibilityEscape={closeScreen}
    >
      <Scrim onPress={closeScreen} />
      {isTablet ? (
        <CenteredCard header={header}>{children}</CenteredCard>
      ) : (
        <BottomSheet header={header} onClose={closeScreen} {...sheetProps}>
          {children}
        </BottomSheet>
      )}
    </View>
  );
}
