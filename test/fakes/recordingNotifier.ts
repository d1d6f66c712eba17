import type { IClock } from '@/lib/types/IClock';
import type { IAlert, IAlertResponse, Notifier, TAlertPermission } from '@/lib/types/Notifier';
import { createEmitter } from '@/utils/emitter';

export interface IRecordingNotifier extends Notifier {
  currentPermission: TAlertPermission;
  /** What the simulated user answers to the permission prompt. */
  promptAnswer: TAlertPermission;
  areExactAlarmsAllowed: boolean;
  /** Every call that changes something in the system. */
  calls: string[];
  peakPendingCount: number;
  emitResponse(response: IAlertResponse): void;
  /** Drops every alarm and keeps the list, as a force-stop or a restore does on Android. */
  disarmAlerts(): void;
}

/** An armed alert is delivered when `clock` passes it. A repeated id is kept as a duplicate. */
export function createRecordingNotifier(clock: IClock): IRecordingNotifier {
  const responseEmitter = createEmitter<IAlertResponse>();
  const disarmedAlerts = new Set<IAlert>();
  const deliveredAlerts = new Map<string, IAlert>();
  let alerts: IAlert[] = [];

  function deliverDueAlerts(): void {
    const nowMs = clock.getNowMs();
    while (alerts.length > 0 && alerts[0].fireAt.getTime() <= nowMs) {
      const [alert] = alerts.splice(0, 1);
      if (!disarmedAlerts.has(alert)) deliveredAlerts.set(alert.id, alert);
    }
  }

  function recordCall(call: string): void {
    deliverDueAlerts();
    notifier.calls.push(call);
  }

  const notifier: IRecordingNotifier = {
    currentPermission: 'granted',
    promptAnswer: 'granted',
    areExactAlarmsAllowed: true,
    calls: [],
    peakPendingCount: 0,
    emitResponse: responseEmitter.emit,
    subscribe: responseEmitter.subscribe,
    async schedule(id, fireAt, title, body, payload) {
      recordCall(`schedule ${id}`);
      const fireAtMs = fireAt.getTime();
      const previousIndex = alerts.findLastIndex((alert) => alert.fireAt.getTime() <= fireAtMs);
      alerts.splice(previousIndex + 1, 0, { id, fireAt, title, body, payload });
      notifier.peakPendingCount = Math.max(notifier.peakPendingCount, alerts.length);
    },
    async cancel(id) {
      recordCall(`cancel ${id}`);
      alerts = alerts.filter((alert) => alert.id !== id);
    },
    async pending() {
      deliverDueAlerts();
      return [...alerts];
    },
    disarmAlerts() {
      deliverDueAlerts();
      alerts.forEach((alert) => disarmedAlerts.add(alert));
    },
    async armPending() {
      recordCall('armPending');
      disarmedAlerts.clear();
    },
    async listDelivered() {
      deliverDueAlerts();
      return [...deliveredAlerts.values()];
    },
    async dismissDelivered(id) {
      recordCall(`dismissDelivered ${id}`);
      deliveredAlerts.delete(id);
    },
    permission: async () => notifier.currentPermission,
    async requestPermission() {
      recordCall('requestPermission');
      notifier.currentPermission = notifier.promptAnswer;
    },
    canScheduleExactly: async () => notifier.areExactAlarmsAllowed,
    setLabels: async () => recordCall('setLabels'),
    openSystemSettings: async () => recordCall('openSystemSettings'),
    openExactAlarmSettings: async () => recordCall('openExactAlarmSettings')
  };
  return notifier;
}
