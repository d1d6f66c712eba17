import * as v from 'valibot';

import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import { AppError } from '@/lib/errors/AppError';
import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';
import type { ILogger } from '@/lib/types/ILogger';
import { parseJson } from '@/utils/json';

/** Text by key. Null removes the key. */
export type TWriteBatch = Map<string, string | null>;

export interface IWriteBuffer {
  readText(key: string): string | undefined;
  listKeys(): string[];
  addBatch(batch: TWriteBatch): void;
  /** Writes everything buffered, atomically. On failure it stays buffered. */
  flushWrites(): void;
  hasUnsavedWrites(): boolean;
  discardUnsavedWrites(): void;
}

const journalSchema = v.array(v.tuple([v.string(), v.nullable(v.string())]));

/**
 * Makes batches of writes atomic. A batch with several keys is first stored whole in the journal,
 * which is replayed after a crash.
 */
export function createWriteBuffer(keyValueStore: IKeyValueStore, logger: ILogger): IWriteBuffer {
  const journal = parseJson(keyValueStore.getString(EDatabaseKey.JOURNAL) ?? '[]');
  let journaledBatch: TWriteBatch = new Map(v.is(journalSchema, journal) ? journal : []);
  let unsavedBatch: TWriteBatch = new Map();

  function writeText(key: string, text: string | null): void {
    if (text !== null) {
      keyValueStore.set(key, text);
    } else if (!keyValueStore.remove(key) && keyValueStore.getString(key) !== undefined) {
      throw new AppError(`Failed to remove key "${key}"`);
    }
  }

  function applyJournal(): void {
    if (journaledBatch.size === 0) return;
    for (const [key, text] of journaledBatch) writeText(key, text);
    writeText(EDatabaseKey.JOURNAL, null);
    journaledBatch = new Map();
  }

  function saveBatch(): void {
    if (unsavedBatch.size > 1) {
      writeText(EDatabaseKey.JOURNAL, JSON.stringify([...unsavedBatch]));
      journaledBatch = unsavedBatch;
    } else {
      for (const [key, text] of unsavedBatch) writeText(key, text);
    }
    unsavedBatch = new Map();
  }

  return {
    readText(key) {
      const batch = [unsavedBatch, journaledBatch].find((candidate) => candidate.has(key));
      return batch ? (batch.get(key) ?? undefined) : keyValueStore.getString(key);
    },
    listKeys: () => [
      ...new Set([...keyValueStore.getAllKeys(), ...journaledBatch.keys(), ...unsavedBatch.keys()])
    ],
    addBatch: (batch) => batch.forEach((text, key) => unsavedBatch.set(key, text)),
    flushWrites() {
      try {
        applyJournal();
        saveBatch();
        applyJournal();
      } catch (error) {
        // The batch is still buffered, and hasUnsavedWrites reports it if it is not durable.
        logger.logError('flushWrites', error);
      }
    },
    hasUnsavedWrites: () => unsavedBatch.size > 0,
    discardUnsavedWrites: () => unsavedBatch.clear()
  };
}
