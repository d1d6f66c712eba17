import { createStore } from 'jotai';

import { invalidateQueriesAtom } from '@/atoms/database';
import { environmentAtom } from '@/atoms/environment';
import { FIRST_LAUNCH_SETTING } from '@/lib/constants/defaultSettings';
import type { IPlatformServices } from '@/lib/types/IPlatformServices';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { ISettingRecord } from '@/lib/types/records';
import { notifyLocalChange } from '@/services/edits/changeEvents';
import { findStoredEntry } from '@/storage/buckets';
import { createDatabase } from '@/storage/database';
import { rebuildPartitionIndex } from '@/storage/partitionIndex';
import { upsertEntries } from '@/storage/recordWrites';
import { storedFormatVersion, updateSyncCheckpoint } from '@/storage/storedValues';

const FORMAT_VERSION = 1;

function recordFirstLaunch({ database, platform }: IRuntime): void {
  const nowMs = platform.clock.getNowMs();
  const record: ISettingRecord = {
    type: 'setting',
    id: FIRST_LAUNCH_SETTING,
    value: nowMs,
    updatedAt: nowMs
  };

  database.runTransaction(() => {
    if (storedFormatVersion.read(database) === undefined)
      storedFormatVersion.write(database, FORMAT_VERSION);
    if (!findStoredEntry(database, record)) upsertEntries(database, [{ record, syncedAt: null }]);
  });
}

// Without a cursor the next pull reads everything, which restores the cloud's copy of lost records.
function recoverFromQuarantine(runtime: IRuntime): void {
  runtime.database.runTransaction(() => {
    rebuildPartitionIndex(runtime.database);
    updateSyncCheckpoint(runtime.database, { cursor: undefined });
  });
  notifyLocalChange(runtime);
}

/** Creates an app instance with its data ready to read. It starts no timer or platform listener. */
export function createRuntime(platform: IPlatformServices): IRuntime {
  const store = createStore();
  const database = createDatabase(platform.keyValueStore, () => recoverFromQuarantine(runtime));
  const runtime: IRuntime = { platform, database, store };

  store.set(environmentAtom, { platform, database });
  database.subscribe(() => store.set(invalidateQueriesAtom));
  recordFirstLaunch(runtime);
  return runtime;
}
