import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IAlertPayload } from '@/lib/types/Notifier';
import type { TReadDay } from '@/lib/types/occurrences';
import type { Settings } from '@/lib/types/Settings';

/** An alert that rings again. It lapses once its item is no longer due at `dueMin` of `dayKey`. */
export interface ISnooze {
  itemId: string;
  dayKey: TDayKey;
  /** A reminder's time, or a task's end. */
  dueMin: number;
  fireAtMs: number;
}

/** Everything that the upcoming alerts depend on. */
export interface IAlertContext {
  clock: IClockReading;
  settings: Pick<Settings, 'startEndAlerts' | 'summaryEnabled' | 'summaryMin'>;
  localizer: ILocalizer;
  readDay: TReadDay;
  /** False only if no item with alerts starts on `dayKey`. It costs far less than `readDay`. */
  mayHaveAlerts: (dayKey: TDayKey) => boolean;
  snoozes: ISnooze[];
  /** When editing ends without a purchase, in epoch milliseconds. Infinity after a purchase. */
  trialEndMs: number;
}

export interface IAlertContent extends Omit<IAlertPayload, 'wallTime' | 'fireAtMs'> {
  title: string;
  body: string;
}

/** An alert that may be scheduled. Text is built only for those that are. */
export interface ICandidate {
  id: string;
  fireAtMs: number;
  buildContent: () => IAlertContent;
}
