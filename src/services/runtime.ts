import { createStore } from 'jotai';

import { invalidateQueriesAtom } from '@/atoms/database';
import { environmentAtom } from '@/atoms/environment';
import { FIRST_LAUNCH_SETTING } from '@/lib/constants/defaultSettings';
import type { IAppEvents } from '@/lib/types/events';
import type { IPlatformServices } from '@/lib/types/IPlatformServices';
import type { IRuntime } from '@/lib/types/IRuntime';
import { correctClockErrors } from '@/services/clockCorrection';
import { upgradeStorage } from '@/services/migration/upgradeStorage';
import { recoverFromQuarantine } from '@/services/quarantine';
import { findRecord } from '@/storage/buckets';
import { createDatabase } from '@/storage/database';
import { storeUnsentRecords } from '@/storage/recordWrites';
import { createEmitter } from '@/utils/emitter';
import { buildRecord } from '@/utils/records/stampedFields';

function createAppEvents(): IAppEvents {
  return {
    dataChanged: createEmitter(),
    syncRequested: createEmitter(),
    alertingItemSaved: createEmitter(),
    minuteChanged: createEmitter(),
    timeChanged: createEmitter(),
    paywallRequested: createEmitter(),
    dialRequested: createEmitter()
  };
}

function recordFirstLaunch({ database, platform }: IRuntime): void {
  const nowMs = platform.clock.getNowMs();
  const record = buildRecord(
    { type: 'setting', id: FIRST_LAUNCH_SETTING },
    { value: nowMs },
    nowMs
  );
  if (!findRecord(database, record)) storeUnsentRecords(database, [record]);
}

/** Creates an app instance with its data ready to read. It starts no platform listener. */
export function createRuntime(platform: IPlatformServices): IRuntime {
  const store = createStore();
  const database = createDatabase(platform.keyValueStore, platform.logger, (key) =>
    recoverFromQuarantine(runtime, key)
  );
  const runtime: IRuntime = { platform, database, store, events: createAppEvents() };

  store.set(environmentAtom, { platform, database });
  database.subscribe(() => store.set(invalidateQueriesAtom));
  upgradeStorage(runtime);
  recordFirstLaunch(runtime);
  correctClockErrors(runtime);
  return runtime;
}
