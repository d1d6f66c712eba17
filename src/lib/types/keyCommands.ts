import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export type TKeyCommand = 'escape' | 'left' | 'right';

/** Takes the keys in `commands` from the system and reports them. Other keys keep their defaults. */
export type TSubscribeToKeyCommands = (
  commands: TKeyCommand[],
  listener: (command: TKeyCommand) => void
) => TUnsubscribe;
