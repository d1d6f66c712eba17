import { AppError } from '@/lib/errors/AppError';
import type { IRuntime } from '@/lib/types/IRuntime';
import { notifyLocalChange } from '@/services/edits/changeEvents';
import { rebuildIndexes } from '@/storage/recordWrites';
import { storedQuarantineNotice, updateSyncCheckpoint } from '@/storage/storedValues';

/** Without a cursor the next pull reads everything, which restores the cloud's copy of lost records. */
export function recoverFromQuarantine(runtime: IRuntime, key: string): void {
  const { database, platform } = runtime;
  platform.logger.logError('readValue', new AppError(`Unreadable value at key "${key}"`));
  database.runTransaction(() => {
    rebuildIndexes(database);
    updateSyncCheckpoint(database, { cursor: undefined });
    storedQuarantineNotice.write(database, [...(storedQuarantineNotice.read(database) ?? []), key]);
  });
  notifyLocalChange(runtime);
}

export function dismissQuarantineNotice({ database }: IRuntime): void {
  storedQuarantineNotice.write(database, undefined);
}
