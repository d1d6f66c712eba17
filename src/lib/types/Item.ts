import type { TItemColor } from '@/lib/constants/palettes';
import type { TDayKey } from '@/lib/types/calendar';

export type TItemKind = 'task' | 'reminder';
export type TItemState = 'past' | 'current' | 'upcoming';

/** The fields of an item that a user edits. */
export interface IItemFields {
  title: string;
  kind: TItemKind;
  /** Wall-clock minutes after midnight, 0–1439. */
  startMin: number;
  /** Wall-clock minutes after midnight, 1–1440. Null for a reminder. */
  endMin: number | null;
  alerts: boolean;
  color: TItemColor;
  /** Replanning never moves a fixed task. */
  fixed: boolean;
  done: boolean;
}

export interface Item extends IItemFields {
  id: string;
  dayKey: TDayKey;
  routineId: string | null;
  detached: boolean;
  /** Epoch milliseconds. */
  updatedAt: number;
  deleted: boolean;
}

export type TTask = Item & { endMin: number };

export type TItemTimes = Pick<IItemFields, 'startMin' | 'endMin'>;

export type TItemReference = Pick<Item, 'dayKey' | 'id'>;

/** Returns a day's items in chronological order. */
export type TReadDayItems = (dayKey: TDayKey) => Item[];

export type TItemChange =
  | { type: 'create'; dayKey: TDayKey; fields: IItemFields }
  | { type: 'update'; item: Item; fields: Partial<IItemFields>; targetDayKey?: TDayKey }
  | { type: 'delete'; item: Item };
