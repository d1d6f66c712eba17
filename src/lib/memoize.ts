/** Caches the results of `compute` by key. Past `maxSize` keys, it evicts the oldest. */
export function memoizeByKey<TKey, TResult>(
  maxSize: number,
  compute: (key: TKey) => TResult
): (key: TKey) => TResult {
  const results = new Map<TKey, TResult>();
  return (key) => {
    if (results.has(key)) return results.get(key) as TResult;
    if (results.size === maxSize) {
      const [oldestKey] = results.keys();
      results.delete(oldestKey);
    }
    const result = compute(key);
    results.set(key, result);
    return result;
  };
}
