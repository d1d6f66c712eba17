import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { OfferRow } from '@/components/purchases/OfferRow';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TProduct } from '@/lib/constants/access';
import type { IProductOffer } from '@/lib/types/Billing';
import { describeOffer, describePurchase } from '@/utils/purchases/offerTexts';

interface IOfferPickerProps {
  offers: IProductOffer[];
  ownedProduct: TProduct | null;
  isPurchasing: boolean;
  onPurchase: (product: TProduct) => void;
}

export function OfferPicker({
  offers,
  ownedProduct,
  isPurchasing,
  onPurchase
}: IOfferPickerProps): ReactElement {
  const localizer = useLocalizer();
  const [selectedProduct, setSelectedProduct] = useState<TProduct>(
    ownedProduct === 'yearly' ? 'lifetime' : 'yearly'
  );

  const selectedOffer = offers.find(({ product }) => product === selectedProduct) ?? offers[0];
  const { action, terms } = describePurchase(selectedOffer, localizer);

  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={localizer.getText('paywall.heading')} className="gap-2">
        {offers.map((offer) => (
          <OfferRow
            key={offer.product}
            offer={offer}
            detail={
              offer.product === ownedProduct
                ? localizer.getText('paywall.owned')
                : describeOffer(offer, offers, localizer)
            }
            isSelected={offer === selectedOffer}
            isDisabled={isPurchasing || offer.product === ownedProduct}
            onSelect={() => setSelectedProduct(offer.product)}
          />
        ))}
      </View>
      <PillButton
        isLarge
        tone="primary"
        label={action}
        isBusy={isPurchasing}
        isDisabled={selectedOffer.product === ownedProduct}
        onPress={() => onPurchase(selectedOffer.product)}
      />
      <AppText variant="caption" color="secondary" className="min-h-9 px-2 text-center">
        {terms}
      </AppText>
    </View>
  );
}
