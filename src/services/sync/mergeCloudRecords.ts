import type { IRuntime } from '@/lib/types/IRuntime';
import type { IStoredEntry } from '@/lib/types/records';
import { findStoredEntry } from '@/storage/buckets';
import { upsertEntries } from '@/storage/recordWrites';
import { storedRejectedRecords } from '@/storage/storedValues';
import { toCanonicalJson } from '@/utils/json';
import { compareVersions, resolveConflicts } from '@/utils/records/conflicts';
import { isRecord } from '@/utils/records/recordSchema';

// The cloud keeps its own copy of a rejected record, so the local list can be bounded.
const MAX_REJECTED_RECORDS = 100;

function storeRejectedRecords({ database }: IRuntime, values: unknown[]): void {
  const texts = new Set([
    ...(storedRejectedRecords.read(database) ?? []),
    ...values.map(toCanonicalJson)
  ]);
  storedRejectedRecords.write(database, [...texts].slice(-MAX_REJECTED_RECORDS));
}

/**
 * Merges a pulled page or a push reply, and tells whether any record changed. A local record is
 * marked as sent only if the cloud has that exact version, so an edit made during a push uploads.
 */
export function mergeCloudRecords(runtime: IRuntime, values: unknown[]): boolean {
  const syncedAt = runtime.platform.clock.getNowMs();
  const records = values.filter(isRecord);
  const entries: IStoredEntry[] = [];
  let hasChanges = false;

  for (const record of resolveConflicts(records).values()) {
    const localEntry = findStoredEntry(runtime.database, record);
    const order = localEntry ? compareVersions(record, localEntry.record) : 1;
    if (order > 0) {
      entries.push({ record, syncedAt });
      hasChanges = true;
    } else if (order === 0 && localEntry?.syncedAt === null) {
      entries.push({ ...localEntry, syncedAt });
    }
  }

  upsertEntries(runtime.database, entries);
  if (records.length < values.length)
    storeRejectedRecords(
      runtime,
      values.filter((value) => !isRecord(value))
    );
  return hasChanges;
}
