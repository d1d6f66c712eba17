import type { TItemColor } from '@/lib/constants/palettes';
import type { TDayKey } from '@/lib/types/calendar';

export type TItemKind = 'task' | 'reminder' | 'anytime';
export type TItemState = 'past' | 'current' | 'upcoming';

/** Wall-clock minutes after a day's midnight. */
export interface IItemTimes {
  /** 0–1439. */
  startMin: number;
  /** Null for a reminder. Above 1440 for a split task, which ends the next morning. */
  endMin: number | null;
}

export interface ITimedWhen extends IItemTimes {
  dayKey: TDayKey;
}

/** An item with no time. It is open from `dayKey` until it is ticked. */
export interface IUntimedWhen {
  dayKey: TDayKey;
  startMin: null;
  /** The length that it takes when it is given a time. */
  durationMin: number;
}

export type TWhen = ITimedWhen | IUntimedWhen;

/** The fields that items and routines have in common. */
export interface IItemDetails {
  title: string;
  color: TItemColor;
  alerts: boolean;
  /** Minutes before the start. 0 is no early alert. */
  earlyAlertMin: number;
  /** Replanning never moves a fixed task. */
  fixed: boolean;
}

/** The fields that change without detaching a routine's instance. */
export interface IItemProgress {
  done: boolean;
  /** The day on which an untimed item was ticked. */
  doneDayKey: TDayKey | null;
  /** It is neither due nor a leftover: the user let it go, or its time preceded its routine. */
  dismissed: boolean;
}

/** What a user enters to create an item. */
export interface IItemContent extends IItemDetails {
  when: TWhen;
}

export interface IItemFields extends IItemContent, IItemProgress {}

/** A one-off item or one instance of a routine, whole. */
export interface Item extends IItemFields {
  /** Stays the same for life, through any move. */
  id: string;
  routineId: string | null;
  detached: boolean;
  /** Epoch milliseconds. */
  updatedAt: number;
}

/** An update carries the item as last read, so that the edit survives a concurrent deletion. */
export type TItemChange =
  | { type: 'create'; fields: IItemContent; id?: string }
  | { type: 'update'; item: Item; fields: Partial<IItemFields> }
  | { type: 'delete'; itemId: string };
