import { FORMAT_VERSION } from '@/lib/constants/format';
import type {
  IRecordReference,
  IStampedFields,
  ITombstone,
  TRecord,
  TRecordEdit
} from '@/lib/types/records';
import { toCanonicalJson } from '@/utils/json';

interface IStampedValue {
  value: unknown;
  stamp: number;
}

/** A record's values by field name. */
export type TStampedValues = Map<string, IStampedValue>;

export function getStampedValues({ fields, stamps, updatedAt }: IStampedFields): TStampedValues {
  const stampsByName = new Map(Object.entries(stamps));
  return new Map(
    Object.entries(fields).map(([name, value]) => [
      name,
      { value, stamp: stampsByName.get(name) ?? updatedAt }
    ])
  );
}

/** Builds a record in which every field has the stamp `updatedAt`. */
export function buildRecord(
  { type, id }: IRecordReference,
  fields: object,
  updatedAt: number
): TRecord {
  return {
    type,
    id,
    version: FORMAT_VERSION,
    fields,
    stamps: {},
    updatedAt,
    deleted: false
  } as TRecord;
}

export function buildTombstone(reference: IRecordReference, updatedAt: number): ITombstone {
  return { ...buildRecord(reference, {}, updatedAt), deleted: true };
}

function buildFromValues(
  reference: IRecordReference,
  values: TStampedValues,
  updatedAt: number
): TRecord {
  const fields: Record<string, unknown> = {};
  const stamps: Record<string, number> = {};
  for (const [name, { value, stamp }] of values) {
    fields[name] = value;
    if (stamp < updatedAt) stamps[name] = stamp;
  }
  return { ...buildRecord(reference, fields, updatedAt), stamps };
}

/** Stamps the edited fields later than all of `record`, even when this device's clock is behind. */
export function applyRecordEdit(
  record: TRecord | undefined,
  edit: TRecordEdit,
  nowMs: number
): TRecord {
  const lastKnown = edit.fields === null ? undefined : edit.lastKnown;
  const stamp = Math.max(nowMs, (record?.updatedAt ?? 0) + 1, (lastKnown?.updatedAt ?? 0) + 1);
  if (edit.fields === null) return buildTombstone(edit, stamp);

  const base = record && !record.deleted ? record : lastKnown;
  const values: TStampedValues = base ? getStampedValues(base) : new Map();
  for (const [name, value] of Object.entries(edit.fields)) values.set(name, { value, stamp });
  return buildFromValues(edit, values, stamp);
}

function isNewerValue(first: IStampedValue, second: IStampedValue): boolean {
  if (first.stamp !== second.stamp) return first.stamp > second.stamp;
  return (
    first.value !== second.value && toCanonicalJson(first.value) > toCanonicalJson(second.value)
  );
}

/**
 * Merges two versions of one record. Each field goes to the newer stamp, then to the greater
 * canonical JSON. Between a deletion and an edit the newer wins, and the deletion wins a tie.
 */
export function mergeFields(first: TRecord, second: TRecord): TRecord {
  if (first.deleted || second.deleted) {
    if (first.updatedAt === second.updatedAt) return first.deleted ? first : second;
    return first.updatedAt > second.updatedAt ? first : second;
  }

  const values = getStampedValues(first);
  for (const [name, candidate] of getStampedValues(second)) {
    const current = values.get(name);
    if (!current || isNewerValue(candidate, current)) values.set(name, candidate);
  }
  return buildFromValues(first, values, Math.max(first.updatedAt, second.updatedAt));
}
