import * as v from 'valibot';

import { FORMAT_VERSION } from '@/lib/constants/format';
import type { IRecordReference, TRecord, TRecordType } from '@/lib/types/records';
import { upgradeVersion1Record } from '@/utils/migration/version1Records';
import { stampSchema } from '@/utils/records/commonSchemas';
import { RECORD_TYPES } from '@/utils/records/recordTypes';

const envelopeSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  type: v.picklist(Object.keys(RECORD_TYPES) as TRecordType[]),
  id: v.string(),
  fields: v.unknown(),
  stamps: v.record(v.string(), stampSchema),
  updatedAt: stampSchema,
  deleted: v.boolean()
});

const tombstoneFieldsSchema = v.strictObject({});

// Every later format keeps these three members.
const newerRecordSchema = v.object({
  version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
  type: v.string(),
  id: v.string()
});

/** Checks the structure of a record in the current format. Unknown fields are allowed. */
export function isRecord(value: unknown): value is TRecord {
  if (!v.is(envelopeSchema, value)) return false;
  const { idSchema, getFieldsSchema } = RECORD_TYPES[value.type];
  return (
    v.is(idSchema, value.id) &&
    v.is(value.deleted ? tombstoneFieldsSchema : getFieldsSchema(value.id), value.fields)
  );
}

/** Tells whether only a later release can read `value`. */
export function isNewerRecord(value: unknown): value is IRecordReference {
  return v.is(newerRecordSchema, value);
}

/** Reads a record from storage, the cloud or a backup. Returns undefined if it is newer or invalid. */
export function parseRecord(value: unknown): TRecord | undefined {
  if (isRecord(value)) return value;
  const upgradedRecord = upgradeVersion1Record(value);
  return isRecord(upgradedRecord) ? upgradedRecord : undefined;
}
