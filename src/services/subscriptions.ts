import type { Atom } from 'jotai';
import debounce from 'lodash.debounce';

import { isAppActiveAtom } from '@/atoms/clock';
import type { IAppEvents } from '@/lib/types/events';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

const AFTER_FRAME_DELAY_MS = 50;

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

/** Calls `listener` once after a burst of changes, so that the screen shows an edit first. */
export function subscribeAfterFrame(
  runtime: IRuntime,
  eventNames: (keyof IAppEvents)[],
  listener: () => void
): TUnsubscribe {
  let isPending = false;
  const scheduleListener = debounce(runListener, AFTER_FRAME_DELAY_MS);

  function runListener(): void {
    isPending = false;
    listener();
  }

  // Timers do not run in the background.
  function flushIfInBackground(): void {
    if (!isPending || runtime.store.get(isAppActiveAtom)) return;
    scheduleListener.cancel();
    runListener();
  }

  function handleChange(): void {
    isPending = true;
    scheduleListener();
    flushIfInBackground();
  }

  return combineSubscriptions([
    ...eventNames.map((eventName) => runtime.events[eventName].subscribe(handleChange)),
    runtime.store.sub(isAppActiveAtom, flushIfInBackground),
    scheduleListener.cancel
  ]);
}
