import type { IRuntime } from '@/lib/types/IRuntime';

/** Refills alerts, publishes the widget snapshot and queues a sync. */
export function notifyLocalChange({ events }: IRuntime): void {
  events.dataChanged.emit();
  events.syncRequested.emit();
}
