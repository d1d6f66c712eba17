import * as v from 'valibot';

import { FIRST_LAUNCH_SETTING } from '@/lib/constants/defaultSettings';
import { MIN_VALID_DAY_KEY } from '@/lib/constants/time';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { TDayKey } from '@/lib/types/calendar';
import type { ILiveRecord, IRecordReference, TRecord, TRecordType } from '@/lib/types/records';
import { isDayKey } from '@/utils/dayKeys';
import { getHomeDayKey, getRoutineId } from '@/utils/items/itemIds';
import { dayKeySchema, idSchema } from '@/utils/records/commonSchemas';
import {
  daysOffFieldsSchema,
  getSettingFieldsSchema,
  instanceFieldsSchema,
  noteFieldsSchema,
  oneOffFieldsSchema,
  revisionFieldsSchema
} from '@/utils/records/fieldSchemas';
import { mergeFields } from '@/utils/records/stampedFields';

interface IRecordTypeRules {
  /** Absent when the id starts with a day key, and the record is stored with that day. */
  bucketKey?: EDatabaseKey;
  idSchema: v.GenericSchema<string>;
  getFieldsSchema(id: string): v.GenericSchema;
  mergeVersions(first: TRecord, second: TRecord): TRecord;
  belongsInBackup(record: TRecord): boolean;
}

export function isLiveRecord<TType extends TRecordType>(
  record: TRecord | undefined,
  type: TType
): record is TRecord & ILiveRecord<TType> {
  return record?.type === type && !record.deleted;
}

function getFirstLaunchRank(record: TRecord): number {
  const firstLaunchAt = isLiveRecord(record, 'setting') ? Number(record.fields.value) : 0;
  return firstLaunchAt < Date.parse(MIN_VALID_DAY_KEY) ? Infinity : firstLaunchAt;
}

// The earliest valid first launch wins, so a second device cannot restart the trial.
function mergeSettings(first: TRecord, second: TRecord): TRecord {
  if (first.id !== FIRST_LAUNCH_SETTING || getFirstLaunchRank(first) === getFirstLaunchRank(second))
    return mergeFields(first, second);
  return getFirstLaunchRank(first) < getFirstLaunchRank(second) ? first : second;
}

export const RECORD_TYPES: Record<TRecordType, IRecordTypeRules> = {
  item: {
    idSchema: v.pipe(
      v.string(),
      v.regex(/^.{10}\.[\w-]{1,220}$/),
      v.check((id) => isDayKey(getHomeDayKey(id)))
    ),
    getFieldsSchema: (id) =>
      getRoutineId(id) === null ? oneOffFieldsSchema : instanceFieldsSchema,
    mergeVersions: mergeFields,

    // The tombstone of an instance is a skipped day of its routine.
    belongsInBackup: ({ id, deleted }) => !deleted || getRoutineId(id) !== null
  },
  note: {
    idSchema: dayKeySchema,
    getFieldsSchema: () => noteFieldsSchema,
    mergeVersions: mergeFields,
    belongsInBackup: ({ fields }) => Object.values(fields).some(Boolean)
  },
  routine: {
    bucketKey: EDatabaseKey.ROUTINES,
    idSchema,
    getFieldsSchema: () => revisionFieldsSchema,
    mergeVersions: mergeFields,
    belongsInBackup: ({ deleted }) => !deleted
  },
  daysOff: {
    bucketKey: EDatabaseKey.DAYS_OFF,
    idSchema,
    getFieldsSchema: () => daysOffFieldsSchema,
    mergeVersions: mergeFields,
    belongsInBackup: ({ deleted }) => !deleted
  },
  setting: {
    bucketKey: EDatabaseKey.SETTINGS,
    idSchema,
    getFieldsSchema: getSettingFieldsSchema,
    mergeVersions: mergeSettings,
    belongsInBackup: ({ id, deleted }) => !deleted && id !== FIRST_LAUNCH_SETTING
  }
};

/** Identifies a record for life, on every device and in the cloud. */
export function getRecordKey({ type, id }: IRecordReference): string {
  return `${type}.${id}`;
}

export function getDayBucketKey(dayKey: TDayKey): string {
  return `${EDatabaseKey.DAY_PREFIX}${dayKey}`;
}

export function getBucketKey({ type, id }: IRecordReference): string {
  return RECORD_TYPES[type].bucketKey ?? getDayBucketKey(getHomeDayKey(id));
}

/** Returns the group that a record syncs in: its type, or the month of its home day, `YYYY-MM`. */
export function getPartitionKey({ type, id }: IRecordReference): string {
  return RECORD_TYPES[type].bucketKey ? type : id.slice(0, 'YYYY-MM'.length);
}

export function belongsInBackup(record: TRecord): boolean {
  return RECORD_TYPES[record.type].belongsInBackup(record);
}

export function mergeRecords(first: TRecord | undefined, second: TRecord): TRecord {
  return !first || first === second
    ? second
    : RECORD_TYPES[second.type].mergeVersions(first, second);
}

export function addVersion(recordsByKey: Map<string, TRecord>, record: TRecord): void {
  const recordKey = getRecordKey(record);
  recordsByKey.set(recordKey, mergeRecords(recordsByKey.get(recordKey), record));
}

/** Merges the versions of each record, and returns the results by record key. */
export function mergeDuplicates(records: TRecord[]): Map<string, TRecord> {
  const recordsByKey = new Map<string, TRecord>();
  for (const record of records) addVersion(recordsByKey, record);
  return recordsByKey;
}
