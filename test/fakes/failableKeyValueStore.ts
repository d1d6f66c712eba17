import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';

export interface IFailableKeyValueStore extends IKeyValueStore {
  shouldFailWrites: boolean;
}

/** Wraps `target` with a switch that makes writes fail the way MMKV's do. */
export function createFailableKeyValueStore(target: IKeyValueStore): IFailableKeyValueStore {
  const store: IFailableKeyValueStore = {
    shouldFailWrites: false,
    getString: (key) => target.getString(key),
    getAllKeys: () => target.getAllKeys(),
    remove: (key) => !store.shouldFailWrites && target.remove(key),
    set: (key, value) => {
      if (store.shouldFailWrites) throw new Error(`Simulated write failure for key "${key}"`);
      target.set(key, value);
    }
  };
  return store;
}
