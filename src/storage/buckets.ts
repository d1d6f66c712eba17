import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDatabase, IValueFormat } from '@/lib/types/IDatabase';
import type { IStoredEntry, TDraft, TRecord } from '@/lib/types/records';
import { getRecordKey } from '@/utils/records/recordKeys';
import { isRecord } from '@/utils/records/recordSchema';

// A bucket is one stored value with a list of records: a day, the routines or the settings.

const EMPTY_BUCKET: IStoredEntry[] = [];
const MAX_DAYS_PER_MONTH = 31;

function isStoredEntry(value: unknown): value is IStoredEntry {
  const entry = value as Partial<IStoredEntry> | null;
  return isRecord(entry?.record) && (entry.syncedAt === null || typeof entry.syncedAt === 'number');
}

const BUCKET_FORMAT: IValueFormat<IStoredEntry[]> = {
  isValid: (json): json is IStoredEntry[] => Array.isArray(json) && json.every(isStoredEntry),
  recoverValue: (json) => (Array.isArray(json) ? json.filter(isStoredEntry) : undefined)
};

export function getDayBucketKey(dayKey: TDayKey): string {
  return `${EDatabaseKey.DAY_PREFIX}${dayKey}`;
}

export function getBucketKey(record: TDraft): string {
  if (record.type === 'routine') return EDatabaseKey.ROUTINES;
  if (record.type === 'setting') return EDatabaseKey.SETTINGS;
  return getDayBucketKey(record.dayKey);
}

export function listPartitionBucketKeys(partitionKey: string): string[] {
  if (partitionKey === 'routine') return [EDatabaseKey.ROUTINES];
  if (partitionKey === 'setting') return [EDatabaseKey.SETTINGS];
  return Array.from({ length: MAX_DAYS_PER_MONTH }, (_, dayIndex) =>
    getDayBucketKey(`${partitionKey}-${String(dayIndex + 1).padStart(2, '0')}`)
  );
}

/** Scans every stored key, so the cost grows with history. */
export function listAllBucketKeys(database: IDatabase): string[] {
  return [
    EDatabaseKey.SETTINGS,
    EDatabaseKey.ROUTINES,
    ...database.listKeys(EDatabaseKey.DAY_PREFIX).sort()
  ];
}

export function readBucket(database: IDatabase, bucketKey: string): IStoredEntry[] {
  return database.readValue(bucketKey, BUCKET_FORMAT) ?? EMPTY_BUCKET;
}

export function readAllEntries(database: IDatabase): IStoredEntry[] {
  return listAllBucketKeys(database).flatMap((bucketKey) => readBucket(database, bucketKey));
}

export function listRecords(bucket: IStoredEntry[]): TRecord[] {
  return bucket.map((entry) => entry.record);
}

/** Returns the stored entry with the same record key as `record`. */
export function findStoredEntry(database: IDatabase, record: TDraft): IStoredEntry | undefined {
  const recordKey = getRecordKey(record);
  return readBucket(database, getBucketKey(record)).find(
    (entry) => getRecordKey(entry.record) === recordKey
  );
}
