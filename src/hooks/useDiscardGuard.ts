import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';

import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

interface IGuardCondition {
  isGuarding(): boolean;
  /** Reports the changes of `isGuarding` that happen without a render of the sheet. */
  subscribe?(listener: () => void): TUnsubscribe;
}

export interface IDiscardGuard extends IGuardCondition {
  isQuestionOpen: boolean;
  /** Lets the sheet close without the question, after its input was saved or handed on. */
  releaseGuard(): void;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

const subscribeToNothing = (): TUnsubscribe => () => {};

/** Holds back any navigation that would close the sheet while `isGuarding`, until it is confirmed. */
export function useDiscardGuard(
  { isGuarding, subscribe }: IGuardCondition,
  onDiscard?: () => void
): IDiscardGuard {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useLayoutEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (isReleasedRef.current || !isGuarding()) return;
        event.preventDefault();
        setBlockedAction(event.data.action);
      }),
    [isGuarding, navigation]
  );

  function releaseGuard(): void {
    isReleasedRef.current = true;
  }

  return {
    isGuarding,
    subscribe,
    isQuestionOpen: blockedAction !== null,
    releaseGuard,
    confirmDiscard() {
      releaseGuard();
      onDiscard?.();
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null)
  };
}

export function useIsGuarding(guard: IDiscardGuard | undefined): boolean {
  return useSyncExternalStore(
    guard?.subscribe ?? subscribeToNothing,
    () => guard?.isGuarding() ?? false
  );
}
