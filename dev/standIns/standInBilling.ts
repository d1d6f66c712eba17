import { PRODUCTS, type TProduct } from '@/lib/constants/access';
import { MS_PER_DAY } from '@/lib/constants/time';
import type { Billing } from '@/lib/types/Billing';
import type { IOwnership } from '@/lib/types/Entitlement';
import type { IClock } from '@/lib/types/IClock';
import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';
import { waitForDelay } from '@/utils/async';
import { createEmitter } from '@/utils/emitter';

export const BILLING_MODES = ['success', 'cancelled', 'slow', 'unreachable', 'pending'] as const;

const PRICES: Record<TProduct, number> = { monthly: 2.99, yearly: 19.99, lifetime: 49.99 };
const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const SLOW_DELAY_MS = 3000;
const ACCOUNT_KEY = 'ownership';
const NO_OWNERSHIP: IOwnership = { product: null, expiresAt: null };

type TBillingMode = (typeof BILLING_MODES)[number];

export interface IStandInBilling extends Billing {
  purchaseCount: number;
  getMode(): TBillingMode;
  setMode(mode: TBillingMode): void;
  approvePendingPurchase(): void;
  refundPurchase(): void;
}

/** A store account with fixed prices, kept in `accountStore`. Only its first purchase has a trial. */
export function createStandInBilling(clock: IClock, accountStore: IKeyValueStore): IStandInBilling {
  const updateEmitter = createEmitter();
  let mode: TBillingMode = 'success';
  let pendingProduct: TProduct | null = null;

  async function openConnection(): Promise<void> {
    if (mode === 'slow') await waitForDelay(SLOW_DELAY_MS);
    if (mode === 'unreachable') throw new Error('The stand-in store is in mode "unreachable"');
  }

  async function readOwnership(): Promise<IOwnership> {
    await openConnection();
    const text = accountStore.getString(ACCOUNT_KEY);
    return text ? JSON.parse(text) : NO_OWNERSHIP;
  }

  function grantProduct(product: TProduct): void {
    const expiresAt =
      product === 'lifetime' ? null : clock.getNowMs() + PERIOD_DAYS[product] * MS_PER_DAY;
    accountStore.set(ACCOUNT_KEY, JSON.stringify({ product, expiresAt }));
  }

  const billing: IStandInBilling = {
    purchaseCount: 0,
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    async products() {
      await openConnection();
      const isNewCustomer = accountStore.getString(ACCOUNT_KEY) === undefined;
      return PRODUCTS.map((product) => ({
        product,
        displayPrice: `$${PRICES[product]}`,
        price: PRICES[product],
        currencyCode: 'USD',
        isTrialEligible: isNewCustomer && product !== 'lifetime'
      }));
    },
    async purchase(product) {
      billing.purchaseCount += 1;
      await openConnection();
      if (mode === 'cancelled') return 'cancelled';
      if (mode === 'pending') {
        pendingProduct = product;
        return 'pending';
      }
      grantProduct(product);
      return 'purchased';
    },
    restore: readOwnership,
    entitlement: readOwnership,
    openSubscriptionSettings: openConnection,
    subscribe: updateEmitter.subscribe,
    approvePendingPurchase() {
      if (pendingProduct) grantProduct(pendingProduct);
      pendingProduct = null;
      updateEmitter.emit();
    },
    refundPurchase() {
      accountStore.set(ACCOUNT_KEY, JSON.stringify(NO_OWNERSHIP));
      updateEmitter.emit();
    }
  };
  return billing;
}
