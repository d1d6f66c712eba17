import * as v from 'valibot';

import { FORMAT_VERSION } from '@/lib/constants/format';
import type { TRecord } from '@/lib/types/records';
import { createTimeSlicer, mapInSlices } from '@/utils/async';
import { splitIntoChunks } from '@/utils/collections';
import { parseJson } from '@/utils/json';
import { parseRecord } from '@/utils/records/parseRecord';

const BACKUP_FORMAT = 'halora-backup';
const RECORDS_PER_PART = 200;
const BYTES_PER_DECODE = 16_384;
const MAX_DEPTH = 16;
const MAX_STRING_LENGTH = 20_000;

// As a stamp this is the year 5138, which leaves room for every later edit to exceed it.
const MAX_NUMBER = 1e14;

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

/** Each error is also the key of its message. */
export type TBackupError =
  | 'backup.tooLarge'
  | 'backup.notUtf8'
  | 'backup.foreign'
  | 'backup.incomplete'
  | 'backup.newer'
  | 'backup.invalidRecord'
  | 'backup.unreadable';

interface IBackup {
  version: number;
  records: unknown[];
}

const headerSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT) });

/** Returns the file's text in consecutive parts, with one of the serialized `recordTexts` per line. */
export async function formatBackup(recordTexts: string[], exportedAtMs: number): Promise<string[]> {
  const exportedAt = new Date(exportedAtMs).toISOString();
  const header = `"format":"${BACKUP_FORMAT}","version":${FORMAT_VERSION},"exportedAt":"${exportedAt}"`;
  const bodyParts = await mapInSlices(
    splitIntoChunks(recordTexts, RECORDS_PER_PART),
    (texts, partIndex) => `${partIndex === 0 ? '' : ',\n'}${texts.join(',\n')}`
  );
  return [`{${header},"records":[\n`, ...bodyParts, '\n]}\n'];
}

// On a phone TextDecoder is Expo's JavaScript polyfill, which takes about 100 ms for a megabyte.
async function decodeUtf8(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const yieldIfDue = createTimeSlicer();
  const texts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_DECODE) {
    texts.push(decoder.decode(bytes.subarray(offset, offset + BYTES_PER_DECODE), { stream: true }));
    await yieldIfDue();
  }
  return [...texts, decoder.decode()].join('');
}

/** Returns a backup with its records unvalidated, or the reason that it is refused. */
export async function parseBackup(bytes: Uint8Array): Promise<IBackup | TBackupError> {
  const text = await decodeUtf8(bytes).catch(() => undefined);
  if (text === undefined) return 'backup.notUtf8';

  const json = parseJson(text);
  if (json === undefined && text.includes(BACKUP_FORMAT)) return 'backup.incomplete';
  if (!v.is(headerSchema, json)) return 'backup.foreign';

  const { version, records } = json;
  if (Number(version) > FORMAT_VERSION) return 'backup.newer';
  return typeof version === 'number' && Array.isArray(records)
    ? { version, records }
    : 'backup.incomplete';
}

function isWithinSizeLimits(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return value.length <= MAX_STRING_LENGTH;
  if (typeof value === 'number') return value <= MAX_NUMBER;
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth < MAX_DEPTH && Object.values(value).every((child) => isWithinSizeLimits(child, depth + 1))
  );
}

/** Like `parseRecord`, and it also refuses sizes that no release writes, in unknown fields too. */
export function parseBackupRecord(value: unknown): TRecord | undefined {
  return isWithinSizeLimits(value, 0) ? parseRecord(value) : undefined;
}
