import { atom } from 'jotai';

import type { IRuntime } from '@/lib/types/IRuntime';

type TEnvironment = Pick<IRuntime, 'platform' | 'database'>;

const environmentSlotAtom = atom<TEnvironment | null>(null);

/** Lets atoms read the database and the platform lazily. `createRuntime` sets it once. */
export const environmentAtom = atom(
  (get) => {
    const environment = get(environmentSlotAtom);
    if (environment === null)
      throw new Error('environmentAtom was read before createRuntime set it');
    return environment;
  },
  (_get, set, environment: TEnvironment) => set(environmentSlotAtom, environment)
);
