import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { entitlementAtom } from '@/atoms/access';
import { BrandMark } from '@/components/BrandMark';
import { PillButton } from '@/components/buttons/PillButton';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { OfferPicker } from '@/components/purchases/OfferPicker';
import { OffersPlaceholder } from '@/components/purchases/OffersPlaceholder';
import { AppText } from '@/components/text/AppText';
import { useBillingAction } from '@/hooks/purchases/useBillingAction';
import { useOffers } from '@/hooks/purchases/useOffers';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import { showNotice } from '@/services/notices';

export function PaywallSheet(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { openScreen, closeScreen } = useScreens();
  const [offers, reloadOffers] = useOffers();
  const { runningAction, outcomeText, startPurchase, startRestore } = useBillingAction();
  const { status, product } = useAtomValue(entitlementAtom);

  const ownedProduct = status === 'active' ? product : null;
  const [initialProduct] = useState(ownedProduct);

  // A purchase, a restore and a late approval all end here.
  useEffect(() => {
    if (ownedProduct === null || ownedProduct === initialProduct) return;
    closeScreen();
    showNotice(runtime, 'paywall.purchased');
  }, [closeScreen, initialProduct, ownedProduct, runtime]);

  const plans =
    typeof offers === 'string' ? (
      <OffersPlaceholder state={offers} onRetry={reloadOffers} />
    ) : (
      <OfferPicker
        offers={offers}
        ownedProduct={ownedProduct}
        isPurchasing={runningAction === 'purchase'}
        onPurchase={startPurchase}
      />
    );

  return (
    <SheetFrame title={getText('paywall.title')} headerCenter={<BrandMark size={36} />}>
      <View className="gap-1 px-2 pb-4">
        <AppText role="heading" variant="display" className="text-center" style={{ fontSize: 24 }}>
          {getText('paywall.title')}
        </AppText>
        <AppText variant="subtitle" color="secondary" className="text-center">
          {getText(`paywall.${status}Intro`)}
        </AppText>
      </View>
      {ownedProduct !== 'lifetime' && plans}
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
