import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDatabase, IValueFormat } from '@/lib/types/IDatabase';
import type { IRecordReference, IStoredEntry, TRecord, TRecordType } from '@/lib/types/records';
import { areValuesEqual, parseJson } from '@/utils/json';
import { parseRecord } from '@/utils/records/parseRecord';
import {
  getBucketKey,
  getDayBucketKey,
  getRecordKey,
  mergeRecords,
  RECORD_TYPES
} from '@/utils/records/recordTypes';

// A bucket is one stored value with a list of records: those of a day, or all of an undated type.

const EMPTY_BUCKET: IStoredEntry[] = [];
const MAX_DAYS_PER_MONTH = 31;

// JSON escapes the quotes in a string, so the user's text cannot match either delimiter.
const ENTRY_START_PATTERN = /(?=\{"record":)/;
const ENTRY_END_PATTERN = /("syncedAt":\w+\})[\s\S]*/;

const indexesByBucket = new WeakMap<IStoredEntry[], Map<string, IStoredEntry>>();

function parseEntries(values: unknown[]): IStoredEntry[] {
  return values.flatMap((value) => {
    const { record: recordValue, syncedAt } = (value ?? {}) as Partial<IStoredEntry>;
    const record = parseRecord(recordValue);
    return record && (syncedAt === null || typeof syncedAt === 'number')
      ? { record, syncedAt }
      : [];
  });
}

const BUCKET_FORMAT: IValueFormat<IStoredEntry[]> = {
  parseValue(json) {
    if (!Array.isArray(json)) return undefined;
    const entries = parseEntries(json);
    return entries.length === json.length ? entries : undefined;
  },
  recoverValue: (text) =>
    parseEntries(
      text
        .split(ENTRY_START_PATTERN)
        .map((entryText) => parseJson(entryText.replace(ENTRY_END_PATTERN, '$1')))
    )
};

export function listPartitionBucketKeys(partitionKey: string): string[] {
  const bucketKey = RECORD_TYPES[partitionKey as TRecordType]?.bucketKey;
  if (bucketKey) return [bucketKey];
  return Array.from({ length: MAX_DAYS_PER_MONTH }, (_, dayIndex) =>
    getDayBucketKey(`${partitionKey}-${String(dayIndex + 1).padStart(2, '0')}`)
  );
}

/** Scans every stored key, so the cost grows with history. */
export function listStoredDayKeys(
  database: IDatabase,
  prefix: EDatabaseKey = EDatabaseKey.DAY_PREFIX
): TDayKey[] {
  return database
    .listKeys(prefix)
    .map((key) => key.slice(prefix.length))
    .sort();
}

export function listAllBucketKeys(database: IDatabase): string[] {
  return [
    ...Object.values(RECORD_TYPES).flatMap(({ bucketKey }) => bucketKey ?? []),
    ...listStoredDayKeys(database).map(getDayBucketKey)
  ];
}

/** Version 1 records are upgraded as they are read. */
export function readBucket(database: IDatabase, bucketKey: string): IStoredEntry[] {
  return database.readValue(bucketKey, BUCKET_FORMAT) ?? EMPTY_BUCKET;
}

export function readAllEntries(database: IDatabase): IStoredEntry[] {
  return listAllBucketKeys(database).flatMap((bucketKey) => readBucket(database, bucketKey));
}

export function listRecords(bucket: IStoredEntry[]): TRecord[] {
  return bucket.map((entry) => entry.record);
}

export function findStoredEntry(
  database: IDatabase,
  reference: IRecordReference
): IStoredEntry | undefined {
  const bucket = readBucket(database, getBucketKey(reference));
  const index =
    indexesByBucket.get(bucket) ??
    new Map(bucket.map((entry) => [getRecordKey(entry.record), entry]));
  indexesByBucket.set(bucket, index);
  return index.get(getRecordKey(reference));
}

export function findRecord(database: IDatabase, reference: IRecordReference): TRecord | undefined {
  return findStoredEntry(database, reference)?.record;
}

/** Merges each of `records` with its stored version, and returns the results that differ from it. */
export function mergeWithStored(database: IDatabase, records: TRecord[]): TRecord[] {
  return records.flatMap((record) => {
    const storedRecord = findRecord(database, record);
    const mergedRecord = mergeRecords(storedRecord, record);
    return storedRecord && areValuesEqual(mergedRecord, storedRecord) ? [] : mergedRecord;
  });
}
