import type { TDayKey } from '@/lib/types/calendar';
import type { IItemContent, IItemFields } from '@/lib/types/Item';
import type { IDaysOffFields, IRoutineState } from '@/lib/types/Routine';

/** The record of a routine's instance holds only what was changed on it. Null is not changed. */
export type TStoredItemFields = { [TName in keyof IItemFields]?: IItemFields[TName] | null } & {
  /** What the routine gave an instance at the time that it was detached. */
  detachedFrom?: IItemContent | null;
};

export interface IRevisionFields {
  routineId: string;
  /** Orders the revisions of one routine, in epoch milliseconds. */
  createdAt: number;
  dates: { createdDayKey: TDayKey; fromDayKey: TDayKey };
  changes: Partial<IRoutineState>;
}

export interface IFieldsByRecordType {
  item: TStoredItemFields;
  routine: IRevisionFields;
  daysOff: IDaysOffFields;
  /** Text by version id. Null once a later version has replaced it. */
  note: Record<string, string | null>;
  setting: { value: string | number | boolean };
}

export type TRecordType = keyof IFieldsByRecordType;

export interface IRecordReference {
  type: TRecordType;
  id: string;
}

export interface IStampedFields<TFields = object> {
  fields: TFields;
  /** The stamps of the fields that are older than `updatedAt`. Every other field has that one. */
  stamps: Record<string, number>;
  /** The newest stamp, in epoch milliseconds. */
  updatedAt: number;
}

export interface ILiveRecord<TType extends TRecordType> extends IStampedFields<
  IFieldsByRecordType[TType]
> {
  type: TType;
  id: string;
  /** The oldest format version that can edit the record. */
  version: number;
  deleted: false;
}

/** A deleted record. It has no fields, and so none of the user's text. */
export interface ITombstone extends IRecordReference, IStampedFields {
  version: number;
  deleted: true;
}

/** The unit of storage, sync and backup. */
export type TRecord = { [TType in TRecordType]: ILiveRecord<TType> }[TRecordType] | ITombstone;

interface IFieldEdit<TType extends TRecordType> {
  type: TType;
  id: string;
  fields: Partial<IFieldsByRecordType[TType]>;
  /** Supplies the other fields if the record has been deleted. */
  lastKnown?: IStampedFields;
}

/** Names a record and the fields that change. Null `fields` deletes the record. */
export type TRecordEdit =
  | { [TType in TRecordType]: IFieldEdit<TType> }[TRecordType]
  | (IRecordReference & { fields: null });

/** What one edit did to one record. */
export interface IRecordChange {
  before: TRecord | undefined;
  after: TRecord;
}

export interface IStoredEntry {
  record: TRecord;
  /** When the cloud confirmed this version, in epoch milliseconds. Null while it is unsent. */
  syncedAt: number | null;
}
