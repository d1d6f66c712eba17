import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

interface IEmitter<TEvent> {
  subscribe(listener: (event: TEvent) => void): TUnsubscribe;
  emit(event: TEvent): void;
}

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
