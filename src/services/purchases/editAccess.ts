import { entitlementCheckAtom, trialStartAtom } from '@/atoms/access';
import { clockAtom } from '@/atoms/clock';
import type { IRuntime } from '@/lib/types/IRuntime';
import { resolveEntitlement } from '@/utils/purchases/access';

/** Tells whether plans can be edited at this instant. */
export function hasEditAccess({ platform, store }: IRuntime): boolean {
  const { status } = resolveEntitlement(
    platform.clock.getNowMs(),
    store.get(trialStartAtom),
    store.get(entitlementCheckAtom)
  );
  return status !== 'expired';
}

export function requestPaywall({ store, events }: IRuntime): void {
  // Access can end between two ticks of the clock.
  store.set(clockAtom);
  events.paywallRequested.emit();
}
