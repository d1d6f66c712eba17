import type { TProduct } from '@/lib/constants/access';
import type { IOwnership } from '@/lib/types/Entitlement';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export interface IProductOffer {
  product: TProduct;
  /** Formatted by the store in the account's currency. */
  displayPrice: string;
  /** The same amount as a number, in whole units of the currency. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  isTrialEligible: boolean;
}

export type TPurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The app store's billing. A call rejects when the store cannot be reached. */
export interface Billing {
  products(): Promise<IProductOffer[]>;
  purchase(product: TProduct): Promise<TPurchaseOutcome>;
  /** May prompt for the store account, so call it only after a tap. */
  restore(): Promise<IOwnership>;
  entitlement(): Promise<IOwnership>;
  openSubscriptionSettings(): Promise<void>;
  /** Calls `listener` when the store reports a renewal, a refund or a completed purchase. */
  subscribe(listener: () => void): TUnsubscribe;
}
