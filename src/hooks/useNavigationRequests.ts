import { type NavigationContainerRefWithCurrent, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { TODAY_URL } from '@/lib/constants/brand';
import { ERoute } from '@/lib/enums/ERoute';
import type { TRouteParams } from '@/lib/types/routes';
import { showDay } from '@/services/days';
import { combineSubscriptions } from '@/services/subscriptions';

/** Navigates on behalf of code outside the screens: the write path, alerts and widgets. */
export function useNavigationRequests(
  navigationRef: NavigationContainerRefWithCurrent<TRouteParams>
): void {
  const runtime = useRuntime();

  useEffect(() => {
    const linkSubscription = Linking.addEventListener('url', ({ url }) => {
      if (url === TODAY_URL) showDay(runtime, null);
    });

    return combineSubscriptions([
      runtime.events.paywallRequested.subscribe(() => navigationRef.navigate(ERoute.PAYWALL)),
      runtime.events.dialRequested.subscribe(() => {
        if (navigationRef.canGoBack()) navigationRef.dispatch(StackActions.popToTop());
      }),
      () => linkSubscription.remove()
    ]);
  }, [navigationRef, runtime]);
}
