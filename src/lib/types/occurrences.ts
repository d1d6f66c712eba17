import type { TDayKey } from '@/lib/types/calendar';
import type { Item, ITimedWhen } from '@/lib/types/Item';

/** A timed item or a calendar event as one day shows it. Both halves of a split task share `id`. */
export interface IOccurrence extends Item {
  source: 'oneOff' | 'routine' | 'calendar';
  /** The whole times, on the day that it starts. */
  when: ITimedWhen;

  /** The part on this day, which never crosses midnight. */
  dayKey: TDayKey;
  startMin: number;
  endMin: number | null;

  /** Whether it can be edited, dragged, ticked, copied and deleted. */
  isEditable: boolean;
  /** False for a calendar event that is marked as free. */
  isBusy: boolean;
  /** A routine's instance beyond the horizon. It is drawn faintly and is not counted. */
  isPreview: boolean;
}

export type TTask = IOccurrence & { endMin: number; when: { endMin: number } };

/** Returns a day's occurrences in chronological order. */
export type TReadDay = (dayKey: TDayKey) => IOccurrence[];
