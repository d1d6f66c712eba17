import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { IProductOffer } from '@/lib/types/Billing';
import { loadOffers } from '@/services/purchases/purchaseService';

type TOffers = IProductOffer[] | 'loading' | 'unreachable';

/** Loads the store's prices, and returns them with a function that loads them again. */
export function useOffers(): [TOffers, () => void] {
  const runtime = useRuntime();
  const [offers, setOffers] = useState<TOffers>('loading');

  useEffect(() => {
    if (offers === 'loading')
      void loadOffers(runtime).then((result) => setOffers(result ?? 'unreachable'));
  }, [offers, runtime]);

  return [offers, () => setOffers('loading')];
}
