import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { entitlementAtom, isSubscriptionUncheckedAtom } from '@/atoms/access';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';

const accessStateAtom = atom((get) =>
  get(isSubscriptionUncheckedAtom) ? 'unchecked' : get(entitlementAtom).status
);

/** What buying gives, or why there is nothing to buy. */
export function PaywallHeader(): ReactElement {
  const { getText } = useLocalizer();
  const accessState = useAtomValue(accessStateAtom);

  return (
    <View className="gap-1 pb-4">
      <AppText role="heading" variant="display" className="text-center" style={{ fontSize: 23 }}>
        {getText('paywall.title')}
      </AppText>
      <AppText variant="subtitle" color="secondary" className="text-center">
        {getText(`paywall.intro.${accessState}`)}
      </AppText>
    </View>
  );
}
