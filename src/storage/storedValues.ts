import * as v from 'valibot';

import { PRODUCTS } from '@/lib/constants/access';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { IDatabase } from '@/lib/types/IDatabase';

// The values that stay on this device, as opposed to records, which sync.

interface IStoredValue<TValue> {
  read(database: IDatabase): TValue | undefined;
  /** An undefined `value` removes the key. */
  write(database: IDatabase, value: TValue | undefined): void;
}

function defineStoredValue<TValue>(
  key: EDatabaseKey,
  schema: v.GenericSchema<TValue>
): IStoredValue<TValue> {
  const format = { isValid: (json: unknown): json is TValue => v.is(schema, json) };
  return {
    read: (database) => database.readValue(key, format),
    write: (database, value) => database.writeValue(key, value)
  };
}

export const storedFormatVersion = defineStoredValue(EDatabaseKey.FORMAT_VERSION, v.number());

export const storedQuarantineNotice = defineStoredValue(
  EDatabaseKey.QUARANTINE_NOTICE,
  v.boolean()
);

export const storedPartitionIndex = defineStoredValue(
  EDatabaseKey.PARTITION_INDEX,
  v.record(v.string(), v.object({ unsentCount: v.number(), tombstoneCount: v.number() }))
);

/** Unsaved note text by day key. */
export const storedNoteDrafts = defineStoredValue(
  EDatabaseKey.NOTE_DRAFTS,
  v.record(v.string(), v.string())
);

export const storedSyncCheckpoint = defineStoredValue(
  EDatabaseKey.SYNC_CHECKPOINT,
  v.partial(
    v.object({
      accountId: v.string(),
      cursor: v.string(),
      lastSyncAt: v.number(),
      lastError: v.picklist(['refused', 'quotaExceeded'])
    })
  )
);

export const storedRejectedRecords = defineStoredValue(
  EDatabaseKey.REJECTED_RECORDS,
  v.array(v.string())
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
