export function groupValues<TValue>(
  values: Iterable<TValue>,
  getKey: (value: TValue) => string
): Map<string, TValue[]> {
  const groups = new Map<string, TValue[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Compares the elements by identity, in order. */
export function haveSameElements(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

export function splitIntoChunks<TValue>(values: readonly TValue[], chunkSize: number): TValue[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, chunkIndex) =>
    values.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize)
  );
}

/** Adds `value` to `values`, or removes it if present. The result is sorted. */
export function toggleValue<TValue extends string | number>(
  values: TValue[],
  value: TValue
): TValue[] {
  if (values.includes(value)) return values.filter((other) => other !== value);
  return [...values, value].sort((first, second) => (first < second ? -1 : 1));
}

export function pickFields<TSource, TName extends keyof TSource>(
  source: TSource,
  names: readonly TName[]
): Pick<TSource, TName> {
  const fields = {} as Pick<TSource, TName>;
  for (const name of names) fields[name] = source[name];
  return fields;
}
