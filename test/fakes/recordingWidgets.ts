import type { ILiveActivity, ILiveTask } from '@/lib/types/ILiveActivity';
import type { IWidgetPublisher, IWidgetSnapshot } from '@/lib/types/IWidgetPublisher';

export interface IRecordingWidgets extends IWidgetPublisher, ILiveActivity {
  snapshot: IWidgetSnapshot | null;
  liveTask: ILiveTask | null;
}

/** Keeps the last snapshot and the last live activity. */
export function createRecordingWidgets(): IRecordingWidgets {
  const widgets: IRecordingWidgets = {
    snapshot: null,
    liveTask: null,
    async publishSnapshot(snapshot) {
      widgets.snapshot = snapshot;
    },
    async showTask(task) {
      widgets.liveTask = task;
    }
  };
  return widgets;
}
