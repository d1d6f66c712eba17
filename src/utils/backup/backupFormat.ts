import * as v from 'valibot';

import { FIRST_LAUNCH_SETTING } from '@/lib/constants/defaultSettings';
import type { TRecord } from '@/lib/types/records';
import { parseJson } from '@/utils/json';

const BACKUP_FORMAT = 'halora-backup';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

/** Each error is also the key of its message. */
export type TBackupError =
  | 'backup.tooLarge'
  | 'backup.foreign'
  | 'backup.incomplete'
  | 'backup.newer'
  | 'backup.invalidRecord'
  | 'backup.unreadable';

const headerSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT) });

/** Excludes the trial date and deleted one-off items. A routine's skipped days are kept. */
export function belongsInBackup(record: TRecord): boolean {
  if (record.type === 'setting') return record.id !== FIRST_LAUNCH_SETTING;
  if (record.type === 'note') return record.text !== '';
  if (record.type === 'routine') return true;
  return record.routineId === null ? !record.deleted : record.deleted || record.detached;
}

/** Joins records that are already serialized, one per line. */
export function formatBackup(recordTexts: string[], exportedAtMs: number): string {
  const exportedAt = new Date(exportedAtMs).toISOString();
  const header = `"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${exportedAt}"`;
  return `{${header},"records":[\n${recordTexts.join(',\n')}\n]}\n`;
}

/** Returns the unvalidated records of a backup, or the reason that it is refused. */
export function parseBackup(text: string): unknown[] | TBackupError {
  // trim also removes the byte order mark that some editors add.
  const json = parseJson(text.trim());
  if (json === undefined && text.includes(BACKUP_FORMAT)) return 'backup.incomplete';
  if (!v.is(headerSchema, json)) return 'backup.foreign';
  if (Number(json.version) > BACKUP_VERSION) return 'backup.newer';
  return json.version === BACKUP_VERSION && Array.isArray(json.records)
    ? json.records
    : 'backup.incomplete';
}
