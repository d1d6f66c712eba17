import uuid from 'react-native-uuid';

import type { ICloudLog } from '../../test/fakes/memoryCloud';

const KEY_PREFIX = 'halora-cloud/';
const HEAD_KEY = `${KEY_PREFIX}head`;

interface ILogHead {
  generation: number;
  /** The number of batches under sequential keys, which is how version 1 wrote them. */
  batchCount: number;
}

function readJson<TValue>(key: string, defaultValue: TValue): TValue {
  return JSON.parse(localStorage.getItem(key) ?? 'null') ?? defaultValue;
}

function readHead(): ILogHead {
  return readJson(HEAD_KEY, { generation: 0, batchCount: 0 });
}

function getBatchPrefix({ generation }: ILogHead): string {
  return `${KEY_PREFIX}${generation}/batch/`;
}

function listBatchKeys(head: ILogHead): string[] {
  return [
    ...Array.from(
      { length: head.batchCount },
      (_, batchIndex) => `${KEY_PREFIX}batch/${batchIndex}`
    ),
    ...Object.keys(localStorage).filter((key) => key.startsWith(getBatchPrefix(head)))
  ];
}

/**
 * A simulated cloud account in localStorage. Tabs see each other's writes late, so each batch has a
 * key of its own, and each device keeps the order in which it found them for its cursor.
 */
export function createBrowserCloud(deviceName: string): ICloudLog {
  let cache = { generation: 0, batchCount: 0, records: [] as unknown[] };

  function readRecords(): unknown[] {
    const head = readHead();
    const { generation } = head;
    if (generation !== cache.generation) cache = { generation, batchCount: 0, records: [] };

    const orderKey = `${KEY_PREFIX}${generation}/order/${deviceName}`;
    const batchKeys = [...new Set([...readJson<string[]>(orderKey, []), ...listBatchKeys(head)])];
    if (batchKeys.length > cache.batchCount)
      localStorage.setItem(orderKey, JSON.stringify(batchKeys));
    for (const batchKey of batchKeys.slice(cache.batchCount))
      cache.records.push(...readJson(batchKey, []));
    cache.batchCount = batchKeys.length;
    return cache.records;
  }

  return {
    accountId: 'dev-account',
    getGeneration: () => readHead().generation,
    readRecords,
    appendRecords: (records) =>
      localStorage.setItem(`${getBatchPrefix(readHead())}${uuid.v4()}`, JSON.stringify(records)),
    eraseRecords: () =>
      localStorage.setItem(
        HEAD_KEY,
        JSON.stringify({ generation: readHead().generation + 1, batchCount: 0 })
      ),
    subscribe(listener) {
      function handleStorage({ key }: StorageEvent): void {
        if (key === HEAD_KEY || key?.startsWith(getBatchPrefix(readHead()))) listener();
      }
      addEventListener('storage', handleStorage);
      return () => removeEventListener('storage', handleStorage);
    }
  };
}
