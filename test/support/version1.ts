import { buildTimes } from './builders';

/** Builds a one-off item as format version 1 stored it. */
export function buildVersion1Item(title: string, start: string, end?: string, overrides = {}) {
  return {
    type: 'item',
    id: title,
    dayKey: '2027-01-07',
    title,
    kind: 'task',
    ...buildTimes(start, end),
    alerts: true,
    color: 'green',
    fixed: false,
    done: false,
    routineId: null,
    detached: false,
    deleted: false,
    updatedAt: Date.parse('2027-01-01'),
    ...overrides
  };
}

/** Lists the records in the buckets of a stored database. */
export function listStoredRecords(valuesByKey: object) {
  return Object.values(valuesByKey)
    .filter(Array.isArray)
    .flat()
    .map((entry) => entry.record);
}

export function formatVersion1Backup(records: object[]) {
  return JSON.stringify({ format: 'halora-backup', version: 1, records });
}
