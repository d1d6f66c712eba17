import type { TDayKey } from '@/lib/types/calendar';
import type { DayNote } from '@/lib/types/DayNote';
import type { Item } from '@/lib/types/Item';
import type { IRoutineFields } from '@/lib/types/Routine';

export interface IItemRecord extends Item {
  type: 'item';
  deleted: false;
}

/** Marks a deleted item, or a skipped day of a routine. It carries none of the user's text. */
export interface ITombstone extends Pick<Item, 'id' | 'dayKey' | 'routineId' | 'updatedAt'> {
  type: 'item';
  deleted: true;
}

export interface INoteRecord extends DayNote {
  type: 'note';
}

/** An immutable version of a routine, in effect from `fromDayKey` on. */
export interface IRoutineRevision extends IRoutineFields {
  type: 'routine';
  id: string;
  routineId: string;
  fromDayKey: TDayKey;
  updatedAt: number;
  deleted: boolean;
}

/** One field of `Settings`. */
export interface ISettingRecord {
  type: 'setting';
  id: string;
  value: string | number | boolean;
  updatedAt: number;
}

/** The unit of storage, sync and backup. */
export type TRecord = IItemRecord | ITombstone | INoteRecord | IRoutineRevision | ISettingRecord;

/** A record before the write path stamps it. */
export type TDraft<TSource = TRecord> = TSource extends TRecord
  ? Omit<TSource, 'updatedAt'> & { updatedAt?: number }
  : never;

export interface IStoredEntry {
  record: TRecord;
  /** When the cloud confirmed this version, in epoch milliseconds. Null while it is unsent. */
  syncedAt: number | null;
}
