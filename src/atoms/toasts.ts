import { atom } from 'jotai';

import { hasFailedWritesAtom, isUpdateNeededAtom } from '@/atoms/database';
import { noticeAtom } from '@/atoms/notice';
import { quarantineNoticeAtom } from '@/atoms/quarantine';
import { isSyncFailureVisibleAtom } from '@/atoms/sync';

export const isUpdateToastDismissedAtom = atom(false);

/** The most urgent condition whose toast stays until it is resolved or dismissed. */
export const persistentToastAtom = atom((get) => {
  if (get(hasFailedWritesAtom)) return 'writeFailure';
  if (get(isSyncFailureVisibleAtom)) return 'syncFailure';
  if (get(quarantineNoticeAtom)) return 'quarantine';
  if (get(isUpdateNeededAtom) && !get(isUpdateToastDismissedAtom)) return 'update';
  return null;
});

/** The notice, unless it reports an edit as saved while a failure says the opposite. */
export const visibleNoticeAtom = atom((get) => {
  const notice = get(noticeAtom);
  const hasFailure = get(hasFailedWritesAtom) || get(isSyncFailureVisibleAtom);
  return hasFailure && notice?.changes ? null : notice;
});

export const hasToastAtom = atom(
  (get) => get(persistentToastAtom) !== null || get(visibleNoticeAtom) !== null
);
