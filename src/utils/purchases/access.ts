import { ENTITLEMENT_CACHE_TTL_MS, TRIAL_DURATION_MS } from '@/lib/constants/access';
import type { Entitlement, IEntitlementCheck } from '@/lib/types/Entitlement';
import { clampNumber } from '@/utils/numbers';

const NEVER_CHECKED: IEntitlementCheck = { product: null, expiresAt: null, checkedAt: 0 };

export function getTrialRemainingMs(nowMs: number, firstLaunchAt: number): number {
  return clampNumber(firstLaunchAt + TRIAL_DURATION_MS - nowMs, 0, TRIAL_DURATION_MS);
}

export function resolveEntitlement(
  nowMs: number,
  firstLaunchAt: number,
  check: IEntitlementCheck = NEVER_CHECKED
): Entitlement {
  const isCheckFresh = nowMs - check.checkedAt <= ENTITLEMENT_CACHE_TTL_MS;
  if (check.product === 'lifetime' || (check.product !== null && isCheckFresh)) {
    return { ...check, status: 'active' };
  }
  return { ...check, status: getTrialRemainingMs(nowMs, firstLaunchAt) > 0 ? 'trial' : 'expired' };
}
