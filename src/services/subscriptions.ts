import type { Atom } from 'jotai';

import type { IRuntime } from '@/lib/types/IRuntime';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export function combineSubscriptions(subscriptions: TUnsubscribe[]): TUnsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function subscribeToAtoms(
  { store }: IRuntime,
  atoms: Atom<unknown>[],
  listener: () => void
): TUnsubscribe {
  return combineSubscriptions(atoms.map((atom) => store.sub(atom, listener)));
}
