import { MS_PER_DAY } from '@/lib/constants/time';

export const PRODUCTS = ['yearly', 'monthly', 'lifetime'] as const;

export const TRIAL_DURATION_MS = 3 * MS_PER_DAY;

/** How long a subscription is honored while the store cannot be reached. */
export const ENTITLEMENT_CACHE_TTL_MS = 7 * MS_PER_DAY;

/** Neither store reports that a pending purchase was declined, so it is forgotten after this long. */
export const PENDING_PURCHASE_TTL_MS = 3 * MS_PER_DAY;

export type TProduct = (typeof PRODUCTS)[number];
