import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { IDatabase, IValueFormat } from '@/lib/types/IDatabase';
import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';
import { createWriteBuffer, type TWriteBatch } from '@/storage/writeBuffer';
import { createEmitter } from '@/utils/emitter';
import { parseJson } from '@/utils/json';

const MAX_CACHED_VALUES = 128;

function serializeValue(value: unknown): string | null {
  return value === undefined ? null : JSON.stringify(value);
}

/** `onQuarantine` is called, after the current task, for each value found to be unreadable. */
export function createDatabase(keyValueStore: IKeyValueStore, onQuarantine: () => void): IDatabase {
  const buffer = createWriteBuffer(keyValueStore);
  const changeEmitter = createEmitter();

  // Least recently used first. An unchanged value keeps its identity, so atoms can skip work.
  const cachedValues = new Map<string, unknown>();
  let stagedValues: Map<string, unknown> | null = null;

  function cacheValue(key: string, value: unknown): void {
    cachedValues.delete(key);
    if (value !== undefined) cachedValues.set(key, value);
    if (cachedValues.size <= MAX_CACHED_VALUES) return;
    const [oldestKey] = cachedValues.keys();
    cachedValues.delete(oldestKey);
  }

  function listKeys(prefix: string): string[] {
    return buffer.listKeys().filter((key) => key.startsWith(prefix));
  }

  function quarantineText(key: string, text: string, recoveredValue: unknown): void {
    const prefix = `${EDatabaseKey.QUARANTINE_PREFIX}${key}/`;
    buffer.addBatch(
      new Map([
        [`${prefix}${listKeys(prefix).length}`, text],
        [EDatabaseKey.QUARANTINE_NOTICE, serializeValue(true)],
        [key, serializeValue(recoveredValue)]
      ])
    );
    buffer.flushWrites();

    // Reads happen during rendering, where listeners must not run.
    queueMicrotask(onQuarantine);
  }

  function loadValue<TValue>(key: string, format: IValueFormat<TValue>): TValue | undefined {
    const text = buffer.readText(key);
    if (text === undefined) return undefined;
    const json = parseJson(text);
    if (format.isValid(json)) return json;

    const recoveredValue = format.recoverValue?.(json);
    quarantineText(key, text, recoveredValue);
    return recoveredValue;
  }

  function readValue<TValue>(key: string, format: IValueFormat<TValue>): TValue | undefined {
    if (stagedValues?.has(key)) return stagedValues.get(key) as TValue | undefined;
    const value = (cachedValues.get(key) as TValue | undefined) ?? loadValue(key, format);
    cacheValue(key, value);
    return value;
  }

  function flushAndNotify(): void {
    buffer.flushWrites();
    changeEmitter.emit();
  }

  function runTransaction(action: () => void): void {
    if (stagedValues) return action();

    const values = new Map<string, unknown>();
    stagedValues = values;
    try {
      action();
    } finally {
      stagedValues = null;
    }
    if (values.size === 0) return;

    const batch: TWriteBatch = new Map();
    for (const [key, value] of values) {
      cacheValue(key, value);
      batch.set(key, serializeValue(value));
    }
    buffer.addBatch(batch);
    flushAndNotify();
  }

  return {
    readValue,
    writeValue: (key, value) => runTransaction(() => stagedValues?.set(key, value)),
    listKeys,
    runTransaction,
    hasFailedWrites: buffer.hasUnsavedWrites,
    retryFailedWrites: flushAndNotify,
    discardFailedWrites() {
      buffer.discardUnsavedWrites();
      cachedValues.clear();
      changeEmitter.emit();
    },
    subscribe: changeEmitter.subscribe
  };
}
