import type { createStore } from 'jotai';

import type { IAppEvents } from '@/lib/types/events';
import type { IDatabase } from '@/lib/types/IDatabase';
import type { IPlatformServices } from '@/lib/types/IPlatformServices';

/** One running instance of the app. All state lives here, so tests can run several side by side. */
export interface IRuntime {
  platform: IPlatformServices;
  database: IDatabase;
  events: IAppEvents;
  store: ReturnType<typeof createStore>;
}
