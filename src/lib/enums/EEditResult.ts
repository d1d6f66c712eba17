export enum EEditResult {
  SAVED = 'saved',
  /** The edit matched the stored data, so nothing was written. */
  UNCHANGED = 'unchanged',
  /** The write failed. The edit is visible and queued in memory until retried or discarded. */
  QUEUED = 'queued',
  READ_ONLY = 'readOnly',
  INVALID = 'invalid'
}
