import type { ILiveActivity, ILiveSchedule, ILiveTask } from '@/lib/types/ILiveActivity';
import type { IWidgetPublisher, IWidgetSnapshot } from '@/lib/types/IWidgetPublisher';

export interface IRecordingWidgets extends IWidgetPublisher, ILiveActivity {
  snapshot: IWidgetSnapshot | null;
  liveTask: ILiveTask | null;
  liveSchedule: ILiveSchedule | null;
}

/** Keeps the last snapshot, live activity and countdown schedule. */
export function createRecordingWidgets(): IRecordingWidgets {
  const widgets: IRecordingWidgets = {
    snapshot: null,
    liveTask: null,
    liveSchedule: null,
    maxAgeMs: Infinity,
    async publishSnapshot(snapshot) {
      widgets.snapshot = snapshot;
    },
    async showTask(task) {
      widgets.liveTask = task;
    },
    async publishSchedule(schedule) {
      widgets.liveSchedule = schedule;
    }
  };
  return widgets;
}
