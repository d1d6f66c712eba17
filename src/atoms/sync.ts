import { atom } from 'jotai';

import { createQueryAtom } from '@/atoms/database';
import { FIRST_LAUNCH_SETTING } from '@/lib/constants/defaultSettings';
import type { SyncState, TSyncPhase } from '@/lib/types/SyncState';
import { findStoredEntry } from '@/storage/buckets';
import { countUnsentRecords } from '@/storage/partitionIndex';
import { storedSyncCheckpoint } from '@/storage/storedValues';

const checkpointAtom = createQueryAtom(storedSyncCheckpoint.read);

// The first launch date syncs too, but it is not a change that the user made.
const pendingCountAtom = createQueryAtom((database) => {
  const firstLaunch = findStoredEntry(database, {
    type: 'setting',
    id: FIRST_LAUNCH_SETTING
  });
  return countUnsentRecords(database) - (firstLaunch?.syncedAt === null ? 1 : 0);
});

export const syncStateAtom = atom((get): SyncState => ({
  lastSyncAt: get(checkpointAtom)?.lastSyncAt ?? null,
  lastError: get(checkpointAtom)?.lastError ?? null,
  pendingCount: get(pendingCountAtom)
}));

export const syncPhaseAtom = atom<TSyncPhase>('syncing');

/** Null where the device's own account is used, and while sync is off. */
export const syncAccountNameAtom = atom<string | null>(null);

/** The number of records that the running cycle has pulled. */
export const pulledCountAtom = atom(0);

/** True from a failed upload until a cycle succeeds or the user closes the toast. */
export const isSyncFailureVisibleAtom = atom(false);
