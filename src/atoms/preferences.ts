import { atom, type WritableAtom } from 'jotai';
import type * as v from 'valibot';

import { createQueryAtom } from '@/atoms/database';
import { environmentAtom } from '@/atoms/environment';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import { defineStoredValue } from '@/storage/storedValue';

/** A stored value that belongs to this device. It is neither synced nor backed up. */
export function createPreferenceAtom<TValue>(
  name: string,
  schema: v.GenericSchema<unknown, TValue>,
  defaultValue: TValue
): WritableAtom<TValue, [TValue], void> {
  const storedValue = defineStoredValue(`${EDatabaseKey.PREFERENCE_PREFIX}${name}`, schema);
  const queryAtom = createQueryAtom(storedValue.read);
  return atom(
    (get) => get(queryAtom) ?? defaultValue,
    (get, _set, value) => storedValue.write(get(environmentAtom).database, value)
  );
}
