import { atom } from 'jotai';
import * as v from 'valibot';

import { clockAtom } from '@/atoms/clock';
import { createQueryAtom } from '@/atoms/database';
import { localizerAtom } from '@/atoms/locale';
import { createPreferenceAtom } from '@/atoms/preferences';
import { settingsAtom } from '@/atoms/settings';
import { PENDING_PURCHASE_TTL_MS, PRODUCTS, TRIAL_DURATION_MS } from '@/lib/constants/access';
import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE } from '@/lib/constants/time';
import { storedEntitlementCheck, storedTrialRestart } from '@/storage/storedValues';
import { getTrialRemainingMs, resolveEntitlement } from '@/utils/purchases/access';
import { resolveTrialStart } from '@/utils/purchases/trialStart';

export const entitlementCheckAtom = createQueryAtom(storedEntitlementCheck.read);

const trialRestartAtom = createQueryAtom(storedTrialRestart.read);

/** In epoch milliseconds. */
export const trialStartAtom = atom((get) =>
  resolveTrialStart(get(settingsAtom).firstLaunchAt, get(trialRestartAtom), get(clockAtom).nowMs)
);

export const entitlementAtom = atom((get) =>
  resolveEntitlement(get(clockAtom).nowMs, get(trialStartAtom), get(entitlementCheckAtom))
);

export const isReadOnlyAtom = atom((get) => get(entitlementAtom).status === 'expired');

export const ownedProductAtom = atom((get) => {
  const { status, product } = get(entitlementAtom);
  return status === 'active' ? product : null;
});

/** The store last reported a subscription, but too long ago for it to be honored. */
export const isSubscriptionUncheckedAtom = atom(
  (get) => get(isReadOnlyAtom) && get(entitlementAtom).product !== null
);

export const pendingPurchaseAtom = createPreferenceAtom(
  'pendingPurchase',
  v.nullable(v.object({ product: v.picklist(PRODUCTS), startedAt: v.number() })),
  null
);

export const isPurchasePendingAtom = atom((get) => {
  const purchase = get(pendingPurchaseAtom);
  return purchase !== null && get(clockAtom).nowMs - purchase.startedAt < PENDING_PURCHASE_TTL_MS;
});

/** The owned product's name, the trial's remaining time, or "Read-only". */
export const accessLabelAtom = atom((get) => {
  const { getText, formatDuration } = get(localizerAtom);
  const { status, product } = get(entitlementAtom);
  if (status === 'active' && product) return getText(`paywall.${product}`);
  if (status === 'expired') return getText('paywall.expired');

  const remainingMs = getTrialRemainingMs(get(clockAtom).nowMs, get(trialStartAtom));
  if (remainingMs > TRIAL_DURATION_MS - MS_PER_DAY / 2) return getText('paywall.trialStart');
  if (remainingMs >= MS_PER_DAY)
    return getText('paywall.trialDays', { count: Math.round(remainingMs / MS_PER_DAY) });
  const remainingMin = Math.ceil(remainingMs / MS_PER_MINUTE);
  const wholeHoursMin = remainingMin - (remainingMin % MINUTES_PER_HOUR);
  return getText('paywall.trialTime', { duration: formatDuration(wholeHoursMin || remainingMin) });
});
