import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { Settings } from '@/lib/types/Settings';

export interface ISnapshotItem extends Pick<
  IOccurrence,
  'dayKey' | 'title' | 'startMin' | 'endMin' | 'color' | 'done' | 'when' | 'source'
> {
  startLabel: string;
  untilLabel: string;
}

export interface ISnapshotDay {
  dayKey: TDayKey;
  items: ISnapshotItem[];
  nextDayItem?: { title: string; startLabel: string };
}

/** Everything that widgets need, in wall-clock minutes and the user's language. */
export interface IWidgetSnapshot {
  theme: Settings['theme'];
  days: ISnapshotDay[];
  emptyLabel: string;
  expiredLabel: string;
}

export interface IWidgetPublisher {
  /** How long an unchanged snapshot lasts before it must be published again. */
  maxAgeMs: number;
  publishSnapshot(snapshot: IWidgetSnapshot): Promise<void>;
}
