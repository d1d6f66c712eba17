import { noticeAtom } from '@/atoms/notice';
import type { IRuntime } from '@/lib/types/IRuntime';
import { notifyLocalChange, notifyRecordChange } from '@/services/edits/changeEvents';
import { storedQuarantineNotice } from '@/storage/storedValues';

export function retryFailedWrites(runtime: IRuntime): void {
  runtime.database.retryFailedWrites();
  notifyLocalChange(runtime);
}

export function discardFailedWrites(runtime: IRuntime): void {
  runtime.store.set(noticeAtom, null);
  runtime.database.discardFailedWrites();
  notifyRecordChange(runtime);
}

export function dismissQuarantineNotice({ database }: IRuntime): void {
  storedQuarantineNotice.write(database, undefined);
}
