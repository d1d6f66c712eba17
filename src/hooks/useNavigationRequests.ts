import { type NavigationContainerRefWithCurrent, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { paywallRequestCountAtom } from '@/atoms/access';
import { dialRequestCountAtom, showDayAtom } from '@/atoms/selectedDay';
import { useRuntime } from '@/hooks/useRuntime';
import { TODAY_URL } from '@/lib/constants/brand';
import { ERoute } from '@/lib/enums/ERoute';
import type { TRouteParams } from '@/lib/types/routes';
import { combineSubscriptions } from '@/services/subscriptions';

/** Navigates on behalf of code outside the screens: the write path, alerts and widgets. */
export function useNavigationRequests(
  navigationRef: NavigationContainerRefWithCurrent<TRouteParams>
): void {
  const { store } = useRuntime();

  useEffect(() => {
    const linkSubscription = Linking.addEventListener('url', ({ url }) => {
      if (url === TODAY_URL) store.set(showDayAtom, null);
    });

    return combineSubscriptions([
      store.sub(paywallRequestCountAtom, () => navigationRef.navigate(ERoute.PAYWALL)),
      store.sub(dialRequestCountAtom, () => {
        if (navigationRef.canGoBack()) navigationRef.dispatch(StackActions.popToTop());
      }),
      () => linkSubscription.remove()
    ]);
  }, [navigationRef, store]);
}
