import type { IAlert } from '@/lib/types/Notifier';

// Compared field by field, because the system returns a payload's keys in any order.
function areAlertsEqual(first: IAlert, second: IAlert | undefined): boolean {
  return (
    first.title === second?.title &&
    first.body === second.body &&
    first.payload.fireAtMs === second.payload.fireAtMs &&
    first.payload.wallTime === second.payload.wallTime &&
    first.payload.dayKey === second.payload.dayKey &&
    first.payload.itemId === second.payload.itemId &&
    first.payload.itemIds?.join() === second.payload.itemIds?.join() &&
    first.payload.actions?.join() === second.payload.actions?.join()
  );
}

/** Returns those of `alerts` that have no identical copy in `excludedAlerts`. */
export function excludeAlerts(alerts: IAlert[], excludedAlerts: IAlert[]): IAlert[] {
  const excludedById = new Map(excludedAlerts.map((alert) => [alert.id, alert]));
  return alerts.filter((alert) => !areAlertsEqual(alert, excludedById.get(alert.id)));
}
