import { useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { shieldLastTouchAtom } from '@/atoms/touchShield';
import { DiscardDialog } from '@/components/modals/DiscardDialog';
import { Scrim } from '@/components/modals/Scrim';
import { SheetTransition } from '@/components/modals/SheetTransition';
import type { IDiscardGuard } from '@/hooks/useDiscardGuard';
import { useKeyCommands } from '@/hooks/useKeyCommands';
import { useScreens } from '@/hooks/useScreens';
import { useSheetFocus } from '@/hooks/useSheetFocus';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SheetScrollContext } from '@/providers/SheetScrollContext';

import { BottomSheet } from './parts/BottomSheet';
import { CenteredCard } from './parts/CenteredCard';
import { SheetHeader } from './parts/SheetHeader';
import { type ISubPage, SubPageHeader } from './parts/SubPageHeader';

export interface ISheetFrameProps {
  title: string;
  /** Replaces the title in the header. Null leaves its place empty. */
  headerCenter?: ReactNode;
  headerAction?: ReactNode;
  /** While it is guarding, every way to close the sheet asks first. */
  discardGuard?: IDiscardGuard;
  /** Shown in place of the header and the children, which stay mounted. */
  subPage?: ISubPage;
  children: ReactNode;
}

/** The frame of every screen but the dial: a bottom sheet on phones, a centered card on tablets. */
export function SheetFrame({
  title,
  headerCenter,
  headerAction,
  discardGuard,
  subPage,
  children
}: ISheetFrameProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const { closeScreen } = useScreens();
  const { sheetRef, firstControlRef } = useSheetFocus();
  const shieldLastTouch = useSetAtom(shieldLastTouchAtom);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const sheetScroll = useMemo(() => ({ scrollRef, contentRef }), []);
  const hasSubPage = subPage !== undefined;

  useEffect(() => {
    if (hasSubPage) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasSubPage]);
  useKeyCommands({ escape: subPage?.onClose ?? closeScreen });

  const Container = isTablet ? CenteredCard : BottomSheet;
  const header = subPage ? (
    <SubPageHeader {...subPage} />
  ) : (
    <SheetHeader
      title={title}
      center={headerCenter}
      action={headerAction}
      closeButtonRef={firstControlRef}
      onClose={closeScreen}
    />
  );

  return (
    <View
      ref={sheetRef}
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={subPage?.title ?? title}
      className="flex-1"
      onAccessibilityEscape={subPage?.onClose ?? closeScreen}
    >
      <SheetTransition effect="fade" style={StyleSheet.absoluteFill}>
        <Scrim onPress={closeScreen} />
      </SheetTransition>
      <Container
        header={header}
        scrollRef={scrollRef}
        discardGuard={discardGuard}
        onClose={closeScreen}
        onResize={() => shieldLastTouch()}
      >
        <View ref={contentRef} style={subPage && { display: 'none' }}>
          <SheetScrollContext value={sheetScroll}>{children}</SheetScrollContext>
        </View>
        {subPage?.content}
      </Container>
      {discardGuard && <DiscardDialog guard={discardGuard} />}
    </View>
  );
}
