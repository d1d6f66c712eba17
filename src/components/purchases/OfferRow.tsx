import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IProductOffer } from '@/lib/types/Billing';
import { describePrice } from '@/utils/purchases/offerTexts';

interface IOfferRowProps {
  offer: IProductOffer;
  detail: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function OfferRow({
  offer,
  detail,
  isSelected,
  isDisabled,
  onSelect
}: IOfferRowProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      className={`min-h-[58px] justify-center rounded-xl border-2 bg-field px-3.5 py-1.5 ${isSelected ? 'border-accent' : 'border-field'}`}
      onPress={onSelect}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="row">{localizer.getText(`paywall.${offer.product}`)}</AppText>
        <AppText variant="label">{describePrice(offer, localizer)}</AppText>
      </View>
      {detail !== '' && (
        <AppText variant="chip" color="secondary">
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}
