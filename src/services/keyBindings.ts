import { atom } from 'jotai';

import type { IRuntime } from '@/lib/types/IRuntime';
import type { TKeyCommand } from '@/lib/types/keyCommands';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

interface IKeyBinding {
  commands: TKeyCommand[];
  /** Disables every other binding for as long as this one exists. */
  isExclusive: boolean;
  onCommand: (command: TKeyCommand) => void;
}

const keyStateAtom = atom<{ bindings: IKeyBinding[]; unsubscribe?: TUnsubscribe }>({
  bindings: []
});

function setBindings({ platform, store }: IRuntime, bindings: IKeyBinding[]): void {
  const exclusiveBinding = bindings.findLast(({ isExclusive }) => isExclusive);
  const activeBindings = exclusiveBinding ? [exclusiveBinding] : bindings;

  store.get(keyStateAtom).unsubscribe?.();
  const unsubscribe = platform.subscribeToKeyCommands(
    activeBindings.flatMap(({ commands }) => commands),
    (command) =>
      activeBindings.findLast(({ commands }) => commands.includes(command))?.onCommand(command)
  );
  store.set(keyStateAtom, { bindings, unsubscribe });
}

/** Binds hardware keys. Each key goes to the newest binding that lists it. */
export function addKeyBinding(runtime: IRuntime, binding: IKeyBinding): TUnsubscribe {
  const listOtherBindings = (): IKeyBinding[] =>
    runtime.store.get(keyStateAtom).bindings.filter((other) => other !== binding);

  setBindings(runtime, [...listOtherBindings(), binding]);
  return () => setBindings(runtime, listOtherBindings());
}
