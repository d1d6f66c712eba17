import type { TDayKey } from '@/lib/types/calendar';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export type TAlertPermission = 'granted' | 'denied' | 'undetermined';

/** `extend` lengthens a task, or rings a reminder again. */
export type TAlertAction = 'done' | 'extend';

export interface IAlertPayload {
  /** The fire time with no zone, `YYYY-MM-DDTHH:mm`, for re-arming after travel. */
  wallTime: string;
  fireAtMs: number;
  /** The day that a tap opens. */
  dayKey: TDayKey;
  /** Every item that the alert is for. Absent from a summary, and from an alert of version 1. */
  itemIds?: string[];
  /** The item that `actions` apply to. */
  itemId?: string;
  actions?: TAlertAction[];
}

export interface IAlert {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  payload: IAlertPayload;
}

export interface IAlertResponse {
  action: 'open' | TAlertAction;
  payload: IAlertPayload;
  /** True when the action does not bring the app to the front. */
  isBackground?: boolean;
}

export interface IAlertLabels {
  channelName: string;
  actionTitles: Record<TAlertAction, string>;
}

/** Local notifications. */
export interface Notifier {
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    payload: IAlertPayload
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  /** A listed alert may have no alarm, after a force-stop or a restore to another device. */
  pending(): Promise<IAlert[]>;
  /** Sets an alarm for every pending alert. */
  armPending(): Promise<void>;
  /** Returns the alerts that have fired and are still showing. */
  listDelivered(): Promise<IAlert[]>;
  dismissDelivered(id: string): Promise<void>;
  permission(): Promise<TAlertPermission>;
  requestPermission(): Promise<void>;
  /** False when the system may delay an alert by up to an hour. */
  canScheduleExactly(): Promise<boolean>;
  /** Registers the channel and the actions under localized names. Call it before the others. */
  setLabels(labels: IAlertLabels): Promise<void>;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Also delivers the response that launched the app. One response can arrive more than once. */
  subscribe(listener: (response: IAlertResponse) => void): TUnsubscribe;
}
