import type { TItemColor } from '@/lib/constants/palettes';

export interface ILiveTask {
  /** Identifies one run of one task. It stays the same across edits. */
  key: string;
  title: string;
  color: TItemColor;
  startMs: number;
  endMs: number;
  timesLabel: string;
  finishedLabel: string;
  channelName: string;
}

/** The countdown on the lock screen. */
export interface ILiveActivity {
  /** Starts, updates or ends the activity so that it shows `task`. */
  showTask(task: ILiveTask | null): Promise<void>;
}
