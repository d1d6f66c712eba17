import { entitlementCheckAtom, paywallRequestCountAtom } from '@/atoms/access';
import { alertingSaveCountAtom } from '@/atoms/alerts';
import { clockAtom } from '@/atoms/clock';
import { type INotice, noticeAtom } from '@/atoms/notice';
import { routineHistoriesAtom } from '@/atoms/routines';
import { settingsAtom } from '@/atoms/settings';
import { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TDraft, TRecord } from '@/lib/types/records';
import { notifyLocalChange } from '@/services/edits/changeEvents';
import { findStoredEntry } from '@/storage/buckets';
import { upsertEntries } from '@/storage/recordWrites';
import { resolveEntitlement } from '@/utils/purchases/access';
import { isRecord } from '@/utils/records/recordSchema';

/** Tells whether plans can be edited at this instant. If not, it requests the paywall. */
export function checkEditAccess({ platform, store }: IRuntime): boolean {
  const { firstLaunchAt } = store.get(settingsAtom);
  const { status } = resolveEntitlement(
    platform.clock.getNowMs(),
    firstLaunchAt,
    store.get(entitlementCheckAtom)
  );
  if (status !== 'expired') return true;

  // Access can end between two ticks of the clock.
  store.set(clockAtom);
  store.set(paywallRequestCountAtom, (count) => count + 1);
  return false;
}

// A stamp exceeds that of the version it replaces, even when this device's clock is behind.
function stampDrafts({ database, platform, store }: IRuntime, drafts: TDraft[]): TRecord[] {
  const nowMs = platform.clock.getNowMs();
  return drafts.map((draft, draftIndex) => {
    if (draft.type !== 'routine') {
      const previousStamp = findStoredEntry(database, draft)?.record.updatedAt ?? 0;
      return { ...draft, updatedAt: Math.max(nowMs, previousStamp + 1) };
    }

    // Revisions are immutable, so a restored one keeps its stamp. New ones keep their order.
    const previousStamp =
      store.get(routineHistoriesAtom).get(draft.routineId)?.revisions[0]?.updatedAt ?? 0;
    return {
      ...draft,
      updatedAt: draft.updatedAt ?? Math.max(nowMs, previousStamp + 1) + draftIndex
    };
  });
}

/** The path of every user edit: check access, stamp, validate, write atomically, then notify. */
export function commitEdit(runtime: IRuntime, drafts: TDraft[], notice?: INotice): EEditResult {
  const { database, store } = runtime;
  if (drafts.length === 0) return EEditResult.UNCHANGED;

  const changesPlans = drafts.some((draft) => draft.type !== 'setting');
  if (changesPlans && !checkEditAccess(runtime)) return EEditResult.READ_ONLY;

  const records = stampDrafts(runtime, drafts);
  if (!records.every(isRecord)) return EEditResult.INVALID;

  upsertEntries(
    database,
    records.map((record) => ({ record, syncedAt: null }))
  );
  notifyLocalChange(runtime);
  if (notice) store.set(noticeAtom, notice);
  if (records.some((record) => 'alerts' in record && record.alerts && !record.deleted)) {
    store.set(alertingSaveCountAtom, (count) => count + 1);
  }
  return database.hasFailedWrites() ? EEditResult.QUEUED : EEditResult.SAVED;
}

/** Reverses the edit that the current notice reports. The reversal is a new edit, so it syncs. */
export function undoLastEdit(runtime: IRuntime): EEditResult {
  const undoDrafts = runtime.store.get(noticeAtom)?.undoDrafts ?? [];
  runtime.store.set(noticeAtom, null);
  return commitEdit(runtime, undoDrafts);
}

/** Tells whether an editor can close after `result` without losing the user's input. */
export function isEditAccepted(result: EEditResult): boolean {
  return result !== EEditResult.READ_ONLY && result !== EEditResult.INVALID;
}
