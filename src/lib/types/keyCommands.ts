import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export type TKeyCommand = 'escape' | 'left' | 'right';

export type TSubscribeToKeyCommands = (listener: (command: TKeyCommand) => void) => TUnsubscribe;
