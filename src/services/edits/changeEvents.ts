import { recordChangeCountAtom, syncRequestCountAtom } from '@/atoms/database';
import type { IRuntime } from '@/lib/types/IRuntime';

export function notifyRecordChange({ store }: IRuntime): void {
  store.set(recordChangeCountAtom, (count) => count + 1);
}

/** Refills alerts, publishes the widget snapshot and queues a sync. */
export function notifyLocalChange(runtime: IRuntime): void {
  notifyRecordChange(runtime);
  runtime.store.set(syncRequestCountAtom, (count) => count + 1);
}
