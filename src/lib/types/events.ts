import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export interface IEmitter<TEvent = void> {
  subscribe(listener: (event: TEvent) => void): TUnsubscribe;
  emit(event: TEvent): void;
}

export interface IAppEvents {
  /** What some day shows may have changed, for any reason. Alerts and widgets follow it. */
  dataChanged: IEmitter;
  /** This device has something new for the cloud. */
  syncRequested: IEmitter;
  /** The user saved something with alerts on. */
  alertingItemSaved: IEmitter;
  minuteChanged: IEmitter;
  /** The app resumed, or the day, the zone or the clock's setting changed. */
  timeChanged: IEmitter;
  paywallRequested: IEmitter;
  /** Asks the navigator to close every sheet. */
  dialRequested: IEmitter;
}
