import { stringify } from 'safe-stable-stringify';

/** Returns undefined, which JSON cannot express, when `text` is malformed. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Serializes with sorted keys, so equal values give equal text. */
export function toCanonicalJson(value: unknown): string {
  return stringify(value) ?? '';
}

export function areValuesEqual(first: unknown, second: unknown): boolean {
  return first === second || toCanonicalJson(first) === toCanonicalJson(second);
}

/** Returns the fields of `next` whose values differ from those in `previous`. */
export function pickChangedFields<TFields extends object>(
  previous: TFields,
  next: Partial<TFields>
): Partial<TFields> {
  const changedEntries = Object.entries(next).filter(
    ([name, value]) => !areValuesEqual(value, previous[name as keyof TFields])
  );
  return Object.fromEntries(changedEntries) as Partial<TFields>;
}
