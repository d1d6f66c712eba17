/** The outcomes of a sync cycle that are stored as `lastError` and show the retry toast. */
export const SYNC_FAILURES = ['refused', 'quotaExceeded', 'timedOut', 'internalError'] as const;
