import type { TDayKey } from '@/lib/types/calendar';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export type TAlertPermission = 'granted' | 'denied' | 'undetermined';

export interface IAlertPayload {
  /** The fire time with no zone, `YYYY-MM-DDTHH:mm`, for re-arming after travel. */
  wallTime: string;
  /** The day that a tap opens. */
  dayKey: TDayKey;
  /** The item of `dayKey` that the Done action marks. Absent when the alert has no action. */
  itemId?: string;
}

export interface IAlert {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  payload: IAlertPayload;
}

export interface IAlertResponse {
  action: 'open' | 'done';
  payload: IAlertPayload;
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
  pending(): Promise<IAlert[]>;
  permission(): Promise<TAlertPermission>;
  requestPermission(): Promise<void>;
  /** Registers the channel and the Done action under localized names. Call it before the others. */
  setLabels(labels: { channelName: string; doneAction: string }): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Also delivers the response that launched the app, if there is one. */
  subscribe(listener: (response: IAlertResponse) => void): TUnsubscribe;
}
