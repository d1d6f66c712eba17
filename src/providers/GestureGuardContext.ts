import { createContext } from 'react';

/** Stops the release of a swipe or a drag from also pressing the button that it started on. */
export interface IGestureGuard {
  isGestureActive(): boolean;
  beginGesture(): void;
  endGesture(): void;
}

export const GestureGuardContext = createContext<IGestureGuard | null>(null);

export function createGestureGuard(): IGestureGuard {
  let isActive = false;
  return {
    isGestureActive: () => isActive,
    beginGesture() {
      isActive = true;
    },
    endGesture() {
      // The press event is dispatched directly after the gesture ends.
      setTimeout(() => {
        isActive = false;
      }, 0);
    }
  };
}
