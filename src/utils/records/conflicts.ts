import { FIRST_LAUNCH_SETTING } from '@/lib/constants/defaultSettings';
import type { TRecord } from '@/lib/types/records';
import { toCanonicalJson } from '@/utils/json';
import { getRecordKey } from '@/utils/records/recordKeys';

// The earliest first launch wins, so a second device cannot restart the trial.
function getRank(record: TRecord): number {
  const isFirstLaunch = record.type === 'setting' && record.id === FIRST_LAUNCH_SETTING;
  return isFirstLaunch ? -Number(record.value) : record.updatedAt;
}

function isDeleted(record: TRecord): boolean {
  return 'deleted' in record && record.deleted;
}

/**
 * Orders two versions of one record: newer `updatedAt`, then deleted, then the greater canonical
 * JSON. The result is positive when `first` wins and 0 only when the two are identical.
 */
export function compareVersions(first: TRecord, second: TRecord): number {
  const difference =
    getRank(first) - getRank(second) || Number(isDeleted(first)) - Number(isDeleted(second));
  if (difference !== 0) return difference;

  const firstJson = toCanonicalJson(first);
  const secondJson = toCanonicalJson(second);
  if (firstJson === secondJson) return 0;
  return firstJson > secondJson ? 1 : -1;
}

/** Returns the winning version of each record, by record key. */
export function resolveConflicts(records: TRecord[]): Map<string, TRecord> {
  const winners = new Map<string, TRecord>();
  for (const record of records) {
    const recordKey = getRecordKey(record);
    const winner = winners.get(recordKey);
    if (!winner || compareVersions(record, winner) > 0) winners.set(recordKey, record);
  }
  return winners;
}
