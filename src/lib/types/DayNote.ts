import type { TDayKey } from '@/lib/types/calendar';

export interface DayNote {
  dayKey: TDayKey;
  text: string;
  /** Epoch milliseconds. */
  updatedAt: number;
}
