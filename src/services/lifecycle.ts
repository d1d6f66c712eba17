import { isReadOnlyAtom } from '@/atoms/access';
import { isAppActiveAtom } from '@/atoms/clock';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { startAlertService } from '@/services/alerts/alertService';
import { reconcileAlerts } from '@/services/alerts/refillAlerts';
import { applyTimeChange, startClockService } from '@/services/clock';
import { startCalendarService } from '@/services/deviceCalendar/calendarService';
import { reloadCalendarEvents } from '@/services/deviceCalendar/loadEvents';
import { commitNoteDrafts } from '@/services/notes/noteEdits';
import { recheckEntitlement, startEntitlementService } from '@/services/purchases/purchaseService';
import { combineSubscriptions, subscribeToAtoms } from '@/services/subscriptions';
import { runSyncCycle } from '@/services/sync/syncCycle';
import { startSyncService } from '@/services/sync/syncService';
import {
  publishWidgetSnapshot,
  startWidgetService,
  updateLiveActivity
} from '@/services/widgets/widgetService';

// Saves note drafts on launch, on backgrounding and when a purchase restores access.
function startNoteDraftService(runtime: IRuntime): TUnsubscribe {
  commitNoteDrafts(runtime);
  return subscribeToAtoms(runtime, [isAppActiveAtom, isReadOnlyAtom], () =>
    commitNoteDrafts(runtime)
  );
}

async function refreshAlertsAndWidgets(runtime: IRuntime): Promise<void> {
  await Promise.all([
    reconcileAlerts(runtime),
    publishWidgetSnapshot(runtime),
    updateLiveActivity(runtime)
  ]);
}

/** Starts everything that runs beside the screens. */
export function startServices(runtime: IRuntime): TUnsubscribe {
  return combineSubscriptions(
    [
      startClockService,
      startNoteDraftService,
      startEntitlementService,
      startCalendarService,
      startAlertService,
      startWidgetService,
      startSyncService
    ].map((startService) => startService(runtime))
  );
}

/** Applies another device's changes after a cloud push, which the system waits for. */
export async function runRemoteRefresh(runtime: IRuntime): Promise<void> {
  applyTimeChange(runtime);
  await runSyncCycle(runtime);
  await refreshAlertsAndWidgets(runtime);
}

/** The periodic background task. Local work comes first, since the system can stop it at any time. */
export async function runBackgroundRefresh(runtime: IRuntime): Promise<void> {
  applyTimeChange(runtime);
  await Promise.all([reloadCalendarEvents(runtime), refreshAlertsAndWidgets(runtime)]);
  await Promise.all([runSyncCycle(runtime), recheckEntitlement(runtime)]);
  await refreshAlertsAndWidgets(runtime);
}
