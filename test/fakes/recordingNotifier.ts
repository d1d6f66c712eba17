import type { IClock } from '@/lib/types/IClock';
import type { IAlert, IAlertResponse, Notifier, TAlertPermission } from '@/lib/types/Notifier';
import { createEmitter } from '@/utils/emitter';

export interface IRecordingNotifier extends Notifier {
  currentPermission: TAlertPermission;
  /** What the simulated user answers to the permission prompt. */
  promptAnswer: TAlertPermission;
  calls: string[];
  peakPendingCount: number;
  emitResponse(response: IAlertResponse): void;
}

/** An alert leaves the pending list when `clock` passes it. A repeated id is kept as a duplicate. */
export function createRecordingNotifier(clock: IClock): IRecordingNotifier {
  const responseEmitter = createEmitter<IAlertResponse>();
  let alerts: IAlert[] = [];

  const listPending = (): IAlert[] =>
    alerts.filter((alert) => alert.fireAt.getTime() > clock.getNowMs());

  const notifier: IRecordingNotifier = {
    currentPermission: 'granted',
    promptAnswer: 'granted',
    calls: [],
    peakPendingCount: 0,
    emitResponse: responseEmitter.emit,
    subscribe: responseEmitter.subscribe,
    async schedule(id, fireAt, title, body, payload) {
      notifier.calls.push(`schedule ${id}`);
      alerts = [...listPending(), { id, fireAt, title, body, payload }];
      notifier.peakPendingCount = Math.max(notifier.peakPendingCount, alerts.length);
    },
    async cancel(id) {
      notifier.calls.push(`cancel ${id}`);
      alerts = alerts.filter((alert) => alert.id !== id);
    },
    pending: async () =>
      listPending().sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime()),
    permission: async () => notifier.currentPermission,
    async requestPermission() {
      notifier.calls.push('requestPermission');
      notifier.currentPermission = notifier.promptAnswer;
    },
    setLabels: async () => {},
    openSystemSettings: async () => void notifier.calls.push('openSystemSettings')
  };
  return notifier;
}
