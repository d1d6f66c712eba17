export enum EDatabaseKey {
  FORMAT_VERSION = 'formatVersion',
  JOURNAL = 'journal',
  DAY_PREFIX = 'day/',
  ROUTINES = 'routines',
  SETTINGS = 'settings',
  PARTITION_INDEX = 'partitionIndex',
  NOTE_DRAFTS = 'noteDrafts',
  SYNC_CHECKPOINT = 'syncCheckpoint',
  REJECTED_RECORDS = 'rejectedRecords',
  ENTITLEMENT = 'entitlement',
  QUARANTINE_PREFIX = 'quarantine/',
  QUARANTINE_NOTICE = 'quarantineNotice'
}
