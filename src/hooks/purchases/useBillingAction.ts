import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';

import { entitlementCheckAtom } from '@/atoms/access';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { TProduct } from '@/lib/constants/access';
import type { IEntitlementCheck } from '@/lib/types/Entitlement';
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

interface IOutcomeReport {
  outcome: TBillingOutcome;
  /** The store's last answer at the time of the outcome. */
  check: IEntitlementCheck | undefined;
}

function isReportCurrent(report: IOutcomeReport, check: IEntitlementCheck | undefined): boolean {
  return report.outcome === 'unreachable'
    ? report.check === check
    : report.check?.product === check?.product;
}

/** Runs one store action at a time, so a double tap buys once. */
export function useBillingAction(): IBillingAction {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const isRunningRef = useRef(false);
  const [runningAction, setRunningAction] = useState<TAction | null>(null);
  const [report, setReport] = useState<IOutcomeReport | null>(null);
  const check = useAtomValue(entitlementCheckAtom);

  const outcomeText =
    report && isReportCurrent(report, check) ? getText(`paywall.${report.outcome}`) : null;
  useAnnouncement(outcomeText);

  async function runAction(
    action: TAction,
    callStore: () => Promise<TBillingOutcome>
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setReport(null);
    setRunningAction(action);
    const outcome = await callStore();

    // A pending purchase outlives this screen, so `isPurchasePendingAtom` reports it.
    if (outcome !== 'pending')
      setReport({ outcome, check: runtime.store.get(entitlementCheckAtom) });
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
