import { dismissCardAtom } from '@/atoms/onboarding';
import type { IDatabase } from '@/lib/types/IDatabase';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IStoredEntry, TRecord } from '@/lib/types/records';
import { queueDaysToJoin } from '@/services/migration/joinHalves';
import { findRecord, findStoredEntry, listRecords } from '@/storage/buckets';
import { upsertEntries } from '@/storage/recordWrites';
import { storedNewerRecords, storedRejectedRecords } from '@/storage/storedValues';
import { getHomeDayKey } from '@/utils/items/itemIds';
import { areValuesEqual, toCanonicalJson } from '@/utils/json';
import { isNewerRecord, parseRecord } from '@/utils/records/parseRecord';
import { getRecordKey, mergeRecords } from '@/utils/records/recordTypes';

// The cloud keeps its own copy of a rejected record, so the local list can be bounded.
const MAX_REJECTED_RECORDS = 100;

function storeUnreadableValues(database: IDatabase, values: unknown[]): void {
  const newerEntries = values.filter(isNewerRecord).map((value) => [getRecordKey(value), value]);
  if (newerEntries.length > 0)
    storedNewerRecords.write(database, {
      ...storedNewerRecords.read(database),
      ...Object.fromEntries(newerEntries)
    });

  const rejectedTexts = values.filter((value) => !isNewerRecord(value)).map(toCanonicalJson);
  if (rejectedTexts.length > 0) {
    const texts = new Set([...(storedRejectedRecords.read(database) ?? []), ...rejectedTexts]);
    storedRejectedRecords.write(database, [...texts].slice(-MAX_REJECTED_RECORDS));
  }
}

function isItemOrRoutine({ type }: TRecord): boolean {
  return type === 'item' || type === 'routine';
}

// A version 1 record that nothing has superseded may be half of a night.
function queueHalvesToJoin(database: IDatabase, upgradedRecords: TRecord[]): void {
  const records = upgradedRecords.filter(
    (record) => findRecord(database, record)?.updatedAt === record.updatedAt
  );
  if (!records.some(isItemOrRoutine)) return;
  queueDaysToJoin(
    database,
    records.filter(({ type }) => type === 'item').map(({ id }) => getHomeDayKey(id))
  );
}

/** Returns the entry to store once the cloud is known to hold `cloudRecord`, if it changes. */
function mergeEntry(
  localEntry: IStoredEntry | undefined,
  cloudRecord: TRecord,
  nowMs: number
): IStoredEntry | undefined {
  const record = mergeRecords(localEntry?.record, cloudRecord);
  const syncedAt = areValuesEqual(record, cloudRecord) ? nowMs : null;
  if (!localEntry || !areValuesEqual(record, localEntry.record)) return { record, syncedAt };
  return localEntry.syncedAt === null && syncedAt !== null
    ? { ...localEntry, syncedAt }
    : undefined;
}

// Versions merge one at a time, because a merge of several may be one that the cloud does not hold.
function mergeEntries(database: IDatabase, cloudRecords: TRecord[], nowMs: number): IStoredEntry[] {
  const entriesByKey = new Map<string, IStoredEntry>();
  for (const cloudRecord of cloudRecords) {
    const recordKey = getRecordKey(cloudRecord);
    const entry = mergeEntry(
      entriesByKey.get(recordKey) ?? findStoredEntry(database, cloudRecord),
      cloudRecord,
      nowMs
    );
    if (entry) entriesByKey.set(recordKey, entry);
  }
  return [...entriesByKey.values()];
}

/**
 * Merges a pulled page or a push reply, and tells whether any record changed. A record counts as
 * sent only if the cloud has exactly the merged version, so a result that equals neither side uploads.
 */
export function mergeCloudRecords(
  { database, platform, store }: IRuntime,
  values: unknown[]
): boolean {
  const records: TRecord[] = [];
  const upgradedRecords: TRecord[] = [];
  const unreadableValues: unknown[] = [];
  for (const value of values) {
    const record = parseRecord(value);
    if (record) records.push(record);
    else unreadableValues.push(value);
    if (record && record !== value) upgradedRecords.push(record);
  }

  const entries = mergeEntries(database, records, platform.clock.getNowMs());
  const changedRecords = listRecords(entries).filter(
    (record) => record !== findRecord(database, record)
  );

  database.runTransaction(() => {
    upsertEntries(database, entries);
    storeUnreadableValues(database, unreadableValues);
    queueHalvesToJoin(database, upgradedRecords);
  });
  if (changedRecords.some(isItemOrRoutine)) store.set(dismissCardAtom, 'sleep');
  return changedRecords.length > 0;
}
