import type { TKeyCommand } from '@/lib/types/keyCommands';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export function subscribeToKeyCommands(listener: (command: TKeyCommand) => void): TUnsubscribe {
  function handleKeyDown({ key, altKey, metaKey }: KeyboardEvent): void {
    if (altKey || metaKey) return;
    if (key === 'ArrowLeft') listener('left');
    if (key === 'ArrowRight') listener('right');
  }

  // An open dialog handles Escape on key up and stops it there, so the sheet below stays open.
  function handleKeyUp({ key }: KeyboardEvent): void {
    if (key === 'Escape') listener('escape');
  }

  const controller = new AbortController();
  addEventListener('keydown', handleKeyDown, { signal: controller.signal });
  addEventListener('keyup', handleKeyUp, { signal: controller.signal });
  return () => controller.abort();
}
