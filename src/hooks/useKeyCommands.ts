import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useRuntime } from '@/hooks/useRuntime';
import type { TKeyCommand } from '@/lib/types/keyCommands';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { addKeyBinding } from '@/services/keyBindings';

type TKeyHandlers = Partial<Record<TKeyCommand, () => void>>;

function useBindingEffect(handlers: TKeyHandlers, isExclusive: boolean): () => TUnsubscribe {
  const runtime = useRuntime();
  const onCommand = useLatestCallback((command: TKeyCommand) => handlers[command]?.());

  // A string, so that the effect runs again only when the set of keys changes.
  const commandsJson = JSON.stringify(
    Object.entries(handlers).flatMap(([command, handler]) => (handler === undefined ? [] : command))
  );
  return useCallback(
    () => addKeyBinding(runtime, { commands: JSON.parse(commandsJson), isExclusive, onCommand }),
    [commandsJson, isExclusive, onCommand, runtime]
  );
}

/** Handles hardware keys while the calling screen is on top. */
export function useKeyCommands(handlers: TKeyHandlers): void {
  useFocusEffect(useBindingEffect(handlers, false));
}

/** Handles hardware keys while the caller is mounted, and keeps all keys from the screens. */
export function useExclusiveKeyCommands(handlers: TKeyHandlers): void {
  const bindKeys = useBindingEffect(handlers, true);
  useEffect(() => bindKeys(), [bindKeys]);
}
