import type { TDraft } from '@/lib/types/records';

/** Identifies a record on every device and in the cloud. An item's id is unique within its day. */
export function getRecordKey(record: TDraft): string {
  switch (record.type) {
    case 'item':
      return `item.${record.dayKey}.${record.id}`;
    case 'note':
      return `note.${record.dayKey}`;
    default:
      return `${record.type}.${record.id}`;
  }
}

/** Returns the group that a record syncs in: `routine`, `setting` or its month, `YYYY-MM`. */
export function getPartitionKey(record: TDraft): string {
  const isDated = record.type === 'item' || record.type === 'note';
  return isDated ? record.dayKey.slice(0, 'YYYY-MM'.length) : record.type;
}
