import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { ownedProductAtom } from '@/atoms/access';
import { PillButton } from '@/components/buttons/PillButton';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { Offers } from '@/components/purchases/Offers';
import { PaywallHeader } from '@/components/purchases/PaywallHeader';
import { RecentDays } from '@/components/purchases/RecentDays';
import { AppText } from '@/components/text/AppText';
import { useBillingAction } from '@/hooks/purchases/useBillingAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ERoute } from '@/lib/enums/ERoute';
import { showNotice } from '@/services/notices';

// In a smaller window the rings share the header's row, which keeps the offers in view.
const MIN_LARGE_RING_WINDOW = { width: 375, height: 800 };

export function PaywallSheet(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { openScreen, closeScreen } = useScreens();
  const { runningAction, outcomeText, startPurchase, startRestore } = useBillingAction();
  const ownedProduct = useAtomValue(ownedProductAtom);
  const [initialProduct] = useState(ownedProduct);
  const { width, height } = useWindowLayout();
  const isCompact = width < MIN_LARGE_RING_WINDOW.width || height < MIN_LARGE_RING_WINDOW.height;

  // A purchase, a restore, a recheck and a late approval all end here.
  useEffect(() => {
    if (ownedProduct === null || ownedProduct === initialProduct) return;
    closeScreen();
    showNotice(runtime, 'paywall.purchased');
  }, [closeScreen, initialProduct, ownedProduct, runtime]);

  return (
    <SheetFrame
      title={getText('paywall.title')}
      headerCenter={isCompact ? <RecentDays isCompact /> : null}
    >
      {!isCompact && <RecentDays />}
      <PaywallHeader />
      {ownedProduct !== 'lifetime' && (
        <Offers isPurchasing={runningAction === 'purchase'} onPurchase={startPurchase} />
      )}
      {outcomeText && (
        <View role="status" className="my-2 rounded-xl bg-field p-3">
          <AppText variant="subtitle" className="text-center">
            {outcomeText}
          </AppText>
        </View>
      )}
      <View className="flex-row flex-wrap justify-center">
        <PillButton
          tone="link"
          label={getText('paywall.restore')}
          isBusy={runningAction === 'restore'}
          onPress={startRestore}
        />
        {(['terms', 'privacy'] as const).map((document) => (
          <PillButton
            key={document}
            tone="link"
            label={getText(`about.${document}`)}
            onPress={() => openScreen(ERoute.DOCUMENT, { document })}
          />
        ))}
      </View>
    </SheetFrame>
  );
}
