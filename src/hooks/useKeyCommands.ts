import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { TKeyCommand } from '@/lib/types/keyCommands';

/** Handles hardware keys while the calling screen is on top. */
export function useKeyCommands(handlers: Partial<Record<TKeyCommand, () => void>>): void {
  const { platform } = useRuntime();
  const navigation = useNavigation();

  const handleKeyCommand = useEffectEvent((command: TKeyCommand) => {
    if (navigation.isFocused()) handlers[command]?.();
  });

  useEffect(
    () => platform.subscribeToKeyCommands((command) => handleKeyCommand(command)),
    [platform]
  );
}
