import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { Billing } from '@/lib/types/Billing';
import type { IClock } from '@/lib/types/IClock';
import type { IDeviceCalendar } from '@/lib/types/IDeviceCalendar';
import type { IDeviceLocale } from '@/lib/types/IDeviceLocale';
import type { IFileExchange } from '@/lib/types/IFileExchange';
import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';
import type { ILiveActivity } from '@/lib/types/ILiveActivity';
import type { ILogger } from '@/lib/types/ILogger';
import type { ITimeInputProps } from '@/lib/types/ITimeInputProps';
import type { IWidgetPublisher } from '@/lib/types/IWidgetPublisher';
import type { TSubscribeToKeyCommands } from '@/lib/types/keyCommands';
import type { Notifier } from '@/lib/types/Notifier';
import type { SyncStore } from '@/lib/types/SyncStore';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export interface IFocusTargets {
  sheetRef: RefObject<View | null>;
  firstControlRef: RefObject<View | null>;
  openerRef: RefObject<View | null> | null;
}

/** Everything that differs between a device and a browser. An entry point supplies it. */
export interface IPlatformServices {
  keyValueStore: IKeyValueStore;
  clock: IClock;
  logger: ILogger;
  syncStore: SyncStore;
  notifier: Notifier;
  billing: Billing;
  calendar: IDeviceCalendar;
  widgets: IWidgetPublisher;
  liveActivity: ILiveActivity;
  files: IFileExchange;
  getDeviceLocale(): IDeviceLocale;
  playHapticTick(): void;
  subscribeToKeyCommands: TSubscribeToKeyCommands;
  /** Moves keyboard or screen reader focus into a sheet. The returned function moves it back. */
  captureFocus(targets: IFocusTargets): TUnsubscribe;
  TimeInput: ComponentType<ITimeInputProps>;
}
