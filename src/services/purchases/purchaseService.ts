import { isReadOnlyAtom, pendingPurchaseAtom } from '@/atoms/access';
import type { TProduct } from '@/lib/constants/access';
import type { IProductOffer, TPurchaseOutcome } from '@/lib/types/Billing';
import type { IOwnership } from '@/lib/types/Entitlement';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { createErrorHandler } from '@/services/errorReports';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { combineSubscriptions } from '@/services/subscriptions';
import { storedEntitlementCheck } from '@/storage/storedValues';
import { applyTimeout } from '@/utils/async';
import { areValuesEqual } from '@/utils/json';

const STORE_QUERY_TIMEOUT_MS = 15_000;

export type TBillingOutcome =
  TPurchaseOutcome | 'restored' | 'nothingToRestore' | 'failed' | 'unreachable';

export function forgetPendingPurchase({ store }: IRuntime): void {
  store.set(pendingPurchaseAtom, null);
}

function storeOwnership(runtime: IRuntime, ownership: IOwnership): void {
  const { database, platform, store } = runtime;
  if (store.get(pendingPurchaseAtom)?.product === ownership.product) forgetPendingPurchase(runtime);
  storedEntitlementCheck.write(database, { ...ownership, checkedAt: platform.clock.getNowMs() });
}

/** Tells whether the store answered. A failed check leaves the cached answer as it is. */
async function checkOwnership(runtime: IRuntime): Promise<boolean> {
  const previousCheck = storedEntitlementCheck.read(runtime.database);
  const ownership = await applyTimeout(
    runtime.platform.billing.entitlement(),
    STORE_QUERY_TIMEOUT_MS
  ).catch(createErrorHandler(runtime, 'recheckEntitlement'));

  // A purchase or a restore that finished during the call is newer than this answer.
  const isSuperseded = !areValuesEqual(
    previousCheck,
    storedEntitlementCheck.read(runtime.database)
  );
  if (ownership && !isSuperseded) storeOwnership(runtime, ownership);
  return ownership !== null;
}

export const recheckEntitlement = defineExclusiveTask(async (runtime) => {
  await checkOwnership(runtime);
});

/** Checks ownership first, so that nobody is sold what they have. Null means that the store is unreachable. */
export async function loadOffers(runtime: IRuntime): Promise<IProductOffer[] | null> {
  if (!(await checkOwnership(runtime))) return null;
  return applyTimeout(runtime.platform.billing.products(), STORE_QUERY_TIMEOUT_MS).catch(
    createErrorHandler(runtime, 'loadOffers')
  );
}

export async function purchaseProduct(
  runtime: IRuntime,
  product: TProduct
): Promise<TBillingOutcome> {
  const outcome = await runtime.platform.billing
    .purchase(product)
    .catch(createErrorHandler(runtime, 'purchaseProduct'));
  if (outcome === 'pending')
    runtime.store.set(pendingPurchaseAtom, {
      product,
      startedAt: runtime.platform.clock.getNowMs()
    });
  if (outcome === 'purchased') {
    // Access starts now, even if the connection drops before the recheck.
    storeOwnership(runtime, { product, expiresAt: null });
    void recheckEntitlement(runtime);
  }
  return outcome ?? 'failed';
}

export async function restorePurchases(runtime: IRuntime): Promise<TBillingOutcome> {
  const ownership = await runtime.platform.billing
    .restore()
    .catch(createErrorHandler(runtime, 'restorePurchases'));
  if (!ownership) return 'unreachable';
  storeOwnership(runtime, ownership);
  return ownership.product ? 'restored' : 'nothingToRestore';
}

/** Rechecks on launch, on resume, each day and on the store's updates. */
export function startEntitlementService(runtime: IRuntime): TUnsubscribe {
  const { platform, store, events } = runtime;
  const startRecheck = (): void => void recheckEntitlement(runtime);

  function requestPaywallIfReadOnly(): void {
    if (store.get(isReadOnlyAtom)) events.paywallRequested.emit();
  }

  // A subscriber whose cached answer is stale sees no paywall unless the recheck also fails.
  const launchCheck = recheckEntitlement(runtime);
  if (storedEntitlementCheck.read(runtime.database)?.product)
    void launchCheck.then(requestPaywallIfReadOnly);
  else requestPaywallIfReadOnly();

  return combineSubscriptions([
    platform.billing.subscribe(startRecheck),
    events.timeChanged.subscribe(startRecheck)
  ]);
}
