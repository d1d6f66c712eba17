import type { IEmitter } from '@/lib/types/events';

export function createEmitter<TEvent = void>(): IEmitter<TEvent> {
  const listeners = new Set<(event: TEvent) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event))
  };
}
