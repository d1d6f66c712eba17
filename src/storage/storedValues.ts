import * as v from 'valibot';

import { PRODUCTS } from '@/lib/constants/access';
import { SYNC_FAILURES } from '@/lib/constants/syncFailures';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { IDatabase } from '@/lib/types/IDatabase';
import { defineStoredValue } from '@/storage/storedValue';
import { VERSION_1_NOTE_ID } from '@/utils/migration/version1Records';

// The values that stay on this device, as opposed to records, which sync.

export const storedFormatVersion = defineStoredValue(EDatabaseKey.FORMAT_VERSION, v.number());

/** The damaged keys that the user has yet to be told about. Version 1 stored only `true`. */
export const storedQuarantineNotice = defineStoredValue(
  EDatabaseKey.QUARANTINE_NOTICE,
  v.fallback(v.array(v.string()), [])
);

export const storedPartitionIndex = defineStoredValue(
  EDatabaseKey.PARTITION_INDEX,
  v.record(v.string(), v.object({ unsentCount: v.number(), tombstoneCount: v.number() }))
);

/** Unsaved notes by day key. Version 1 stored only the text. */
export const storedNoteDrafts = defineStoredValue(
  EDatabaseKey.NOTE_DRAFTS,
  v.record(
    v.string(),
    v.union([
      v.object({ text: v.string(), versionIds: v.array(v.string()), newVersionId: v.string() }),
      v.pipe(
        v.string(),
        v.transform((text) => ({ text, versionIds: [], newVersionId: VERSION_1_NOTE_ID }))
      )
    ])
  )
);

export const storedSyncCheckpoint = defineStoredValue(
  EDatabaseKey.SYNC_CHECKPOINT,
  v.partial(
    v.object({
      accountId: v.string(),
      cursor: v.string(),
      lastSyncAt: v.number(),
      lastError: v.picklist(SYNC_FAILURES)
    })
  )
);

export const storedRejectedRecords = defineStoredValue(
  EDatabaseKey.REJECTED_RECORDS,
  v.array(v.string())
);

/** Records from the cloud that only a later release can read, by record key. */
export const storedNewerRecords = defineStoredValue(
  EDatabaseKey.NEWER_RECORDS,
  v.record(v.string(), v.unknown())
);

/** The days whose version 1 items may still be separate halves of a night. */
export const storedUnjoinedDays = defineStoredValue(
  EDatabaseKey.UNJOINED_DAYS,
  v.array(v.string())
);

/** When this device found `firstLaunchAt` to be impossible, in epoch milliseconds. */
export const storedTrialRestart = defineStoredValue(EDatabaseKey.TRIAL_RESTART, v.number());

export const storedClockHistory = defineStoredValue(
  EDatabaseKey.CLOCK_HISTORY,
  v.object({
    lastDayKey: v.string(),
    rewoundFromDayKey: v.nullable(v.string()),
    revisionIds: v.array(v.string())
  })
);

export const storedEntitlementCheck = defineStoredValue(
  EDatabaseKey.ENTITLEMENT,
  v.object({
    product: v.nullable(v.picklist(PRODUCTS)),
    expiresAt: v.nullable(v.number()),
    checkedAt: v.number()
  })
);

export function updateSyncCheckpoint(
  database: IDatabase,
  fields: ReturnType<typeof storedSyncCheckpoint.read>
): void {
  storedSyncCheckpoint.write(database, { ...storedSyncCheckpoint.read(database), ...fields });
}
