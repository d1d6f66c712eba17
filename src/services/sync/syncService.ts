import debounce from 'lodash.debounce';

import { isAppActiveAtom } from '@/atoms/clock';
import { syncPhaseAtom, syncStateAtom } from '@/atoms/sync';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/constants/time';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TSyncPhase } from '@/lib/types/SyncState';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { showNotice } from '@/services/notices';
import { combineSubscriptions } from '@/services/subscriptions';
import { runSyncCycle } from '@/services/sync/syncCycle';

const EDIT_DEBOUNCE_MS = 1000;
const EDIT_MAX_WAIT_MS = 5000;
const FIRST_RETRY_DELAY_MS = MS_PER_MINUTE;
const MAX_RETRY_DELAY_MS = MS_PER_HOUR;
const RETRIED_PHASES: TSyncPhase[] = ['refused', 'unavailable', 'timedOut', 'internalError'];

/** Syncs on launch, on resume, when the store signals a change, and shortly after an edit. */
export function startSyncService(runtime: IRuntime): TUnsubscribe {
  const { platform, store } = runtime;
  const startCycle = (): void => void runSyncCycle(runtime);
  const startCycleAfterEdit = debounce(startCycle, EDIT_DEBOUNCE_MS, { maxWait: EDIT_MAX_WAIT_MS });

  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let previousOutcome: TSyncPhase = 'idle';

  function handlePhaseChange(): void {
    const phase = store.get(syncPhaseAtom);
    clearTimeout(retryTimer);
    if (phase === 'syncing') return;

    if (phase !== previousOutcome) {
      previousOutcome = phase;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      if (phase === 'accountChanged' || phase === 'cloudErased')
        showNotice(runtime, 'sync.pausedNotice');
    }
    if (RETRIED_PHASES.includes(phase) && store.get(isAppActiveAtom)) {
      retryTimer = setTimeout(startCycle, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  // In the background no timer fires until a cycle holds background time.
  function handleSyncRequest(): void {
    if (store.get(isAppActiveAtom)) startCycleAfterEdit();
    else startCycle();
  }

  function handleActivityChange(): void {
    clearTimeout(retryTimer);
    startCycleAfterEdit.cancel();
    if (store.get(isAppActiveAtom) || store.get(syncStateAtom).pendingCount > 0) startCycle();
  }

  startCycle();
  return combineSubscriptions([
    platform.syncStore.subscribe(startCycle),
    runtime.events.syncRequested.subscribe(handleSyncRequest),
    store.sub(syncPhaseAtom, handlePhaseChange),
    store.sub(isAppActiveAtom, handleActivityChange),
    startCycleAfterEdit.cancel,
    () => clearTimeout(retryTimer)
  ]);
}
