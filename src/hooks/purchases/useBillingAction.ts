import { useRef, useState } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { TProduct } from '@/lib/constants/access';
import {
  purchaseProduct,
  restorePurchases,
  type TBillingOutcome
} from '@/services/purchases/purchaseService';

type TAction = 'purchase' | 'restore';

interface IBillingAction {
  runningAction: TAction | null;
  outcomeText: string | null;
  startPurchase(product: TProduct): void;
  startRestore(): void;
}

/** Runs one store action at a time, so a double tap buys once. */
export function useBillingAction(): IBillingAction {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const isRunningRef = useRef(false);
  const [runningAction, setRunningAction] = useState<TAction | null>(null);
  const [outcome, setOutcome] = useState<TBillingOutcome | null>(null);

  const outcomeText = outcome && getText(`paywall.${outcome}`);
  useAnnouncement(outcomeText);

  async function runAction(
    action: TAction,
    callStore: () => Promise<TBillingOutcome>
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setOutcome(null);
    setRunningAction(action);
    setOutcome(await callStore());
    setRunningAction(null);
    isRunningRef.current = false;
  }

  return {
    runningAction,
    outcomeText,
    startPurchase: (product) => runAction('purchase', () => purchaseProduct(runtime, product)),
    startRestore: () => runAction('restore', () => restorePurchases(runtime))
  };
}
