import { atom } from 'jotai';

import { clockAtom } from '@/atoms/clock';
import { createQueryAtom } from '@/atoms/database';
import { localizerAtom } from '@/atoms/locale';
import { settingsAtom } from '@/atoms/settings';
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

/** The owned plan's name, the trial's remaining time, or "Read-only". */
export const accessLabelAtom = atom((get) => {
  const { getText, formatDuration } = get(localizerAtom);
  const { status, product } = get(entitlementAtom);
  if (status === 'active' && product) return getText(`paywall.${product}`);
  if (status === 'expired') return getText('paywall.expired');

  const remainingMs = getTrialRemainingMs(get(clockAtom).nowMs, get(trialStartAtom));
  if (remainingMs >= MS_PER_DAY)
    return getText('paywall.trialDays', { count: Math.round(remainingMs / MS_PER_DAY) });
  const remainingMin = Math.ceil(remainingMs / MS_PER_MINUTE);
  const wholeHoursMin = remainingMin - (remainingMin % MINUTES_PER_HOUR);
  return getText('paywall.trialTime', { duration: formatDuration(wholeHoursMin || remainingMin) });
});
