import type { TItemColor } from '@/lib/constants/palettes';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IItemDetails, TItemKind } from '@/lib/types/Item';
import type { TReadDay } from '@/lib/types/occurrences';
import type { IQuickEntry, TEntryLinesResult } from '@/lib/types/quickEntry';
import type { TRepeat } from '@/lib/types/repeats';

/** The repeat of a form. A null `repeat` is a one-off item. */
export interface IRepeatValue {
  repeat: TRepeat | null;
  untilDayKey: TDayKey | null;
}

export interface IDraftTimes {
  startMin: number;
  /** Above 1440 for a split task. It is not after `startMin` while the input is invalid. */
  endMin: number;
}

/** An item or a routine as an editor holds it. */
export interface IDraft extends IItemDetails {
  kind: TItemKind;
  dayKey: TDayKey;
  /** Kept for every kind, so that switching back to a task restores them. */
  times: IDraftTimes;
  recurrence: IRepeatValue;
  done: boolean;
  active: boolean;
  /** Set in the initial draft of a saved routine. */
  routineId?: string;
}

/** When the start moves, a length moves the end with it and a clock time (1–1440) stays. */
export type TEndRule = { durationMin: number } | { endMin: number };

/** What the user has set by hand. It wins over the typed line, which wins over the defaults. */
export interface IManualValues extends Partial<Omit<IDraft, 'title' | 'times'>> {
  startMin?: number;
  endRule?: TEndRule;
  /** The user agreed that an end before the start is on the next day. */
  isSplitAccepted?: boolean;
}

export interface ITitleSuggestion {
  title: string;
  /** 0 for a reminder. */
  durationMin: number;
  color: TItemColor;
}

/** Everything that the user has entered in an editor. */
export interface IEditorInput {
  text: string;
  /** The result of parsing `text` when it was typed. Null if it is plain text. */
  parsedText: TEntryLinesResult | null;
  suggestion: ITitleSuggestion | null;
  manual: IManualValues;
}

/** What an editor starts from. */
export interface IEditorSource {
  defaults: IDraft;
  /** Only the title of something new is parsed. */
  isNew: boolean;
  isRoutine: boolean;
  hasAutomaticColor: boolean;
}

export interface IEditorContext extends IEditorSource {
  clock: IClockReading;
  readDay: TReadDay;
  /** The keys are folded titles, most recent first. */
  getRecentTitles(): Map<string, ITitleSuggestion>;
}

export type TTitleReading =
  | { type: 'plainText' }
  | { type: 'line'; entry: IQuickEntry }
  | { type: 'lines'; drafts: IDraft[] }
  | { type: 'tooManyLines' };

export interface IEditorValues extends IDraft {
  /** The content of the Title field. `title` is this without the day and times that were read. */
  text: string;
  reading: TTitleReading;
}
