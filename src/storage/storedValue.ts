import * as v from 'valibot';

import type { IDatabase, IValueFormat } from '@/lib/types/IDatabase';

export interface IStoredValue<TValue> {
  read(database: IDatabase): TValue | undefined;
  /** An undefined `value` removes the key. */
  write(database: IDatabase, value: TValue | undefined): void;
}

export function createValueFormat<TValue>(
  schema: v.GenericSchema<unknown, TValue>
): IValueFormat<TValue> {
  return {
    parseValue(json) {
      const result = v.safeParse(schema, json);
      return result.success ? result.output : undefined;
    }
  };
}

export function defineStoredValue<TValue>(
  key: string,
  schema: v.GenericSchema<unknown, TValue>
): IStoredValue<TValue> {
  const format = createValueFormat(schema);
  return {
    read: (database) => database.readValue(key, format),
    write: (database, value) => database.writeValue(key, value)
  };
}
