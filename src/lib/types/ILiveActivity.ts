import type { TItemColor } from '@/lib/constants/palettes';

export interface ILiveContent {
  /** Identifies one task on one day. It stays the same across edits. */
  key: string;
  title: string;
  color: TItemColor;
  timesLabel: string;
}

export interface ILiveTask extends ILiveContent {
  startMs: number;
  endMs: number;
  finishedLabel: string;
}

/** A span in which one task is the current one. Its times have no zone: `YYYY-MM-DDTHH:mm`. */
export interface ILiveSegment extends ILiveContent {
  fromTime: string;
  toTime: string;
  /** The task's end. It is after `toTime` when another task or midnight interrupts. */
  endTime: string;
}

export interface ILiveSchedule {
  channelName: string;
  /** In order, and never overlapping. */
  segments: ILiveSegment[];
}

/** The countdown on the lock screen. */
export interface ILiveActivity {
  /** Starts, updates or ends the activity so that it shows `task`. */
  showTask(task: ILiveTask | null): Promise<void>;
  /** Present where the system can start and change the countdown while the app is closed. */
  publishSchedule?(schedule: ILiveSchedule): Promise<void>;
}
