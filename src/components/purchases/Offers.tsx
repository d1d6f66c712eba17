import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  isPurchasePendingAtom,
  isSubscriptionUncheckedAtom,
  ownedProductAtom
} from '@/atoms/access';
import { PillButton } from '@/components/buttons/PillButton';
import { OfferPicker } from '@/components/purchases/OfferPicker';
import { StoreStatus } from '@/components/purchases/StoreStatus';
import { useOffers } from '@/hooks/purchases/useOffers';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { TProduct } from '@/lib/constants/access';
import { forgetPendingPurchase } from '@/services/purchases/purchaseService';

interface IOffersProps {
  isPurchasing: boolean;
  onPurchase: (product: TProduct) => void;
}

/** The store's offers, or the reason that none is for sale right now. */
export function Offers(pickerProps: IOffersProps): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { palette } = useTheme();
  const [offers, reloadOffers] = useOffers();
  const ownedProduct = useAtomValue(ownedProductAtom);
  const isPurchasePending = useAtomValue(isPurchasePendingAtom);
  const isSubscriptionUnchecked = useAtomValue(isSubscriptionUncheckedAtom);

  if (isPurchasePending) {
    return (
      <StoreStatus text={getText('paywall.pending')}>
        <PillButton
          tone="link"
          label={getText('paywall.declined')}
          onPress={() => forgetPendingPurchase(runtime)}
        />
      </StoreStatus>
    );
  }
  if (offers === 'loading') {
    return (
      <StoreStatus text={getText(isSubscriptionUnchecked ? 'paywall.checking' : 'paywall.loading')}>
        <ActivityIndicator aria-hidden color={palette.secondary} />
      </StoreStatus>
    );
  }
  if (offers === 'unreachable') {
    return (
      <StoreStatus text={getText('paywall.unreachable')}>
        <PillButton tone="primary" label={getText('common.retry')} onPress={reloadOffers} />
      </StoreStatus>
    );
  }
  return <OfferPicker offers={offers} ownedProduct={ownedProduct} {...pickerProps} />;
}
