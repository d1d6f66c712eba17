import { MS_PER_DAY } from '@/lib/constants/time';

export const PRODUCTS = ['monthly', 'yearly', 'lifetime'] as const;

export const TRIAL_DURATION_MS = 3 * MS_PER_DAY;

/** How long a subscription is honored while the store cannot be reached. */
export const ENTITLEMENT_CACHE_TTL_MS = 7 * MS_PER_DAY;

export type TProduct = (typeof PRODUCTS)[number];
