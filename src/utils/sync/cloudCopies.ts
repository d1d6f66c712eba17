import type { TRecord } from '@/lib/types/records';
import { areValuesEqual } from '@/utils/json';
import { isNewerRecord, parseRecord } from '@/utils/records/parseRecord';
import { getRecordKey, mergeRecords } from '@/utils/records/recordTypes';

/** Returns the record key of a value in the cloud, in any format version. */
export function getCloudValueKey(value: unknown): string | undefined {
  const reference = isNewerRecord(value) ? value : parseRecord(value);
  return reference && getRecordKey(reference);
}

/** Returns what replaces `cloudValue` when `record` is pushed, or null if it is newer in format or adds nothing. */
export function mergeIntoCloudCopy(cloudValue: unknown, record: TRecord): TRecord | null {
  if (isNewerRecord(cloudValue)) return null;
  const mergedRecord = mergeRecords(parseRecord(cloudValue), record);
  return areValuesEqual(mergedRecord, cloudValue) ? null : mergedRecord;
}
