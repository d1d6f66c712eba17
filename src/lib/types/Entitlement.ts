import type { TProduct } from '@/lib/constants/access';

/** What the store reports that the account owns. `product` is null when it owns nothing. */
export interface IOwnership {
  product: TProduct | null;
  /** Epoch milliseconds, for display only: it is in the past during a grace period. */
  expiresAt: number | null;
}

/** The store's last successful answer. */
export interface IEntitlementCheck extends IOwnership {
  checkedAt: number;
}

export interface Entitlement extends IEntitlementCheck {
  status: 'trial' | 'active' | 'expired';
}
