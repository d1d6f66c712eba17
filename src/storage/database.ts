import { FORMAT_VERSION } from '@/lib/constants/format';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { IDatabase, IValueFormat } from '@/lib/types/IDatabase';
import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';
import type { ILogger } from '@/lib/types/ILogger';
import { createWriteBuffer, type TWriteBatch } from '@/storage/writeBuffer';
import { createEmitter } from '@/utils/emitter';
import { parseJson } from '@/utils/json';

const MAX_CACHED_VALUES = 1024;

function serializeValue(value: unknown): string | null {
  return value === undefined ? null : JSON.stringify(value);
}

/** `onQuarantine` is called, after the current task, with each key found to be unreadable. */
export function createDatabase(
  keyValueStore: IKeyValueStore,
  logger: ILogger,
  onQuarantine: (key: string) => void
): IDatabase {
  const buffer = createWriteBuffer(keyValueStore, logger);
  const changeEmitter = createEmitter();
  const isFormatNewer = Number(buffer.readText(EDatabaseKey.FORMAT_VERSION)) > FORMAT_VERSION;

  // Oldest first. An unchanged value keeps its identity, so atoms can skip work.
  const cachedValues = new Map<string, unknown>();
  let stagedValues: Map<string, unknown> | null = null;
  let hasUnsavedUserWrites = false;

  function cacheValue(key: string, value: unknown): void {
    cachedValues.set(key, value);
    if (cachedValues.size <= MAX_CACHED_VALUES) return;
    const [oldestKey] = cachedValues.keys();
    cachedValues.delete(oldestKey);
  }

  function listKeys(prefix: string): string[] {
    return buffer.listKeys().filter((key) => key.startsWith(prefix));
  }

  function flushWrites(): void {
    if (!isFormatNewer) buffer.flushWrites();
    hasUnsavedUserWrites &&= !isFormatNewer && buffer.hasUnsavedWrites();
  }

  function quarantineText(key: string, text: string, recoveredValue: unknown): void {
    const prefix = `${EDatabaseKey.QUARANTINE_PREFIX}${key}/`;
    buffer.addBatch(
      new Map([
        [`${prefix}${listKeys(prefix).length}`, text],
        [key, serializeValue(recoveredValue)]
      ])
    );

    // Reads happen during rendering, where listeners must not run. The listener's write flushes this one.
    queueMicrotask(() => onQuarantine(key));
  }

  function loadValue<TValue>(key: string, format: IValueFormat<TValue>): TValue | undefined {
    const text = buffer.readText(key);
    if (text === undefined) return undefined;
    const value = format.parseValue(parseJson(text));
    if (value !== undefined) return value;

    const recoveredValue = format.recoverValue?.(text);
    if (!isFormatNewer) quarantineText(key, text, recoveredValue);
    return recoveredValue;
  }

  function readValue<TValue>(key: string, format: IValueFormat<TValue>): TValue | undefined {
    if (stagedValues?.has(key)) return stagedValues.get(key) as TValue | undefined;
    if (!cachedValues.has(key)) cacheValue(key, loadValue(key, format));
    return cachedValues.get(key) as TValue | undefined;
  }

  function flushAndNotify(): void {
    flushWrites();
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
    isFormatNewer,
    readValue,
    writeValue: (key, value) => runTransaction(() => stagedValues?.set(key, value)),
    listKeys,
    runTransaction,
    runUserTransaction: (action) =>
      runTransaction(() => {
        action();
        if (stagedValues?.size) hasUnsavedUserWrites = true;
      }),
    hasFailedWrites: () => hasUnsavedUserWrites && buffer.hasUnsavedWrites(),
    retryFailedWrites: flushAndNotify,
    discardFailedWrites() {
      buffer.discardUnsavedWrites();
      hasUnsavedUserWrites = false;
      cachedValues.clear();
      changeEmitter.emit();
    },
    subscribe: changeEmitter.subscribe
  };
}
