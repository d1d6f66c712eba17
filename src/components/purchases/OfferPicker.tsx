import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TTextKey } from '@/i18n/translator';
import type { TProduct } from '@/lib/constants/access';
import type { IProductOffer } from '@/lib/types/Billing';

interface IOfferPickerProps {
  offers: IProductOffer[];
  ownedProduct: TProduct | null;
  isPurchasing: boolean;
  onPurchase: (product: TProduct) => void;
}

function getTermsKey({ product, isTrialEligible }: IProductOffer): TTextKey {
  if (product === 'lifetime') return 'paywall.lifetimeTerms';
  return isTrialEligible ? 'paywall.trialTerms' : 'paywall.renewalTerms';
}

export function OfferPicker({
  offers,
  ownedProduct,
  isPurchasing,
  onPurchase
}: IOfferPickerProps): ReactElement {
  const { getText } = useLocalizer();
  const [selectedOffer, setSelectedOffer] = useState(
    offers.find((offer) => offer.product !== ownedProduct) ?? offers[0]
  );

  const formatPrice = ({ product, displayPrice }: IProductOffer): string =>
    getText(`paywall.price.${product}`, { price: displayPrice });

  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={getText('paywall.heading')} className="gap-2">
        {offers.map((offer) => (
          <Touchable
            key={offer.product}
            role="radio"
            aria-checked={offer === selectedOffer}
            disabled={isPurchasing || offer.product === ownedProduct}
            className={`min-h-[62px] flex-row flex-wrap content-center items-center justify-between gap-x-2 rounded-xl border-2 bg-field px-3.5 py-2 ${offer === selectedOffer ? 'border-accent' : 'border-field'}`}
            onPress={() => setSelectedOffer(offer)}
          >
            <View className="shrink">
              <AppText variant="row">{getText(`paywall.${offer.product}`)}</AppText>
              {(offer.isTrialEligible || offer.product === ownedProduct) && (
                <AppText variant="chip" color="secondary">
                  {getText(
                    offer.product === ownedProduct ? 'paywall.currentPlan' : 'paywall.trialLabel'
                  )}
                </AppText>
              )}
            </View>
            <AppText variant="label">{formatPrice(offer)}</AppText>
          </Touchable>
        ))}
      </View>
      <PillButton
        tone="primary"
        label={getText('paywall.continue')}
        isBusy={isPurchasing}
        isDisabled={selectedOffer.product === ownedProduct}
        onPress={() => onPurchase(selectedOffer.product)}
      />
      <AppText variant="caption" color="secondary" className="min-h-[54px] px-2 text-center">
        {getText(getTermsKey(selectedOffer), { price: formatPrice(selectedOffer) })}
      </AppText>
    </View>
  );
}
