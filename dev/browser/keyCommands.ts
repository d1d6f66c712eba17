import type { TKeyCommand, TSubscribeToKeyCommands } from '@/lib/types/keyCommands';

// react-native-web's Modal closes on Escape's keyup. On keydown, one press would close two layers.
const COMMANDS_BY_EVENT: Partial<Record<string, TKeyCommand>> = {
  'keydown ArrowLeft': 'left',
  'keydown ArrowRight': 'right',
  'keyup Escape': 'escape'
};

export const subscribeToKeyCommands: TSubscribeToKeyCommands = (commands, listener) => {
  function handleKeyEvent(event: KeyboardEvent): void {
    const command = COMMANDS_BY_EVENT[`${event.type} ${event.key}`];
    if (!command || !commands.includes(command) || event.altKey || event.metaKey) return;
    event.preventDefault();
    listener(command);
  }

  const controller = new AbortController();
  addEventListener('keydown', handleKeyEvent, { signal: controller.signal });
  addEventListener('keyup', handleKeyEvent, { signal: controller.signal });
  return () => controller.abort();
};
