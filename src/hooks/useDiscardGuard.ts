import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';

export interface IDiscardGuard {
  isGuarding: boolean;
  isQuestionOpen: boolean;
  /** Lets the sheet close without the question, after its input was saved or handed on. */
  releaseGuard(): void;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

/** Holds back any navigation that would close the sheet while `isGuarding`, until it is confirmed. */
export function useDiscardGuard(isGuarding: boolean, onDiscard?: () => void): IDiscardGuard {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useLayoutEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!isGuarding || isReleasedRef.current) return;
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
