import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';

export function createMemoryKeyValueStore(): IKeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()]
  };
}
