/** The subset of MMKV that the app uses. `set` throws on failure; `remove` returns false. */
export interface IKeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): boolean;
  getAllKeys(): string[];
}
