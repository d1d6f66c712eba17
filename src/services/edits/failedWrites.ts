import { noticeAtom } from '@/atoms/notice';
import type { IRuntime } from '@/lib/types/IRuntime';
import { notifyLocalChange } from '@/services/edits/changeEvents';

export function retryFailedWrites(runtime: IRuntime): void {
  runtime.database.retryFailedWrites();
  notifyLocalChange(runtime);
}

export function discardFailedWrites({ store, database, events }: IRuntime): void {
  store.set(noticeAtom, null);
  database.discardFailedWrites();
  events.dataChanged.emit();
}
